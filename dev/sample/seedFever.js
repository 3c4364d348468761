import { instantAt, plusDays, toInstant } from '@hibinoki/domain';

// By days ago, and then by the time on the clock.
const READINGS = {
  2: { '07:30': 36.8, '15:40': 37.3, '19:10': 38.2, '22:30': 38.9 },
  1: { '02:15': 38.1, '07:20': 38.4, '13:00': 38.7, '20:50': 39.2, '23:40': 38.3 },
  0: { '06:50': 38.5, '12:10': 38.1, '18:20': 38.4 },
};
const MEDICINES = {
  2: { '22:40': '解熱剤（坐薬）' },
  1: { '12:30': 'せきのシロップ', '18:40': 'せきのシロップ', '21:05': '解熱剤（坐薬）' },
  0: { '07:40': 'せきのシロップ', '12:40': 'せきのシロップ' },
};
const WELL = {
  meals: ['07:30', '12:00', '15:00', '18:00'],
  wet: ['07:00', '10:00', '12:40', '16:00', '19:30'],
  napEnd: '14:20',
};
const ILL = { meals: ['08:00', '17:30'], wet: ['07:10', '15:45', '19:40'], napEnd: '15:35' };

function eventsOn(daysAgo, at) {
  const { meals, wet, napEnd } = daysAgo < 2 ? ILL : WELL;
  const timed = (type, name, values = {}) =>
    Object.entries(values).map(([time, value]) => ({ type, startAt: at(time), [name]: value }));
  return [
    ...meals.map((time) => ({ type: 'feed', feedKind: 'solids', startAt: at(time) })),
    ...wet.map((time) => ({ type: 'diaper', diaperKind: 'wet', startAt: at(time) })),
    { type: 'sleep', startAt: at('13:10'), endAt: at(napEnd) },
    { type: 'sleep', startAt: at('21:10'), endAt: at('06:40', 1) },
    ...timed('temp', 'tempC', READINGS[daysAgo]),
    ...timed('medicine', 'medicineName', MEDICINES[daysAgo]),
  ];
}

/** The brother's last three days of fever, after enough ordinary ones to give his usual. */
export async function seedFever({ mother, father, brother, today, timeZone }) {
  const now = toInstant(Date.now());
  for (let daysAgo = 21; daysAgo >= 0; daysAgo -= 1) {
    const at = (time, later = 0) => instantAt(plusDays(today, later - daysAgo), time, timeZone);
    const past = eventsOn(daysAgo, at).filter(({ startAt, endAt = startAt }) => endAt <= now);
    for (const event of past) {
      const carer = event.startAt > at('20:00') ? father : mother;
      await carer.create('/care-events', { ...event, childId: brother.id });
    }
  }
}
