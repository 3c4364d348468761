import { StyleSheet } from 'react-native';
import { RADIUS, SHADOW, TARGET } from '../constants/theme.js';
import { useColors } from '../hooks/useColors.js';
import { Icon } from './Icon.js';
import { Touchable } from './Touchable.js';

/** An icon that acts; it needs a `label`. `kind` is 'card', 'filled' or 'bare'. */
export const RoundButton = ({ icon, kind = 'card', tone = 'ink', style, ...props }) => {
  const colors = useColors();
  const backgroundColor = { card: colors.card, filled: colors.blue }[kind];
  const look = [styles.button, kind !== 'bare' && styles.raised, { backgroundColor }, style];
  return (
    <Touchable shrinks style={look} {...props}>
      <Icon name={icon} tone={kind === 'filled' ? 'onFill' : tone} />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    width: TARGET.least,
    height: TARGET.least,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  raised: { width: TARGET.usual, height: TARGET.usual, ...SHADOW },
});
