import { DAY_MS, MINUTE_MS, timeIn, toInstant } from '../time/index.js';
import { isOpenSleep } from './sleep.js';
import { sliceByDay } from './totals.js';

/** Only a day on which the clocks change needs the zone's rules, which are slow on a phone. */
function hourOfDay(moment, { start, end }, timeZone) {
  if (moment === end) return 24;
  if (end - start === DAY_MS) return (moment - start) / (60 * MINUTE_MS);
  const [hours, minutes] = timeIn(moment, timeZone).split(':').map(Number);
  return hours + minutes / 60;
}

/** For each date, its `sleeps`, `feeds` and `diapers` as hours on the clock. An open sleep runs to `now`. */
export function rhythmByDay(careEvents, range, now) {
  const closed = careEvents.map((event) =>
    isOpenSleep(event) ? { ...event, endAt: toInstant(now) } : event,
  );
  return sliceByDay(closed, range).map((day) => {
    const hourOf = (moment) => hourOfDay(moment, day, range.timeZone);
    const hoursOf = (wanted) =>
      day.events
        .filter(({ type }) => type === wanted)
        .map(({ startAt }) => hourOf(Date.parse(startAt)));
    return {
      date: day.date,
      sleeps: day.asleep.map(({ start, end }) => ({ from: hourOf(start), to: hourOf(end) })),
      feeds: hoursOf('feed'),
      diapers: hoursOf('diaper'),
    };
  });
}
