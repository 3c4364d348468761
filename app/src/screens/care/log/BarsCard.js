import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';
import { AppText, Card } from '../../../components/index.js';
import { TYPE } from '../../../constants/theme.js';
import { useColors } from '../../../hooks/useColors.js';
import { useWidth } from '../../../hooks/useWidth.js';
import { toTenths } from '../../../utils/toTenths.js';

const AXIS = 32;
const PLOT = 100;
const SECTIONS = 2;
const LABEL_WIDTH = 40;

/** A top for the axis that leaves room above the tallest bar, and halves into a round number. */
function axisTop(tallest) {
  const half = (tallest * 1.15) / SECTIONS;
  const unit = 10 ** Math.max(0, Math.floor(Math.log10(half)));
  return Math.ceil(half / unit) * unit * SECTIONS;
}

const BarLabel = ({ text }) => (
  <AppText variant="tab" tone="muted" centered allowFontScaling={false} style={styles.label}>
    {text}
  </AppText>
);

/** `bars` is `[{ value, label, name }]`; `say(value)` words a value for the spoken summary. */
export const BarsCard = ({ title, tone, bars, say }) => {
  const { t } = useTranslation();
  const { chart, divider, muted } = useColors();
  const [width, onLayout] = useWidth();

  const tallest = bars.reduce((most, bar) => (bar.value > most.value ? bar : most));
  const total = bars.reduce((sum, { value }) => sum + value, 0);
  const spoken = t('care.charts.spoken', {
    title,
    total: say(total),
    most: say(tallest.value),
    when: tallest.name,
  });

  const column = (width - AXIS) / bars.length;
  const data = bars.map(({ value }) => ({
    value,
    topLabelComponent:
      column > 24 && value > 0 ? () => <BarLabel text={toTenths(value)} /> : undefined,
  }));

  return (
    <Card title={title}>
      <View accessible role="img" aria-label={spoken} style={styles.chart} onLayout={onLayout}>
        {width > 0 && (
          <BarChart
            data={data}
            width={width - AXIS}
            height={PLOT}
            barWidth={column * 0.6}
            spacing={column * 0.4}
            initialSpacing={column * 0.2}
            endSpacing={0}
            barBorderTopLeftRadius={4}
            barBorderTopRightRadius={4}
            frontColor={chart[tone]}
            maxValue={axisTop(tallest.value)}
            noOfSections={SECTIONS}
            formatYLabel={(label) => String(Number(label))}
            yAxisLabelWidth={AXIS}
            yAxisThickness={0}
            yAxisTextStyle={[styles.axis, { color: muted }]}
            xAxisColor={divider}
            rulesColor={divider}
            rulesType="solid"
            disablePress
            disableScroll
          />
        )}
        {bars.map(
          ({ label }, at) =>
            label && (
              <View
                key={at}
                style={[styles.under, { left: AXIS + (at + 0.5) * column - LABEL_WIDTH / 2 }]}
              >
                <BarLabel text={label} />
              </View>
            ),
        )}
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  chart: { height: PLOT + 32, overflow: 'hidden', pointerEvents: 'none' },
  axis: TYPE.tab,
  label: { width: LABEL_WIDTH },
  under: { position: 'absolute', bottom: 0 },
});
