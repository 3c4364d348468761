import { StyleSheet, Text } from 'react-native';
import { FONT, TYPE } from '../constants/theme.js';
import { useColors } from '../hooks/useColors.js';

export const AppText = ({ variant = 'body', tone = 'ink', bold, centered, style, ...props }) => {
  const colors = useColors();
  const look = [styles[variant], bold && styles.bold, centered && styles.centered];
  return <Text style={[look, { color: colors[tone] }, style]} {...props} />;
};

const styles = StyleSheet.create({
  ...TYPE,
  bold: { fontFamily: FONT.bold },
  centered: { textAlign: 'center' },
});
