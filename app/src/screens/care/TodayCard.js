import { useTranslation } from 'react-i18next';
import { AppText, Card, QueryState, ZoneNote } from '../../components/index.js';
import { useCareEvents } from '../../hooks/useCareEvents.js';
import { useToday } from '../../hooks/useClock.js';
import { TotalsRow } from './TotalsRow.js';

export const TodayCard = () => {
  const { t } = useTranslation();
  const today = useToday();
  const query = useCareEvents({ from: today, to: today });

  return (
    <QueryState query={query}>
      {({ events, days }) => (
        <Card title={t('care.today')}>
          <TotalsRow totals={days[0]} />
          {events.length === 0 && (
            <AppText variant="detail" tone="muted" centered>
              {t('care.todayEmpty')}
            </AppText>
          )}
          <ZoneNote />
        </Card>
      )}
    </QueryState>
  );
};
