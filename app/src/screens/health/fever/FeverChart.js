import { FEVER_C, feverPlot } from '@hibinoki/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect, Text } from 'react-native-svg';
import { AppText, Icon } from '../../../components/index.js';
import { CARE_LOOK } from '../../../constants/care.js';
import { FONT, SPACE, TYPE } from '../../../constants/theme.js';
import { useColors } from '../../../hooks/useColors.js';
import { useFormat } from '../../../hooks/useFormat.js';
import { useWidth } from '../../../hooks/useWidth.js';
import { useCareWords } from '../../care/index.js';

const PLOT = { left: 26, right: 6, top: 22, height: 150, foot: 26 };
const BASE = PLOT.top + PLOT.height;
const MARK = 16;
const DOT = 4;
const ROOM_FOR_WEEKDAY = 64;

const Drawing = ({ course, width }) => {
  const { card, divider, muted, rose, teal, tint } = useColors();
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
  const dot = (place) => `M${place}m0 ${-DOT}a${DOT} ${DOT} 0 1 0 0.01 0z`;
  const isRoomy = column > ROOM_FOR_WEEKDAY;
  const label = {
    fill: muted,
    fontFamily: FONT.regular,
    fontSize: TYPE[isRoomy ? 'detail' : 'chip'].fontSize,
  };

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
        <Path d={places.map(dot).join('')} fill={rose} stroke={card} />
        {degrees.map(({ tempC, y }) => (
          <Text key={tempC} {...label} y={top(y) + SPACE.xs}>
            {tempC}
          </Text>
        ))}
        {days.map(({ date, x }) => (
          <Text
            key={date}
            {...label}
            textAnchor="middle"
            x={left(x) + column / 2}
            y={BASE + SPACE.xl}
          >
            {format.date(date, isRoomy ? 'feverDay' : 'feverDayShort')}
          </Text>
        ))}
      </Svg>
      {medicineXs.map((x, at) => (
        <View key={at} style={[styles.mark, { left: left(x) - MARK / 2 }]}>
          <Icon name={CARE_LOOK.medicine.icon} tone="teal" size={MARK} />
        </View>
      ))}
    </>
  );
};

const Key = ({ mark, text }) => (
  <View style={styles.key}>
    {mark}
    <AppText variant="detail" tone="muted">
      {text}
    </AppText>
  </View>
);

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

  return (
    <View accessible role="img" aria-label={spoken} style={styles.chart}>
      <View testID="fever-chart" style={styles.plot} onLayout={onLayout}>
        {width > 0 && <Drawing {...{ course, width }} />}
      </View>
      <View style={styles.legend}>
        <Key
          mark={<View style={[styles.swatch, { backgroundColor: tint.rose, borderColor: rose }]} />}
          text={t('health.orMore', { fever: celsius(FEVER_C) })}
        />
        {course.medicines.length > 0 && (
          <Key
            mark={<Icon name={CARE_LOOK.medicine.icon} tone="teal" size={MARK} />}
            text={word('type', 'medicine')}
          />
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  chart: { paddingBottom: SPACE.md, gap: SPACE.xs },
  plot: { height: BASE + PLOT.foot },
  mark: { position: 'absolute', top: PLOT.top - MARK - 2 },
  legend: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: SPACE.lg },
  key: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  swatch: {
    width: SPACE.md,
    height: SPACE.md,
    borderRadius: 2,
    borderWidth: StyleSheet.hairlineWidth,
  },
});
