import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText, RoundButton } from '../../components/index.js';
import { COLUMN, RADIUS, SPACE } from '../../constants/theme.js';
import { useColors } from '../../hooks/useColors.js';

const HEIGHTS = ['90%'];

// The library's own surface and handle announce themselves in English, as sliders.
const Surface = ({ style }) => (
  <View style={[style, styles.surface, { backgroundColor: useColors().card }]} />
);
const Handle = () => <View style={[styles.handle, { backgroundColor: useColors().border }]} />;

/** Long reading that slides up. The Modal gives it Android's back button and a reader's focus. */
export const InfoSheet = ({ title, onDismiss, children }) => {
  const { t } = useTranslation();
  const backgroundColor = useColors().scrim;
  const { top, bottom } = useSafeAreaInsets();

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onDismiss}
    >
      <GestureHandlerRootView style={[styles.fill, { backgroundColor }]}>
        <View style={[styles.fill, COLUMN]}>
          <Pressable
            role="button"
            aria-label={t('common.dismiss')}
            style={styles.fill}
            onPress={onDismiss}
          />
          <BottomSheet
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            enablePanDownToClose
            enableDynamicSizing={false}
            snapPoints={HEIGHTS}
            topInset={top}
            backgroundComponent={Surface}
            handleComponent={Handle}
            onClose={onDismiss}
          >
            <View style={styles.header}>
              <AppText
                variant="title"
                role="heading"
                aria-level={2}
                maxFontSizeMultiplier={1.5}
                style={styles.fill}
              >
                {title}
              </AppText>
              <RoundButton kind="bare" icon="close" label={t('common.close')} onPress={onDismiss} />
            </View>
            <BottomSheetScrollView>
              <View style={[styles.content, { marginBottom: bottom }]}>{children}</View>
            </BottomSheetScrollView>
          </BottomSheet>
        </View>
      </GestureHandlerRootView>
    </Modal>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  surface: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  handle: {
    width: 36,
    height: 4,
    borderRadius: RADIUS.pill,
    margin: SPACE.sm,
    alignSelf: 'center',
  },
  header: {
    paddingLeft: SPACE.xl,
    paddingRight: SPACE.sm,
    flexDirection: 'row',
    alignItems: 'center',
  },
  content: { padding: SPACE.xl, paddingTop: SPACE.xs, gap: SPACE.lg },
});
