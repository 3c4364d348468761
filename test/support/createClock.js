import { DAY_MS, toInstant } from '@hibinoki/domain';

/** A running clock that a test can move. */
export function createClock() {
  let offset = 0;
  return {
    now: () => toInstant(Date.now() + offset),
    set: (instant) => (offset = Date.parse(instant) - Date.now()),
    skipDays: (days) => (offset += days * DAY_MS),
    reset: () => (offset = 0),
  };
}
