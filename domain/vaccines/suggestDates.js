// Plays the coming years forward a clinic visit at a time, with every course taking turns.
import { VACCINE_DATA } from './catalogue.js';
import { countOn, datesOfLimits, earliest, latest } from './counting.js';
import { intervalsEndOn } from './course.js';
import { clearOfLiveOn } from './liveSpacing.js';

/** When a dose is ready, and how long it may wait so as to share a visit with another. */
function turnOf({ rule, dose }, course, earlier, today) {
  const dates = (limits) => datesOfLimits(limits, course, earlier);
  const allowedOn = latest([today, dose.ofAgeOn, intervalsEndOn(rule, course, earlier)]);
  const wishes = dose.plannedOn
    ? [dose.plannedOn]
    : [...dates(rule.standardFrom), ...dates(rule.suggestFrom)];
  // What is merely usual gives way when it would run past the last day.
  const readyOn = latest([allowedOn, ...wishes.filter((date) => !(date > dose.goodUntil))]);

  const days = dose.plannedOn ? 0 : (rule.mayWaitDays ?? VACCINE_DATA.mayWaitDays);
  const limits = [countOn(readyOn, { days }), dose.goodUntil, ...dates(rule.standardTo)];
  return { dose, readyOn, waitsUntil: earliest(limits) };
}

/** Yields the turn of each dose that is still to come, and is told the day that it got. */
function* walk(course, today) {
  const earlier = [];
  for (const step of course.steps) {
    const { dose } = step;
    if (dose.isAdvisedAgainst) return;
    const isOver = dose.doneOn || dose.isSkipped || dose.isOvertaken || dose.goodUntil < today;
    // A missed plan is still to come, so the next dose is never due together with it.
    const plannedOn = dose.plannedOn && latest([dose.plannedOn, today]);
    const date = isOver
      ? (dose.doneOn ?? plannedOn ?? dose.earliestOn)
      : latest([plannedOn, yield turnOf(step, course, earlier, today)]);
    earlier.push({ doseNo: dose.doseNo, date });
  }
}

/** The latest day for which every dose that is ready before it can wait. */
function nextVisitOn(turns, shots) {
  const canGoOn = (date, { dose, on, waitsUntil }) =>
    on >= date || (date <= waitsUntil && clearOfLiveOn(dose, date, shots) === date);
  const shared = turns
    .filter(({ dose, on }) => !(on > dose.goodUntil) && turns.every((turn) => canGoOn(on, turn)))
    .map(({ on }) => on);
  return latest(shared) ?? earliest(turns.map(({ on }) => on));
}

/** A Map from the key of each dose that can still be given to the day suggested for it. */
export function suggestDates(courses, recorded, today) {
  const suggested = new Map();
  const shots = [...recorded];

  function advance(walker, date) {
    const { value, done } = walker.next(date);
    return done ? [] : { ...value, walker };
  }

  let turns = courses.flatMap((course) => advance(walk(course, today)));
  while (turns.length > 0) {
    for (const turn of turns) turn.on = clearOfLiveOn(turn.dose, turn.readyOn, shots);
    const date = nextVisitOn(turns, shots);
    turns = turns.flatMap((turn) => {
      if (turn.on > date) return turn;
      const { key, vaccineCode, goodUntil } = turn.dose;
      if (!(date > goodUntil)) {
        suggested.set(key, date);
        shots.push({ vaccineCode, date });
      }
      return advance(turn.walker, date);
    });
  }
  return suggested;
}
