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

export async function readDoctorPage(records, { childId, range, now }) {
  const all = (type) => records.list({ type, parentId: childId });
  const events = await readCare(records, childId, range);
  const [profile = null] = await all('healthProfile');
  return {
    profile,
    weighing: latestWeighing(await all('measurement')),
    course: feverCourse(events, range),
    life: dailyLife(events, range, now),
    visits: newestVisitsFirst(await all('visit')).slice(0, RECENT_VISITS),
    vaccinations: recentVaccinations(await all('dose')),
  };
}
