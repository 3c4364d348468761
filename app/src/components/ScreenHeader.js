import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACE, TARGET } from '../constants/theme.js';
import { useFamily } from '../hooks/useFamily.js';
import { AppText } from './AppText.js';
import { RoundButton } from './RoundButton.js';
import { SyncBadge } from './SyncBadge.js';

/** A back button unless the screen `isRoot`, the title, how syncing stands, and one `action`. */
export const ScreenHeader = ({ title, isRoot, onBack, action, hidesSync }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showsSync = Boolean(useFamily()) && !hidesSync;

  return (
    <View style={styles.header}>
      {!isRoot && (
        <RoundButton
          icon="arrow-left"
          label={t('common.back')}
          onPress={onBack ?? (() => navigation.goBack())}
        />
      )}
      <View style={styles.middle}>
        <AppText variant="title" role="heading" maxFontSizeMultiplier={1.3} style={styles.title}>
          {title}
        </AppText>
        {showsSync && <SyncBadge />}
      </View>
      {action}
    </View>
  );
};

const styles = StyleSheet.create({
  header: {
    paddingHorizontal: SPACE.lg,
    paddingTop: SPACE.lg,
    paddingBottom: SPACE.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
  },
  middle: {
    flex: 1,
    minHeight: TARGET.usual,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: SPACE.sm,
  },
  title: { flexShrink: 1, maxWidth: '100%' },
});
