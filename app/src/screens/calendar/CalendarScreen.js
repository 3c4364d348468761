import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppButton,
  AppText,
  AsideHeading,
  Card,
  QueryState,
  ScreenFrame,
  ScreenRows,
} from '../../components/index.js';
import { useCalendarMonth } from '../../hooks/useCalendarMonth.js';
import { useToday } from '../../hooks/useClock.js';
import { useFamily } from '../../hooks/useFamily.js';
import { useFormat } from '../../hooks/useFormat.js';
import { MonthCard } from './MonthCard.js';
import { rowsOfDay } from './rowsOfDay.js';

const MonthAndDay = ({ days, date, onChoose }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const { name } = useFamily().child;
  // For a moment after a step, the days are still those of the month before.
  const day = days.find((one) => one.date === date) ?? days[0];
  // The grid answers a tap first, and the day's many rows follow.
  const listed = useDeferredValue(day);
  const rows = useMemo(() => rowsOfDay(listed), [listed]);

  return (
    <ScreenRows
      data={rows}
      initialNumToRender={4}
      renderRow={(row) => row}
      ListHeaderComponent={
        <>
          <MonthCard days={days} date={day.date} onChoose={onChoose} />
          <AsideHeading text={format.facts(format.dateSeenFrom(day.date, today), name)} />
        </>
      }
      ListEmptyComponent={
        <Card>
          <AppText tone="muted" centered>
            {t('calendar.empty')}
          </AppText>
        </Card>
      }
    />
  );
};

export const CalendarScreen = () => {
  const { t } = useTranslation();
  const today = useToday();
  const [chosenDate, choose] = useState(null);
  const date = chosenDate ?? today;
  const query = useCalendarMonth(date);
  const backToToday = date !== today && (
    <AppButton kind="card" title={t('time.today')} onPress={() => choose(null)} />
  );

  return (
    <ScreenFrame isRoot title={t('tabs.Calendar')} action={backToToday}>
      <QueryState query={query}>
        {(days) => <MonthAndDay days={days} date={date} onChoose={choose} />}
      </QueryState>
    </ScreenFrame>
  );
};
