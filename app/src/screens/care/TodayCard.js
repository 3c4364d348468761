import { isOpenSleep } from '@hibinoki/domain';
import { useTranslation } from 'react-i18next';
import { AppText, Card, QueryState, ZoneNote } from '../../components/index.js';
import { useCareEvents } from '../../hooks/useCareEvents.js';
import { useToday } from '../../hooks/useClock.js';
import { RhythmLegend } from './rhythm/RhythmLegend.js';
import { RhythmStrip } from './rhythm/RhythmStrip.js';
import { TotalsRow } from './TotalsRow.js';

export const TodayCard = () => {
  const { t } = useTranslation();
  const today = useToday();
  const query = useCareEvents({ from: today, to: today });
  const isEmpty = query.data?.events.length === 0;

  return (
    <QueryState query={query}>
      {(care) => (
        <Card title={t('care.today')} aside={!isEmpty && <RhythmLegend />}>
          <TotalsRow totals={care.totals} openSleep={care.events.find(isOpenSleep)} />
          {isEmpty ? (
            <AppText variant="detail" tone="muted" centered>
              {t('care.todayEmpty')}
            </AppText>
          ) : (
            <RhythmStrip care={care} />
          )}
          <ZoneNote />
        </Card>
      )}
    </QueryState>
  );
};
