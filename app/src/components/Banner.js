import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE } from '../constants/theme.js';
import { useColors } from '../hooks/useColors.js';
import { AppText } from './AppText.js';
import { Icon } from './Icon.js';

const iconOf = (tone) => (tone === 'red' ? 'alert-circle-outline' : 'information-outline');

/** A note on a tint. A red one is announced. `children` are its actions. */
export const Banner = ({ text, tone = 'blue', icon = iconOf(tone), children }) => (
  <View style={[styles.banner, { backgroundColor: useColors().tint[tone] }]}>
    <View style={styles.line}>
      <Icon name={icon} tone={tone} size={20} />
      <AppText variant="detail" role={tone === 'red' ? 'alert' : undefined} style={styles.text}>
        {text}
      </AppText>
    </View>
    {children}
  </View>
);

const styles = StyleSheet.create({
  banner: { borderRadius: RADIUS.tile, padding: SPACE.md, gap: SPACE.sm },
  line: { flexDirection: 'row', gap: SPACE.sm },
  text: { flex: 1 },
});
