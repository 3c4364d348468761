import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE, TARGET } from '../../constants/theme.js';
import { useColors } from '../../hooks/useColors.js';
import { faultText } from '../../utils/errorText.js';
import { AppText } from '../AppText.js';

/** A field's label above it, and its hint or its fault below. */
export const FieldFrame = ({ label, isOptional, hint, error, limits, children }) => {
  const { t } = useTranslation();
  return (
    <View style={styles.frame}>
      <AppText variant="detail" bold>
        {isOptional ? t('common.optional', { label }) : label}
      </AppText>
      {children}
      {error && (
        <AppText variant="detail" tone="red" role="alert">
          {faultText(t, error.message, limits)}
        </AppText>
      )}
      {hint && !error && (
        <AppText variant="detail" tone="muted">
          {hint}
        </AppText>
      )}
    </View>
  );
};

/** The outlined box that typed and picked values share. */
export function useFieldBox({ hasError, isFocused }) {
  const { card, red, blue, border } = useColors();
  const calm = isFocused ? blue : border;
  const borderColor = hasError ? red : calm;
  const ring = isFocused && { boxShadow: `0 0 0 1px ${borderColor}` };
  return [styles.box, { backgroundColor: card, borderColor }, ring];
}

const styles = StyleSheet.create({
  frame: { gap: SPACE.xs + 2 },
  box: {
    minHeight: TARGET.usual,
    borderRadius: RADIUS.tile,
    borderWidth: 1,
    flexDirection: 'row',
    alignItems: 'center',
  },
});
