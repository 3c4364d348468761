// The doctor's questions to the local copy. Each takes the `records` of `useLocalQuery`.
import {
  RECENT_VISITS,
  dailyLife,
  feverCourse,
  instantsOfDates,
  latestWeighing,
  newestVisitsFirst,
  recentVaccinations,
  withLeadUp,
} from '@hibinoki/domain';

const readCare = (records, parentId, range) =>
  records.list({ type: 'careEvent', parentId, ...instantsOfDates(withLeadUp(range)) });

export const readFeverCourse = async (records, childId, range) =>
  feverCourse(await readCare(records, childId, range), range);

/** The local copy orders visits by date alone, so all those of the last few dates are read. */
async function readRecentVisits(records, parentId) {
  const visits = { type: 'visit', parentId };
  const latest = await records.list({ ...visits, newestFirst: true, limit: RECENT_VISITS });
  const since = await records.list({ ...visits, from: latest.at(-1)?.date });
  return newestVisitsFirst(since).slice(0, RECENT_VISITS);
}

export async function readDoctorPage(records, { childId, range, now }) {
  const all = (type) => records.list({ type, parentId: childId });
  const events = await readCare(records, childId, range);
  const [profile = null] = await all('healthProfile');
  return {
    profile,
    weighing: latestWeighing(await all('measurement'), await all('handbookRecord')),
    course: feverCourse(events, range),
    life: dailyLife(events, range, now),
    visits: await readRecentVisits(records, childId),
    vaccinations: recentVaccinations(await all('dose')),
  };
}
