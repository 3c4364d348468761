import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE, TARGET } from '../constants/theme.js';
import { useColors } from '../hooks/useColors.js';
import { AppText } from './AppText.js';
import { Icon } from './Icon.js';
import { Touchable } from './Touchable.js';

/** An outlined option that fills blue when chosen. Its `role` is 'radio', 'checkbox' or 'button'. */
export const Choice = ({ title, icon, isChosen = false, role = 'radio', style, ...props }) => {
  const { blue, border, card } = useColors();
  const fill = { backgroundColor: isChosen ? blue : card, borderColor: isChosen ? blue : border };
  const tone = isChosen ? 'onFill' : 'ink';
  const shownIcon = icon ?? (isChosen && 'check');

  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : isChosen}
      style={[styles.choice, fill, style]}
      {...props}
    >
      {shownIcon && <Icon name={shownIcon} tone={tone} size={18} />}
      <AppText variant="detail" tone={tone} bold={isChosen} style={styles.title}>
        {title}
      </AppText>
    </Touchable>
  );
};

export const ChoiceGroup = ({ label, role = 'radiogroup', children }) => (
  <View role={role} aria-label={label} style={styles.group}>
    {children}
  </View>
);

const styles = StyleSheet.create({
  choice: {
    minHeight: TARGET.least,
    minWidth: TARGET.least,
    maxWidth: '100%',
    borderRadius: RADIUS.tile,
    borderWidth: 1,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
  },
  title: { flexShrink: 1, minWidth: 0 },
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
});
