import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/index.js';
import { RADIUS, SPACE } from '../../constants/theme.js';
import { useColors } from '../../hooks/useColors.js';
import { useUnseen } from '../../hooks/useUnseen.js';

export const DiaryTabBadge = () => {
  const { t } = useTranslation();
  const backgroundColor = useColors().rose;
  const count = useUnseen().entryIds.length;
  if (count === 0) return null;
  return (
    <View
      role="img"
      aria-label={t('diary.newCount', { count })}
      style={[styles.badge, { backgroundColor }]}
    >
      <AppText variant="chip" bold centered tone="onFill" maxFontSizeMultiplier={1.3}>
        {count}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  badge: {
    minWidth: 18,
    borderRadius: RADIUS.pill,
    paddingHorizontal: SPACE.xs,
    paddingVertical: 1,
  },
});
