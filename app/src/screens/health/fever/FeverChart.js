import { FEVER_C, feverPlot } from '@hibinoki/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { AxisLabel, Dots, Icon, Legend } from '../../../components/index.js';
import { CARE_LOOK } from '../../../constants/care.js';
import { SPACE, TYPE } from '../../../constants/theme.js';
import { useColors } from '../../../hooks/useColors.js';
import { useFormat } from '../../../hooks/useFormat.js';
import { useWidth } from '../../../hooks/useWidth.js';
import { useCareWords } from '../../care/index.js';

const PLOT = { left: 26, right: 6, top: 22, height: 150, foot: 26 };
const BASE = PLOT.top + PLOT.height;
const MARK = 16;
const ROOM_FOR_WEEKDAY = 64;

const MedicineMark = () => <Icon name={CARE_LOOK.medicine.icon} tone="teal" size={MARK} />;

const Drawing = ({ course, width }) => {
  const { card, divider, rose, teal, tint } = useColors();
  const format = useFormat();
  const { days, degrees, feverY, points, medicineXs } = feverPlot(course);

  const across = width - PLOT.left - PLOT.right;
  const column = across / days.length;
  const left = (x) => PLOT.left + x * across;
  const top = (y) => BASE - y * PLOT.height;
  const upright = (x) => `M${left(x)} ${PLOT.top}V${BASE}`;
  const places = points.map(({ x, y }) => `${left(x)} ${top(y)}`);
  const grid = [
    ...degrees.map(({ y }) => `M${PLOT.left} ${top(y)}h${across}`),
    ...days.map(({ x }) => upright(x)),
  ];
  const isRoomy = column > ROOM_FOR_WEEKDAY;
  const { fontSize } = TYPE[isRoomy ? 'detail' : 'chip'];

  return (
    <>
      <Svg width={width} height={BASE + PLOT.foot}>
        <Rect
          x={PLOT.left}
          y={PLOT.top}
          width={across}
          height={top(feverY) - PLOT.top}
          fill={tint.rose}
        />
        <Path d={grid.join('')} stroke={divider} />
        <Path
          d={medicineXs.map(upright).join('')}
          stroke={teal}
          strokeWidth={1.5}
          strokeDasharray="3 3"
        />
        <Path
          d={`M${places.join('L')}`}
          fill="none"
          stroke={rose}
          strokeWidth={2}
          strokeLinejoin="round"
        />
        <Dots places={places} radius={4} fill={rose} stroke={card} />
        {degrees.map(({ tempC, y }) => (
          <AxisLabel key={tempC} fontSize={fontSize} textAnchor="start" y={top(y) + SPACE.xs}>
            {tempC}
          </AxisLabel>
        ))}
        {days.map(({ date, x }) => (
          <AxisLabel key={date} fontSize={fontSize} x={left(x) + column / 2} y={BASE + SPACE.xl}>
            {format.date(date, isRoomy ? 'feverDay' : 'feverDayShort')}
          </AxisLabel>
        ))}
      </Svg>
      {medicineXs.map((x, at) => (
        <View key={at} style={[styles.mark, { left: left(x) - MARK / 2 }]}>
          <MedicineMark />
        </View>
      ))}
    </>
  );
};

/** Readings at their true times, over a band for fever, with a dashed line for each medicine. */
export const FeverChart = ({ course }) => {
  const { t } = useTranslation();
  const { rose, tint } = useColors();
  const { celsius, word } = useCareWords();
  const [width, onLayout] = useWidth();
  const spoken = t('health.chartSpoken', {
    readings: course.readings.length,
    medicines: course.medicines.length,
  });
  const fever = {
    mark: <View style={[styles.swatch, { backgroundColor: tint.rose, borderColor: rose }]} />,
    text: t('health.orMore', { fever: celsius(FEVER_C) }),
  };
  const medicine = { mark: <MedicineMark />, text: word('type', 'medicine') };

  return (
    <View accessible role="img" aria-label={spoken} style={styles.chart}>
      <View testID="fever-chart" style={styles.plot} onLayout={onLayout}>
        {width > 0 && <Drawing {...{ course, width }} />}
      </View>
      <Legend entries={course.medicines.length > 0 ? [fever, medicine] : [fever]} />
    </View>
  );
};

const styles = StyleSheet.create({
  chart: { paddingBottom: SPACE.md, gap: SPACE.xs },
  plot: { height: BASE + PLOT.foot },
  mark: { position: 'absolute', top: PLOT.top - MARK - 2 },
  swatch: {
    width: SPACE.md,
    height: SPACE.md,
    borderRadius: 2,
    borderWidth: StyleSheet.hairlineWidth,
  },
});
