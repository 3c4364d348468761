import { createContext, use } from 'react';
import { StyleSheet, Text } from 'react-native';
import { FONT, TYPE } from '../constants/theme.js';
import { useColors } from '../hooks/useColors.js';

/** How far the phone's text setting may enlarge the text inside, where room is fixed. */
export const TextLimit = createContext(undefined);

export const AppText = ({ variant = 'body', tone = 'ink', bold, centered, style, ...props }) => {
  const colors = useColors();
  const look = [styles[variant], bold && styles.bold, centered && styles.centered];
  return (
    <Text
      maxFontSizeMultiplier={use(TextLimit)}
      style={[look, { color: colors[tone] }, style]}
      {...props}
    />
  );
};

const styles = StyleSheet.create({
  ...TYPE,
  bold: { fontFamily: FONT.bold },
  centered: { textAlign: 'center' },
});
