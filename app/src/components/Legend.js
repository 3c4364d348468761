import { StyleSheet, View } from 'react-native';
import { SPACE } from '../constants/theme.js';
import { AppText } from './AppText.js';

/** What a drawing's marks mean, as `[{ mark, text }]`. The drawing words itself for a screen reader. */
export const Legend = ({ entries }) => (
  <View aria-hidden style={styles.legend}>
    {entries.map(({ mark, text }) => (
      <View key={text} style={styles.entry}>
        {mark}
        <AppText variant="chip" tone="muted" maxFontSizeMultiplier={1.5}>
          {text}
        </AppText>
      </View>
    ))}
  </View>
);

const styles = StyleSheet.create({
  legend: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACE.sm + 2,
  },
  entry: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
});
