import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { AppText } from '../../../components/index.js';
import { SPACE } from '../../../constants/theme.js';
import { useCareWords } from '../useCareWords.js';
import { RhythmMarks } from './RhythmMarks.js';

const SAMPLES = {
  sleep: { sleeps: [{ x: 0, y: 1, width: 14, height: 10 }] },
  feed: { feeds: [{ x: 9, y: 6 }] },
  diaper: { diapers: [{ x: 9, y: 6 }] },
};

export const RhythmLegend = () => {
  const { word } = useCareWords();
  return (
    <View aria-hidden style={styles.legend}>
      {Object.entries(SAMPLES).map(([type, marks]) => (
        <View key={type} style={styles.entry}>
          <Svg width={14} height={12}>
            <RhythmMarks {...marks} size={9} />
          </Svg>
          <AppText variant="chip" tone="muted" maxFontSizeMultiplier={1.3}>
            {word('type', type)}
          </AppText>
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', justifyContent: 'center', gap: SPACE.xs },
  entry: { flexDirection: 'row', alignItems: 'center', gap: 3 },
});
