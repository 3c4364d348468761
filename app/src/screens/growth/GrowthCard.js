import { MEASURES, MEASURE_UNITS, growthChart, measuresIn } from '@hibinoki/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Card, Segments } from '../../components/index.js';
import { useToday } from '../../hooks/useClock.js';
import { useFamily } from '../../hooks/useFamily.js';
import { useFormat } from '../../hooks/useFormat.js';
import { GrowthPlot } from './GrowthPlot.js';
import { useGrowthWords } from './useGrowthWords.js';

/** The chart of one measure at a time, under its latest figure. */
export const GrowthCard = ({ history }) => {
  const { t } = useTranslation();
  const { child } = useFamily();
  const format = useFormat();
  const today = useToday();
  const words = useGrowthWords();
  const [name, setName] = useState(measuresIn(history[0])[0]);
  const titleOf = (measure) => t(`records.measurement.fields.${measure}`);

  const chart = growthChart(child, history, name);
  const latest = chart.points.at(-1);
  const headline = latest ? words.figure(name, latest.value) : t('growth.notMeasured');
  const when =
    latest && format.facts(format.dateSeenFrom(latest.date, today), format.age(child, latest.date));

  return (
    <>
      <Segments
        label={t('growth.title')}
        options={MEASURES.map((value) => ({ value, title: titleOf(value) }))}
        value={name}
        onChange={setName}
      />
      <Card>
        <View>
          <AppText variant={latest ? 'figure' : 'body'} tone={latest ? 'amber' : 'muted'}>
            {headline}
          </AppText>
          {latest && (
            <AppText variant="detail" tone="muted">
              {when}
            </AppText>
          )}
        </View>
        <GrowthPlot
          {...chart}
          unit={MEASURE_UNITS[name]}
          label={t('growth.chart', { measure: titleOf(name), latest: headline })}
        />
        <AppText variant="detail" tone="muted">
          {t(`growth.band.${child.sex ?? 'none'}`)}
        </AppText>
        {child.sex && (
          <AppText variant="chip" tone="muted">
            {t('growth.credit')}
          </AppText>
        )}
      </Card>
    </>
  );
};
