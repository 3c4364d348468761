import { plusDays } from '@hibinoki/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Card,
  CardSlice,
  EmptyState,
  QueryState,
  ScreenFrame,
  ScreenList,
  Stepper,
  ZoneNote,
} from '../../components/index.js';
import { useCareEvents } from '../../hooks/useCareEvents.js';
import { useToday } from '../../hooks/useClock.js';
import { useFormat } from '../../hooks/useFormat.js';
import { CareEventRow } from './CareEventRow.js';
import { TotalsRow } from './TotalsRow.js';

export const LogScreen = () => {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const [daysBack, setDaysBack] = useState(0);
  const date = plusDays(today, -daysBack);
  const query = useCareEvents({ from: date, to: date });

  const summary = (totals) => (
    <Card>
      <Stepper
        title={format.relativeDate(date, today)}
        previous={{ label: t('care.previous.day'), onPress: () => setDaysBack(daysBack + 1) }}
        next={{
          label: t('care.next.day'),
          disabled: daysBack === 0,
          onPress: () => setDaysBack(daysBack - 1),
        }}
      />
      <TotalsRow totals={totals} />
      <ZoneNote />
    </Card>
  );

  return (
    <ScreenFrame isRoot title={t('tabs.Log')}>
      <QueryState query={query}>
        {({ events, days: [totals] }) => (
          <ScreenList
            data={events}
            ListHeaderComponent={summary(totals)}
            renderItem={({ item, index }) => (
              <CardSlice isFirst={index === 0} isLast={index === events.length - 1}>
                <CareEventRow event={item} date={totals.date} />
              </CardSlice>
            )}
            ListEmptyComponent={
              <EmptyState
                icon="baby-bottle"
                tone="amber"
                title={t('care.empty')}
                hint={t('care.emptyHint')}
              />
            }
          />
        )}
      </QueryState>
    </ScreenFrame>
  );
};
