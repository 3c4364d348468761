// A care event as its editor shows it: wall times in the family's zone, and numbers as typed.
import { field, refuseFaults } from '../input/index.js';
import { dateIn, instantAt, timeIn } from '../time/index.js';
import { careEventInput, typedAmount, typedTemperature } from './careEvent.js';

const wallTime = field.object({ date: field.date, time: field.timeOfDay });

const DETAILS = {
  feed: { amountMl: typedAmount },
  diaper: { diaperKind: careEventInput.shape.diaperKind },
  sleep: { endAt: wallTime.nullable() },
  temp: { tempC: typedTemperature },
};

export const careFormInput = (type) =>
  field.object({ startAt: wallTime, note: careEventInput.shape.note, ...DETAILS[type] });

const toWallTime = (instant, timeZone) =>
  instant && { date: dateIn(instant, timeZone), time: timeIn(instant, timeZone) };

export const toCareForm = (event, timeZone) => ({
  startAt: toWallTime(event.startAt, timeZone),
  endAt: toWallTime(event.endAt, timeZone),
  amountMl: String(event.amountMl ?? ''),
  diaperKind: event.diaperKind,
  tempC: event.tempC?.toFixed(1) ?? '',
  note: event.note ?? '',
});

/** The fields to send. An end is sent only when it was changed, so a partner's stop stands. */
export function fromCareForm({ startAt, endAt, ...details }, { event, timeZone, now }) {
  // An untouched time keeps its seconds, and its side of a clock change.
  const edited = (shown, instant) => {
    const original = toWallTime(instant, timeZone);
    const isUntouched = !shown || (shown.date === original?.date && shown.time === original.time);
    return isUntouched ? undefined : instantAt(shown.date, shown.time, timeZone);
  };
  const start = edited(startAt, event.startAt);
  const end = edited(endAt, event.endAt);
  refuseFaults({ startAt: start > now && 'inFuture', endAt: end > now && 'inFuture' });
  return { ...details, startAt: start ?? event.startAt, ...(end && { endAt: end }) };
}
