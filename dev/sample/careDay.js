import { hash } from 'node:crypto';
import { MINUTE_MS, SIDES, startOfDayIn, toInstant } from '@hibinoki/domain';

// A three-month-old's day: the hour of each feed, and the minutes awake and then asleep after it.
const ROUNDS = [
  { hour: 2.6, awake: 30, asleep: 165 },
  { hour: 6.5, awake: 80, asleep: 65 },
  { hour: 9.5, awake: 85, asleep: 60 },
  { hour: 12.5, awake: 60, asleep: 100 },
  { hour: 15.75, awake: 80, asleep: 45 },
  { hour: 19.25, awake: 45, asleep: 120 },
  { hour: 22.6, awake: 25, asleep: 180 },
];
const BATH_HOUR = 18.6;

/** About 25 believable care events for one date, the same each time that it is asked for. */
export function careDay(date, timeZone) {
  const dice = [...hash('sha512', date, 'buffer')];
  const roll = (sides) => dice.pop() % sides;
  const midnight = Date.parse(startOfDayIn(date, timeZone));
  const at = (minute) => toInstant(midnight + minute * MINUTE_MS);

  const bottle = () => ({ feedKind: 'formula', amountMl: 100 + 20 * roll(4) });
  const nursing = () => ({
    feedKind: 'breast',
    side: SIDES[roll(2)],
    leftSeconds: 300 + roll(240),
    rightSeconds: 300 + roll(240),
  });

  const rounds = ROUNDS.flatMap(({ hour, awake, asleep }, round) => {
    const fed = Math.round(hour * 60) + roll(25) - 12;
    const diaper = (minute) => ({
      type: 'diaper',
      startAt: at(minute),
      diaperKind: ['wet', 'wet', 'wet', 'dirty', 'both'][roll(5)],
    });
    return [
      { type: 'feed', startAt: at(fed), ...(round % 2 === 0 ? bottle() : nursing()) },
      diaper(fed + 20),
      ...(awake >= 80 && roll(4) > 0 ? [diaper(fed + 70)] : []),
      { type: 'sleep', startAt: at(fed + awake), endAt: at(fed + awake + asleep - roll(20)) },
    ];
  });
  return [
    ...rounds,
    { type: 'bath', startAt: at(BATH_HOUR * 60 + roll(15)) },
    { type: 'temp', startAt: at(7 * 60 + roll(30)), tempC: (365 + roll(7)) / 10 },
  ];
}
