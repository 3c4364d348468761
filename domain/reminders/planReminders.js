import { takesPrompts } from '../family/index.js';
import { dateIn, instantAt, plusDays, timeIn } from '../time/index.js';

export const REMINDER_TIME = '09:00';

// iOS keeps 64 and drops the rest without a word.
const MOST_WAITING = 60;

function remindersOf({ child, timeZone, records }, sources, now) {
  if (!takesPrompts(child)) return [];
  const today = dateIn(now, timeZone);
  return sources
    .flatMap(({ type, remindersFor }) => remindersFor(child, records[type], today, timeZone))
    .map((reminder) => ({
      ...reminder,
      id: [child.id, reminder.kind, reminder.key].join('/'),
      child,
    }));
}

/**
 * Every reminder that still applies, with the instant `at` which it shows on this phone. That is
 * `now` for one that is due at once, and earlier for one that `wasShown`.
 *
 * `children` is `[{ child, timeZone, records }]`, with each family's zone and the records by type.
 * `handedOver` is the `at`, by id, of every reminder that this phone has been given before.
 */
export function planReminders({ sources, children, handedOver, now, phoneTimeZone }) {
  const today = dateIn(now, phoneTimeZone);
  const nextMorning = timeIn(now, phoneTimeZone) < REMINDER_TIME ? today : plusDays(today, 1);
  const wasShown = ({ id }) => handedOver[id] <= now;

  function dayOf({ on, until }) {
    if (on >= nextMorning) return on;
    if (until) return nextMorning <= until ? nextMorning : null;
    return on === today ? today : null;
  }

  const all = children.flatMap((entry) => remindersOf(entry, sources, now));
  const shown = all
    .filter(wasShown)
    .map((reminder) => ({ ...reminder, at: handedOver[reminder.id], wasShown: true }));
  const waiting = all
    .map((reminder) => ({ ...reminder, on: dayOf(reminder), wasShown: wasShown(reminder) }))
    .filter((reminder) => reminder.on && !reminder.wasShown)
    .sort((a, b) => Date.parse(a.on) - Date.parse(b.on))
    .slice(0, MOST_WAITING)
    .map((reminder) => ({
      ...reminder,
      at: reminder.on < nextMorning ? now : instantAt(reminder.on, REMINDER_TIME, phoneTimeZone),
    }));
  return [...shown, ...waiting];
}
