import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Icon, Touchable } from '../../components/index.js';
import { SPACE, TARGET } from '../../constants/theme.js';

/** A label, and its `value` in type that can be read across a desk. `onPress` edits it. */
export const FactLine = ({ label, value, detail, tone, onPress, ...props }) => {
  const { t } = useTranslation();
  const Frame = onPress ? Touchable : View;
  return (
    <Frame accessible style={styles.line} onPress={onPress} {...props}>
      <View style={styles.words}>
        <AppText tone="muted" style={styles.label}>
          {label}
        </AppText>
        <View style={styles.value}>
          {value ? (
            <AppText variant="title" tone={tone} maxFontSizeMultiplier={1.6}>
              {value}
            </AppText>
          ) : (
            <AppText tone="muted">{t('health.notRecorded')}</AppText>
          )}
          {Boolean(detail) && (
            <AppText tone="muted" style={styles.detail}>
              {detail}
            </AppText>
          )}
        </View>
      </View>
      {onPress && <Icon name="pencil-outline" tone="blue" size={20} />}
    </Frame>
  );
};

const styles = StyleSheet.create({
  line: {
    minHeight: TARGET.usual,
    paddingVertical: SPACE.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
  },
  words: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACE.md,
  },
  label: { flexGrow: 1, flexBasis: 96 },
  value: { flexShrink: 1, marginLeft: 'auto', alignItems: 'flex-end' },
  detail: { textAlign: 'right' },
});
