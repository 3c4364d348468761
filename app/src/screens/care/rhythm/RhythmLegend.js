import { memo } from 'react';
import Svg from 'react-native-svg';
import { Legend } from '../../../components/index.js';
import { useCareWords } from '../useCareWords.js';
import { RhythmMarks } from './RhythmMarks.js';

const SAMPLES = {
  sleep: { sleeps: [{ x: 0, y: 0, width: 10, height: 10 }] },
  feed: { feeds: [{ x: 5, y: 5 }] },
  diaper: { diapers: [{ x: 5, y: 5 }] },
};

export const RhythmLegend = memo(function RhythmLegend() {
  const { word } = useCareWords();
  const entries = Object.entries(SAMPLES).map(([type, marks]) => ({
    mark: (
      <Svg width={10} height={10}>
        <RhythmMarks {...marks} size={9} />
      </Svg>
    ),
    text: word('type', type),
  }));
  return <Legend entries={entries} />;
});
