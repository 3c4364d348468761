import { CALENDAR_DOTS, datesBetween, periodOf, plusMonths } from '@hibinoki/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Calendar } from 'react-native-calendars';
import { AppText, Card, Legend, Stepper, ZoneNote } from '../../components/index.js';
import { SPACE } from '../../constants/theme.js';
import { useToday } from '../../hooks/useClock.js';
import { useFormat } from '../../hooks/useFormat.js';
import { DayCell, Dot } from './DayCell.js';

const MONDAY = 1;
const THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };

const Weekdays = () => {
  const format = useFormat();
  const { from, to } = periodOf('week', useToday());
  return (
    <View aria-hidden style={styles.weekdays}>
      {datesBetween(from, to).map((date) => (
        <AppText
          key={date}
          variant="chip"
          tone="muted"
          centered
          maxFontSizeMultiplier={1.3}
          style={styles.weekday}
        >
          {format.date(date, 'columnDay')}
        </AppText>
      ))}
    </View>
  );
};

export const MonthCard = ({ days, date, onChoose }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const step = (months) => () => onChoose(plusMonths(date, months));

  const markingOf = ({ date: day, dots }) => ({
    kinds: dots,
    isChosen: day === date,
    isToday: day === today,
    label: format.facts(
      format.date(day),
      day === today && t('time.today'),
      ...dots.map((dot) => t(`calendar.dots.${dot}`)),
    ),
  });

  return (
    <Card>
      <Stepper
        title={format.date(date, 'wholeMonth')}
        previous={{ label: t('care.previous.month'), onPress: step(-1) }}
        next={{ label: t('care.next.month'), onPress: step(1) }}
      />
      <Calendar
        // Moving one grid to another month would make the library announce that month in English.
        key={days[0].date}
        current={date}
        firstDay={MONDAY}
        hideExtraDays
        theme={THEME}
        style={styles.grid}
        customHeader={Weekdays}
        dayComponent={DayCell}
        markedDates={Object.fromEntries(days.map((day) => [day.date, markingOf(day)]))}
        onDayPress={({ dateString }) => onChoose(dateString)}
      />
      <Legend
        entries={Object.keys(CALENDAR_DOTS).map((dot) => ({
          mark: <Dot kind={dot} size={8} />,
          text: t(`calendar.dots.${dot}`),
        }))}
      />
      <ZoneNote />
    </Card>
  );
};

const styles = StyleSheet.create({
  grid: { marginHorizontal: -SPACE.lg },
  weekdays: { flexDirection: 'row', paddingVertical: SPACE.xs },
  weekday: { flex: 1 },
});
