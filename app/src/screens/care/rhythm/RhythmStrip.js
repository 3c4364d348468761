import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { AxisLabel } from '../../../components/index.js';
import { HOUR_MARKS } from '../../../constants/care.js';
import { useColors } from '../../../hooks/useColors.js';
import { useWidth } from '../../../hooks/useWidth.js';
import { RhythmMarks } from './RhythmMarks.js';
import { useRhythm } from './useRhythm.js';

const TRACK = 28;
const HEIGHT = TRACK + 16;
const INSET = 8;

/** One day from left to right. */
export const RhythmStrip = ({ care }) => {
  const { well, divider } = useColors();
  const [width, onLayout] = useWidth();
  const [{ sleeps, feeds, diapers, spoken }] = useRhythm(care);
  const x = (hour) => INSET + (hour / 24) * (width - 2 * INSET);

  return (
    <View accessible role="img" aria-label={spoken} style={{ height: HEIGHT }} onLayout={onLayout}>
      {width > 0 && (
        <Svg width={width} height={HEIGHT}>
          <Rect x={INSET} width={width - 2 * INSET} height={TRACK} rx={4} fill={well} />
          <Path
            d={HOUR_MARKS.slice(1, -1)
              .map((hour) => `M${x(hour)} 0v${TRACK}`)
              .join('')}
            stroke={divider}
          />
          <RhythmMarks
            size={8}
            sleeps={sleeps.map(({ from, to }) => ({
              x: x(from),
              y: 0,
              width: Math.max(1, x(to) - x(from)),
              height: TRACK,
            }))}
            feeds={feeds.map((hour) => ({ x: x(hour), y: 8 }))}
            diapers={diapers.map((hour) => ({ x: x(hour), y: TRACK - 8 }))}
          />
          {HOUR_MARKS.map((hour) => (
            <AxisLabel key={hour} x={x(hour)} y={HEIGHT - 2}>
              {String(hour)}
            </AxisLabel>
          ))}
        </Svg>
      )}
    </View>
  );
};
