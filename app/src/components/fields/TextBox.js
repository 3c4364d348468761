import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { RADIUS, SPACE, TYPE } from '../../constants/theme.js';
import { useColors } from '../../hooks/useColors.js';
import { useFieldBox } from './FieldFrame.js';

/** A TextInput in the outlined box, with `children` at its end. In a form, use a TextField. */
export const TextBox = ({ label, hasError, isPill, style, children, ...input }) => {
  const { ink, muted } = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const box = useFieldBox({ hasError, isFocused });
  return (
    <View style={[box, isPill && styles.pill]}>
      <TextInput
        aria-label={label}
        placeholderTextColor={muted}
        style={[styles.input, { color: ink }, style]}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        {...input}
      />
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  pill: { borderRadius: RADIUS.pill, paddingHorizontal: SPACE.xs },
  // The box draws the focus ring.
  input: {
    ...TYPE.body,
    flex: 1,
    minWidth: 0,
    padding: SPACE.md - 1,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
