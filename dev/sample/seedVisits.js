import { plusDays } from '@hibinoki/domain';
import { drawCard } from './drawCard.js';
import { seedFever } from './seedFever.js';

// No exchange in Japan begins with 0, so these numbers ring nobody.
const CLINICS = {
  aoba: {
    name: 'あおばこどもクリニック',
    phone: '03-0000-1234',
    hoursText: '月〜金 9:00〜12:00、15:00〜18:00\n土 9:00〜12:00（日・祝は休診）',
  },
  midori: {
    name: 'みどり耳鼻咽喉科',
    phone: '03-0000-5678',
    hoursText: '9:30〜18:30（木・日は休診）',
  },
};

// Each `…Ago` is in days.
const VISITS = [
  {
    ago: 290,
    by: 'father',
    symptomCodes: ['vomiting', 'diarrhoea'],
    diagnosis: '感染性胃腸炎',
    prescription: '整腸剤',
  },
  {
    ago: 130,
    by: 'grandmother',
    at: 'midori',
    symptomCodes: ['fever', 'earache'],
    symptoms: 'お昼寝のあとから、右の耳をさわって泣く。',
    diagnosis: '中耳炎',
  },
  {
    ago: 40,
    by: 'mother',
    about: 'baby',
    symptomCodes: ['rash'],
    symptoms: 'ほおとおでこに赤いぶつぶつ。',
    diagnosis: '乳児湿疹',
    prescription: '保湿剤',
  },
  {
    ago: 1,
    sinceAgo: 2,
    followUpAgo: -2,
    by: 'mother',
    time: '10:15',
    symptomCodes: ['fever', 'cough', 'runnyNose'],
    symptoms: '夜から38℃台。保育園でかぜがはやっている。',
    diagnosis: 'かぜ（インフルエンザは陰性）',
    prescription: 'せきのシロップ\n解熱剤（坐薬）',
    note: '熱が続くようなら、もう一度みせてくださいとのこと。',
  },
];

async function seedProfile({ mother, family, brother }) {
  const card = async (...colours) =>
    mother.addPhoto(family, await drawCard(...colours), { purpose: 'health' });
  await mother.create('/health-profiles', {
    childId: brother.id,
    allergies: '卵（じんましん）',
    conditions: 'なし',
    eligibilityCardKey: await card('#eef5fd', '#5b8fd0'),
    subsidyCardKey: await card('#fdf6e3', '#d9a441'),
  });
}

async function bookVaccinationsAt(clinicId, { father, baby }) {
  const { changes } = await father.get(`/children/${baby.id}/changes`);
  const booked = changes.filter(({ type, record }) => type === 'dose' && !record.doneOn);
  for (const { id } of booked) await father.patch(`/doses/${id}`, { clinicId });
}

/** The brother has had a fever for three days, saw the doctor yesterday and is due back in two. */
export async function seedVisits(sample) {
  const { mother, family, today } = sample;
  const dayOf = (daysAgo) => daysAgo && plusDays(today, -daysAgo);
  const clinicIds = {};
  for (const [name, clinic] of Object.entries(CLINICS)) {
    clinicIds[name] = (await mother.create('/clinics', { ...clinic, familyId: family.id })).id;
  }

  for (const {
    by,
    about = 'brother',
    at = 'aoba',
    ago,
    sinceAgo,
    followUpAgo,
    ...visit
  } of VISITS) {
    await sample[by].create('/visits', {
      ...visit,
      childId: sample[about].id,
      clinicId: clinicIds[at],
      date: dayOf(ago),
      sinceOn: dayOf(sinceAgo),
      followUpOn: dayOf(followUpAgo),
    });
  }
  await bookVaccinationsAt(clinicIds.aoba, sample);
  await seedProfile(sample);
  await seedFever(sample);
}
