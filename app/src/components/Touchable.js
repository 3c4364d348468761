import { Pressable, StyleSheet } from 'react-native';

/** Anything that can be tapped. It dims while pressed; a tile `shrinks` too. */
export const Touchable = ({ role = 'button', label, shrinks, disabled, style, ...props }) => (
  <Pressable
    role={role}
    aria-label={label}
    disabled={disabled}
    style={({ pressed }) => [
      style,
      pressed && styles.pressed,
      pressed && shrinks && styles.shrunk,
      disabled && styles.disabled,
    ]}
    {...props}
  />
);

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
  shrunk: { transform: [{ scale: 0.95 }] },
  disabled: { opacity: 0.45 },
});
