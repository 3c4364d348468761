import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { SPACE, TARGET } from '../constants/theme.js';
import { useColors } from '../hooks/useColors.js';
import { AppText } from './AppText.js';
import { Icon } from './Icon.js';
import { Touchable } from './Touchable.js';

/** `kind`: 'filled' for the main action, 'tinted' on a card, 'card' on the gradient, or 'text'. */
export const AppButton = ({ title, kind = 'filled', tone = 'blue', icon, isBusy, ...props }) => {
  const colors = useColors();
  const grounds = { filled: colors[tone], tinted: colors.tint[tone], card: colors.card };
  const ink = kind === 'filled' ? 'onFill' : tone;

  return (
    <Touchable
      {...props}
      aria-busy={isBusy}
      disabled={props.disabled || isBusy}
      style={[styles.button, { backgroundColor: grounds[kind] }, props.style]}
    >
      {isBusy && <ActivityIndicator aria-hidden size={18} color={colors[ink]} />}
      {icon && !isBusy && <Icon name={icon} tone={ink} size={20} />}
      <AppText bold centered tone={ink} style={[styles.title, tone === 'ink' && styles.link]}>
        {title}
      </AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    minHeight: TARGET.usual,
    borderRadius: TARGET.usual / 2,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
  },
  title: { flexShrink: 1 },
  link: { textDecorationLine: 'underline' },
});
