import { ageOn, dateIn, plusDays, pregnancyOn, timeIn, toDeviceDate } from '@hibinoki/domain';
import { format } from 'date-fns/format';
import { enGB } from 'date-fns/locale/en-GB';
import { ja } from 'date-fns/locale/ja';

const DATE_LOCALES = { en: enGB, ja };

/** Words for dates, times and ages, in one language and one family's time zone. */
export function createFormat({ t, language, timeZone }) {
  /** `style` names a pattern under `time.patterns`. */
  const date = (day, style = 'day') =>
    format(toDeviceDate(day), t(`time.patterns.${style}`), { locale: DATE_LOCALES[language] });

  /** Names the year only when it is not this one. */
  const dateSeenFrom = (day, today) =>
    date(day, day.slice(0, 4) === today.slice(0, 4) ? 'day' : 'dayWithYear');

  const clock = (timeOfDay) => timeOfDay.replace(/^0/, '');
  const time = (instant) => clock(timeIn(instant, timeZone));

  function relativeDate(day, today) {
    if (day === today) return t('time.today');
    return day === plusDays(today, -1) ? t('time.yesterday') : dateSeenFrom(day, today);
  }

  /** The time alone on `day`, and with its date on any other. */
  function moment(instant, day) {
    const itsDay = dateIn(instant, timeZone);
    return itsDay === day ? time(instant) : `${dateSeenFrom(itsDay, day)} ${time(instant)}`;
  }

  /** `[{ value, unit }]`, for figures that set the units smaller. */
  function durationParts(totalMinutes) {
    const hours = { value: Math.floor(totalMinutes / 60), unit: t('time.hourUnit') };
    const minutes = { value: totalMinutes % 60, unit: t('time.minuteUnit') };
    if (hours.value === 0) return [minutes];
    return minutes.value === 0 ? [hours] : [hours, minutes];
  }

  const joined = (parts) => parts.filter(Boolean).join(t('time.between'));
  const duration = (minutes) =>
    joined(durationParts(minutes).map(({ value, unit }) => value + unit));

  /** A child's age on a date, or the weeks of pregnancy. Null before both, and when archived. */
  function age({ birthDate, dueDate, archived }, day) {
    if (archived) return null;
    const lived = birthDate && ageOn(birthDate, day);
    if (!lived) {
      const pregnancy = dueDate && pregnancyOn(dueDate, day);
      return pregnancy ? t('time.pregnancy', pregnancy) : null;
    }
    const counted = (unit, count) => count > 0 && t(`time.${unit}`, { count });
    const years = Math.floor(lived.months / 12);
    if (years > 0) return joined([counted('years', years), counted('months', lived.months % 12)]);
    if (lived.months === 0) return t('time.daysOld', { count: lived.days });
    return joined([counted('months', lived.months), counted('days', lived.days)]);
  }

  /** Short facts on one line, leaving out the empty ones. */
  const facts = (...parts) => parts.filter(Boolean).join(t('common.separator'));

  return {
    date,
    dateSeenFrom,
    relativeDate,
    clock,
    time,
    moment,
    durationParts,
    duration,
    age,
    facts,
  };
}
