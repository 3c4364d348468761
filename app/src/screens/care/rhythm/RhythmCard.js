import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { AxisLabel, Card, Touchable } from '../../../components/index.js';
import { HOUR_MARKS } from '../../../constants/care.js';
import { useToday } from '../../../hooks/useClock.js';
import { useColors } from '../../../hooks/useColors.js';
import { useWidth } from '../../../hooks/useWidth.js';
import { RhythmLegend } from './RhythmLegend.js';
import { RhythmMarks } from './RhythmMarks.js';
import { useRhythm } from './useRhythm.js';

const AXIS = 24;
const TOP = 6;
const PLOT = 240;
const HEIGHT = TOP + PLOT + 20;

const y = (hour) => TOP + (hour / 24) * PLOT;

/** A 24-hour column for each day. `labelOf(date)` is what stands under a column, if anything. */
export const RhythmCard = ({ care, labelOf, onOpenDay }) => {
  const { t } = useTranslation();
  const { divider } = useColors();
  const today = useToday();
  const [width, onLayout] = useWidth();
  const days = useRhythm(care);

  const column = (width - AXIS) / days.length;
  const x = (day, across) => AXIS + (day + across) * column;
  const dots = (kind, across) =>
    days.flatMap((day, at) => day[kind].map((hour) => ({ x: x(at, across), y: y(hour) })));
  const boxes = days.flatMap(({ sleeps }, at) =>
    sleeps.map(({ from, to }) => ({
      x: x(at, 0.1),
      y: y(from),
      width: column * 0.8,
      height: Math.max(1, y(to) - y(from)),
    })),
  );

  return (
    <Card title={t('care.rhythm.title')} aside={<RhythmLegend />}>
      <View style={styles.chart} onLayout={onLayout}>
        {width > 0 && (
          <Svg aria-hidden width={width} height={HEIGHT} testID="rhythm">
            <Path
              d={HOUR_MARKS.map((hour) => `M${AXIS} ${y(hour)}H${width}`).join('')}
              stroke={divider}
            />
            {HOUR_MARKS.map((hour) => (
              <AxisLabel key={hour} textAnchor="end" x={AXIS - 6} y={y(hour) + 4}>
                {String(hour)}
              </AxisLabel>
            ))}
            <RhythmMarks
              size={Math.min(8, column / 2)}
              sleeps={boxes}
              feeds={dots('feeds', 0.3)}
              diapers={dots('diapers', 0.7)}
            />
            {days.map(
              ({ date }, at) =>
                labelOf(date) && (
                  <AxisLabel key={date} isStressed={date === today} x={x(at, 0.5)} y={HEIGHT - 3}>
                    {labelOf(date)}
                  </AxisLabel>
                ),
            )}
          </Svg>
        )}
        <View style={styles.columns}>
          {days.map(({ date, spoken }) =>
            date <= today ? (
              <Touchable
                key={date}
                label={spoken}
                style={styles.column}
                onPress={() => onOpenDay(date)}
              />
            ) : (
              <View key={date} style={styles.column} />
            ),
          )}
        </View>
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  chart: { height: HEIGHT },
  columns: { position: 'absolute', top: 0, bottom: 0, left: AXIS, right: 0, flexDirection: 'row' },
  column: { flex: 1 },
});
