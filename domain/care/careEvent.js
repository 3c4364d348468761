import { field } from '../input/index.js';
import { defineRecord } from '../records/defineRecord.js';
import { OWN_RECORD, anyMember } from '../records/permissions.js';
import { NURSING_LIMITS, SIDES } from './nursing.js';
import { isOpenSleep, settleSleeps, withEditedEnd, withStop, withoutStop } from './sleep.js';

export const CARE_TYPES = ['feed', 'diaper', 'sleep', 'bath', 'temp', 'medicine'];
export const FEED_KINDS = ['breast', 'formula', 'expressed', 'solids'];
export const DIAPER_KINDS = ['wet', 'dirty', 'both'];
export const AMOUNT_LIMITS = { min: 0, max: 400 };
export const TEMPERATURE_LIMITS = { min: 34, max: 42, places: 1 };
export const MEDICINE_NAME_LIMITS = { max: 100 };
export const NOTE_LIMITS = { max: 1000 };

const END_OF_TIME = '9999';

const amount = field.optional(field.wholeNumber(AMOUNT_LIMITS));
const secondsNursed = field.optional(field.wholeNumber({ min: 0, max: NURSING_LIMITS.max * 60 }));
const temperature = field.decimal(TEMPERATURE_LIMITS);

export const medicineName = field.line(MEDICINE_NAME_LIMITS.max);
export const typedAmount = field.typedNumber(amount, ['ml', 'cc', 'ミリ']);
export const typedTemperature = field.typedNumber(temperature, ['°c', '°', 'c', '度']);

export const careEventInput = field.object({
  type: field.oneOf(CARE_TYPES),
  startAt: field.instant,
  endAt: field.optional(field.instant),
  amountMl: amount,
  feedKind: field.optional(field.oneOf(FEED_KINDS)),
  side: field.optional(field.oneOf(SIDES)),
  leftSeconds: secondsNursed,
  rightSeconds: secondsNursed,
  timingSince: field.optional(field.instant),
  diaperKind: field.optional(field.oneOf(DIAPER_KINDS)),
  tempC: field.optional(temperature),
  medicineName: field.optional(medicineName),
  note: field.optional(field.prose(NOTE_LIMITS.max)),
});

const OWN_FIELDS = {
  feed: ['amountMl', 'feedKind', 'side', 'leftSeconds', 'rightSeconds', 'timingSince'],
  diaper: ['diaperKind'],
  temp: ['tempC'],
  medicine: ['medicineName'],
};

function faults(event) {
  const misplaced = Object.entries(OWN_FIELDS)
    .flatMap(([type, names]) => (type === event.type ? [] : names))
    .filter((name) => event[name] !== null);
  return {
    endAt: event.endAt && !event.endInferred && event.endAt < event.startAt && 'endBeforeStart',
    tempC: event.type === 'temp' && event.tempC === null && 'required',
    medicineName: event.type === 'medicine' && !event.medicineName && 'required',
    side: event.timingSince && !event.side && 'required',
    ...Object.fromEntries(misplaced.map((name) => [name, 'notApplicable'])),
  };
}

export const careEvent = defineRecord({
  type: 'careEvent',
  collection: 'care-events',
  parent: 'child',
  input: careEventInput,
  fixed: ['type'],
  derived: { stops: {}, endInferred: false },
  may: { ...OWN_RECORD, stop: anyMember, withdrawStop: anyMember },
  actions: {
    stop: {
      method: 'post',
      path: 'stop',
      input: field.object({ at: field.instant }),
      apply: withStop,
    },
    withdrawStop: { method: 'delete', path: 'stop', input: field.object({}), apply: withoutStop },
  },
  derive: withEditedEnd,
  faults,
  settle: settleSleeps,
  placeOf: (event) => ({
    kind: event.type,
    from: event.startAt,
    to: isOpenSleep(event) ? END_OF_TIME : event.endAt,
  }),
});
