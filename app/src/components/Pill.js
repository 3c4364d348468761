import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE } from '../constants/theme.js';
import { useColors } from '../hooks/useColors.js';
import { AppText } from './AppText.js';
import { Icon } from './Icon.js';

export const Pill = ({ text, tone = 'blue', icon }) => (
  <View style={[styles.pill, { backgroundColor: useColors().tint[tone] }]}>
    {icon && <Icon name={icon} tone={tone} size={16} />}
    <AppText variant="chip" bold tone={tone} style={styles.text}>
      {text}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    borderRadius: RADIUS.card,
    paddingHorizontal: SPACE.sm + 2,
    paddingVertical: SPACE.xs + 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
  },
  text: { flexShrink: 1 },
});
