import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  AppButton,
  AppText,
  Card,
  CardSlice,
  QueryState,
  ScreenFrame,
  ScreenList,
} from '../../components/index.js';
import { SPACE } from '../../constants/theme.js';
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
    <ScreenList
      data={rows}
      initialNumToRender={4}
      renderItem={({ item, index }) => (
        <CardSlice isFirst={index === 0} isLast={index === rows.length - 1}>
          {item}
        </CardSlice>
      )}
      ListHeaderComponent={
        <>
          <MonthCard days={days} date={day.date} onChoose={onChoose} />
          <AppText bold role="heading" aria-level={2} style={styles.day}>
            {format.facts(format.dateSeenFrom(day.date, today), name)}
          </AppText>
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

const styles = StyleSheet.create({ day: { paddingHorizontal: SPACE.xs } });
