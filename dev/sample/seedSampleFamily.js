import { dateIn, plusDays, plusMonths } from '@hibinoki/domain';
import { apiClient, joinFamily, signUp } from './apiClient.js';
import { seedCare } from './seedCare.js';
import { seedDiary } from './seedDiary.js';
import { seedGrowth } from './seedGrowth.js';
import { seedHandbook } from './seedHandbook.js';
import { seedVaccines } from './seedVaccines.js';
import { seedVisits } from './seedVisits.js';

export const SAMPLE_PASSWORD = 'hibinoki-sample';
export const SAMPLE_PEOPLE = {
  mother: { email: 'mama@hibinoki.test', displayName: 'ママ' },
  father: { email: 'papa@hibinoki.test', displayName: 'パパ' },
  grandmother: { email: 'baaba@hibinoki.test', displayName: 'ばあば' },
};

const FEATURES = [seedCare, seedDiary, seedVaccines, seedVisits, seedHandbook, seedGrowth];

/** Makes the Sato family through the API, dated from today, unless it is there already. */
export async function seedSampleFamily(
  url,
  timeZone = Intl.DateTimeFormat().resolvedOptions().timeZone,
) {
  const details = (relation) => ({
    ...SAMPLE_PEOPLE[relation],
    password: SAMPLE_PASSWORD,
    locale: 'ja',
  });
  const { status, body } = await apiClient(url).call('post', '/auth/signup', details('mother'));
  if (status === 409) return null;
  const mother = { ...apiClient(url, body.token), user: body.user };

  const today = dateIn(Date.now(), timeZone);
  const { family, child: baby } = await mother.post('/families', {
    name: 'さとう家',
    timeZone,
    relation: 'mother',
    child: { name: 'はな', status: 'born', birthDate: plusDays(today, -90), sex: 'f' },
  });
  const brother = await mother.create('/children', {
    familyId: family.id,
    name: 'そうた',
    status: 'born',
    birthDate: plusDays(plusMonths(today, -38), -9),
    sex: 'm',
  });

  const sample = { mother, family, baby, brother, today, timeZone };
  for (const relation of ['father', 'grandmother']) {
    sample[relation] = await signUp(url, details(relation));
    await joinFamily(sample[relation], { owner: mother, family, relation });
  }
  for (const seed of FEATURES) await seed(sample);
  return sample;
}
