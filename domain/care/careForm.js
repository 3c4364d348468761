// A care event as its editor shows it: wall times in the family's zone, and numbers as typed.
import { z } from 'zod';
import { field, refuseFaults } from '../input/index.js';
import { dateIn, instantAt, timeIn } from '../time/index.js';
import {
  CARE_TYPES,
  careEventInput,
  medicineName,
  typedAmount,
  typedTemperature,
} from './careEvent.js';
import { NURSING_LIMITS, SIDES, isTimerForgotten, minutesOn } from './nursing.js';

const { diaperKind, feedKind, note } = careEventInput.shape;
const wallTime = field.object({ date: field.date, time: field.timeOfDay });
const typedMinutes = field.typedNumber(field.optional(field.wholeNumber(NURSING_LIMITS)), [
  'm',
  'min',
  '分',
]);

const DETAILS = {
  feed: { feedKind, amountMl: typedAmount, leftMinutes: typedMinutes, rightMinutes: typedMinutes },
  diaper: { diaperKind },
  temp: { tempC: typedTemperature },
  medicine: { medicineName },
};

export const careFormInput = z.discriminatedUnion(
  'type',
  CARE_TYPES.map((type) =>
    field.object({
      type: z.literal(type),
      startAt: wallTime,
      endAt: wallTime.nullable(),
      note,
      ...DETAILS[type],
    }),
  ),
);

export const wakeFormInput = field.object({ endAt: wallTime });

const toWallTime = (instant, timeZone) =>
  instant ? { date: dateIn(instant, timeZone), time: timeIn(instant, timeZone) } : null;

/** For a new event, `type` and `startAt` are enough. */
export const toCareForm = (event, timeZone) => ({
  type: event.type,
  startAt: toWallTime(event.startAt, timeZone),
  endAt: toWallTime(event.endAt, timeZone),
  feedKind: event.feedKind ?? null,
  amountMl: String(event.amountMl ?? ''),
  leftMinutes: String(minutesOn('left', event) ?? ''),
  rightMinutes: String(minutesOn('right', event) ?? ''),
  diaperKind: event.diaperKind ?? null,
  tempC: event.tempC?.toFixed(1) ?? '',
  medicineName: event.medicineName ?? '',
  note: event.note ?? '',
});

/** The instant of the form's `name`. An untouched one keeps its seconds and its side of a clock change. */
export function instantInForm(name, form, { event, timeZone, now }) {
  const { date, time } = form[name];
  const original = toWallTime(event[name], timeZone);
  if (date === original?.date && time === original.time) return event[name];
  const instant = instantAt(date, time, timeZone);
  refuseFaults({ [name]: instant > now && 'inFuture' });
  return instant;
}

/** An untouched end is not sent, so a partner's stop stands; saving an inferred one confirms it. */
function endFrom(form, context) {
  const { endAt: shown, endInferred } = context.event;
  if (!form.endAt || (form.type !== 'sleep' && !shown)) return {};
  const endAt = instantInForm('endAt', form, context);
  return endAt !== shown || endInferred ? { endAt } : {};
}

/** Typed minutes replace the timer's on that side. A timer that is really running runs on. */
function nursingFrom(form, { event, now }) {
  const typed = SIDES.filter((side) => form[`${side}Minutes`] !== minutesOn(side, event));
  const seconds = typed.map((side) => [
    `${side}Seconds`,
    form[`${side}Minutes`] && form[`${side}Minutes`] * 60,
  ]);
  const usedSides = SIDES.filter((side) => form[`${side}Minutes`] > 0);
  return {
    ...Object.fromEntries(seconds),
    ...(!event.side && usedSides.length === 1 && { side: usedSides[0] }),
    ...((typed.includes(event.side) || isTimerForgotten(event, now)) && { timingSince: null }),
  };
}

/** The fields to send. `context` is `{ event, timeZone, now }`, with the event as it was opened. */
export function fromCareForm(form, context) {
  const { endAt, leftMinutes, rightMinutes, ...fields } = form;
  return {
    ...fields,
    startAt: instantInForm('startAt', form, context),
    ...endFrom(form, context),
    ...(form.type === 'feed' && nursingFrom(form, context)),
  };
}
