import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Line, Polygon, Polyline } from 'react-native-svg';
import { AxisLabel, Dots } from '../../components/index.js';
import { useColors } from '../../hooks/useColors.js';
import { useWidth } from '../../hooks/useWidth.js';

const HEIGHT = 250;
const EDGE = { top: 24, right: 8, bottom: 36, left: 30 };
const MOST_STEPS = 7;
const LEAST_RANGE = 4;

/** Round numbers, evenly spaced, that enclose `low` and `high`. */
function ticksAround(low, high) {
  const step = [1, 2, 5, 10, 20, 50].find((size) => (high - low) / size <= MOST_STEPS);
  const first = Math.floor(low / step);
  const steps = Math.max(1, Math.ceil(high / step) - first);
  return Array.from({ length: steps + 1 }, (_, at) => (first + at) * step);
}

/** Close figures get room around them, or a few grams would look like a leap. */
function levelsFor(values) {
  const [low, high] = [Math.min(...values), Math.max(...values)];
  const room = Math.max(0, LEAST_RANGE - (high - low)) / 2;
  return ticksAround(Math.max(0, low - room), high + room);
}

const scale = (ticks, from, to) => (value) =>
  from + ((value - ticks[0]) / (ticks.at(-1) - ticks[0])) * (to - from);

/** Draws a `growthChart`: the child's line over the national band. */
export const GrowthPlot = ({ points, band, spanMonths, unit, label }) => {
  const { t } = useTranslation();
  const { amber, chart, divider, tint } = useColors();
  const [width, onLayout] = useWidth();
  const [right, foot] = [width - EDGE.right, HEIGHT - EDGE.bottom];

  const [ageUnit, monthsInUnit] = spanMonths > 12 ? ['years', 12] : ['months', 1];
  const ages = ticksAround(0, spanMonths / monthsInUnit);
  const values = [...points.map(({ value }) => value), ...band.flatMap(({ p3, p97 }) => [p3, p97])];
  if (values.length === 0) return null;
  const levels = levelsFor(values);
  const xOfAge = scale(ages, EDGE.left, right);
  const x = (months) => xOfAge(months / monthsInUnit);
  const y = scale(levels, foot, EDGE.top);
  const along = (rows, name) => rows.map((row) => `${x(row.months)},${y(row[name])}`);
  const [lower, upper] = [along(band, 'p3'), along(band, 'p97')];
  const places = along(points, 'value');

  return (
    <View accessible role="img" aria-label={label} style={styles.plot} onLayout={onLayout}>
      {width > 0 && (
        <Svg width={width} height={HEIGHT}>
          {band.length > 0 && (
            <G testID="growth-band" fill="none" stroke={chart.amber}>
              <Polygon
                points={[...lower, ...[...upper].reverse()].join(' ')}
                fill={tint.amber}
                stroke="none"
              />
              <Polyline points={lower.join(' ')} />
              <Polyline points={upper.join(' ')} />
            </G>
          )}
          {levels.map((level) => (
            <G key={level}>
              <Line x1={EDGE.left} x2={right} y1={y(level)} y2={y(level)} stroke={divider} />
              <AxisLabel x={EDGE.left - 8} y={y(level) + 4} textAnchor="end">
                {level}
              </AxisLabel>
            </G>
          ))}
          {ages.map((age) => (
            <AxisLabel key={age} x={xOfAge(age)} y={foot + 17}>
              {age}
            </AxisLabel>
          ))}
          <AxisLabel x={EDGE.left - 8} y={10} textAnchor="end">
            {unit}
          </AxisLabel>
          <AxisLabel x={(EDGE.left + right) / 2} y={HEIGHT - 3}>
            {t(`growth.ageIn.${ageUnit}`)}
          </AxisLabel>
          {points.length > 1 && (
            <Polyline
              points={places.join(' ')}
              fill="none"
              stroke={amber}
              strokeWidth={2.5}
              strokeLinejoin="round"
            />
          )}
          <Dots places={places} radius={3.5} fill={amber} />
          <Dots places={places.slice(-1)} radius={5.5} fill={amber} />
        </Svg>
      )}
    </View>
  );
};

const styles = StyleSheet.create({ plot: { height: HEIGHT } });
