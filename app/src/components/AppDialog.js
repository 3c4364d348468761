import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN, RADIUS, SPACE } from '../constants/theme.js';
import { useColors } from '../hooks/useColors.js';
import { AppButton } from './AppButton.js';
import { AppText, TextLimit } from './AppText.js';
import { ButtonRow } from './ButtonRow.js';

/**
 * Open for as long as it is mounted. It sits at the foot of the screen, where a thumb reaches.
 * `action` is the props of its main button; without one, the other button reads "Close".
 */
export const AppDialog = ({ title, action, onDismiss, children }) => {
  const { t } = useTranslation();
  const backgroundColor = useColors().card;
  const paddingBottom = useSafeAreaInsets().bottom;

  return (
    <Portal>
      <Modal
        visible
        onDismiss={onDismiss}
        overlayAccessibilityLabel={t('common.dismiss')}
        style={styles.place}
        contentContainerStyle={[styles.surface, { backgroundColor, paddingBottom }]}
      >
        <View role="dialog" aria-label={title} style={styles.dialog}>
          <ScrollView contentContainerStyle={styles.content}>
            <AppText variant="title" role="heading" aria-level={2} maxFontSizeMultiplier={1.5}>
              {title}
            </AppText>
            {children}
          </ScrollView>
          <TextLimit value={1.5}>
            <ButtonRow>
              <AppButton
                kind="tinted"
                title={t(action ? 'common.cancel' : 'common.close')}
                onPress={onDismiss}
              />
              {action && <AppButton {...action} />}
            </ButtonRow>
          </TextLimit>
        </View>
      </Modal>
    </Portal>
  );
};

const styles = StyleSheet.create({
  place: { justifyContent: 'flex-end', marginBottom: 0, paddingTop: SPACE.lg },
  surface: {
    ...COLUMN,
    maxHeight: '100%',
    flexShrink: 1,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  dialog: { flexShrink: 1, padding: SPACE.xl, gap: SPACE.lg },
  content: { gap: SPACE.md },
});
