import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, CardSlice, EmptyState, ScreenList } from '../../../components/index.js';
import { CARE_LOOK } from '../../../constants/care.js';
import { SPACE } from '../../../constants/theme.js';
import { RhythmCard } from '../rhythm/RhythmCard.js';
import { TotalsRow } from '../TotalsRow.js';
import { BarsCard } from './BarsCard.js';
import { CareEventRow } from './CareEventRow.js';
import { PeriodCard } from './PeriodCard.js';
import { useCharts } from './useCharts.js';

const AveragesCard = ({ averages }) => {
  const { t } = useTranslation();
  const basis = (
    <AppText variant="chip" tone="muted">
      {t('care.loggedDays', { count: averages.loggedDays })}
    </AppText>
  );
  return (
    <Card title={t('care.average')} aside={basis}>
      <TotalsRow totals={averages} testPrefix="average" />
    </Card>
  );
};

const spaced = (card) => (
  <View key={card.key} style={styles.spaced}>
    {card}
  </View>
);

/** A day's timeline, or a longer period's rhythm, and then the charts: drawn as they near the screen. */
export const LogList = ({ care, period, onAdd }) => {
  const { t } = useTranslation();
  const { charts, labelOf } = useCharts(care);
  const { range, events, averages } = care;
  const isDay = range.span === 'day';

  const overview = isDay
    ? events.map((event, at) => (
        <CardSlice key={event.id} isFirst={at === 0} isLast={at === events.length - 1}>
          <CareEventRow event={event} date={range.from} />
        </CardSlice>
      ))
    : [
        <RhythmCard key="rhythm" care={care} labelOf={labelOf} onOpenDay={period.openDay} />,
        ...(averages ? [spaced(<AveragesCard key="averages" averages={averages} />)] : []),
      ];
  const cards = charts.map(({ id, ...chart }) => spaced(<BarsCard key={id} {...chart} />));

  return (
    <ScreenList
      data={events.length > 0 ? [...overview, ...cards] : []}
      renderItem={({ item }) => item}
      initialNumToRender={isDay ? 8 : 2}
      ListHeaderComponent={<PeriodCard care={care} period={period} />}
      ListEmptyComponent={
        <EmptyState
          {...CARE_LOOK.feed}
          title={t('care.empty')}
          hint={t('care.emptyHint')}
          action={{ title: t('care.addPast'), onPress: onAdd }}
        />
      }
    />
  );
};

const styles = StyleSheet.create({ spaced: { marginTop: SPACE.md } });
