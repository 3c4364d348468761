import { handbookOf, plusDays, plusMonths, toothAt } from '@hibinoki/domain';

const checkup = (weightKg, heightCm, headCm) => ({ weightKg, heightCm, headCm, result: 'clear' });
const BORN = { place: 'さくら産院', gestationWeeks: 39, gestationDays: 2 };

// Each row is an item, the child's age in days, and whatever else was recorded.
const BABY = [
  ['pregnancy-firstVisit', -225],
  ['pregnancy-firstMovement', -140, { note: '夜、ソファでぽこっと。' }],
  ['pregnancy-familyNote', -30, { note: 'そうたも毎日おなかに話しかけています。' }],
  [
    'newborn-birth',
    0,
    { ...BORN, birthTime: '04:12', weightKg: 3.024, heightCm: 49, headCm: 33.2 },
  ],
  ['newborn-vitaminK', 1],
  ['newborn-hearing', 3, { result: 'clear' }],
  ['newborn-metabolic', 4, { result: 'clear' }],
  ['newborn-discharge', 5],
  ['newborn-stool1', 14, { stoolColour: 5 }],
  ['w2-weakCry', 14, { answer: false }],
  ['w2-sleepsOnBack', 14, { answer: true }],
  ['m1-navelDry', 16],
  ['m1-startles', 29],
  ['m1-feedsWell', 31],
  ['m1-movesLimbs', 31],
  ['m1-checkup', 32, checkup(4.06, 53, 36.3)],
  ['m2-followsWithEyes', 68, { note: 'お兄ちゃんの電車をじっと追いかけました。' }],
  ['m2-sleepsOnBack', 68, { answer: true }],
];

const BROTHER = [
  ['newborn-birth', 0, { ...BORN, birthTime: '15:40', weightKg: 3.18, heightCm: 50, headCm: 33.8 }],
  ['m1-checkup', 31, checkup(4.32, 54, 37)],
  ['m3-checkup', 112, checkup(6.81, 63.1, 41.2)],
  ['m6-checkup', 198, checkup(8.05, 68, 43.8)],
  ['m9-checkup', 290, checkup(8.87, 71.8, 45.3)],
  ['m18-checkup', 560, checkup(10.6, 80.6, 47.6)],
  ['m36-checkup', 1110, checkup(13.9, 93.8)],
  ['m36-saysName', 1101, { note: '「さとうそうた、3さいです！」' }],
  ['m36-stairs', 1105],
  ['m36-parentBrushes', 1110, { answer: true }],
];

async function fillIn(person, child, rows) {
  for (const [itemId, days, details] of rows) {
    const achievedOn = plusDays(child.birthDate, days);
    await person.create('/handbook-records', { childId: child.id, itemId, achievedOn, ...details });
  }
}

/** The baby's current page is half filled in. Her brother has his firsts, and all but two teeth. */
export async function seedHandbook({ mother, father, baby, brother, today }) {
  await fillIn(mother, baby, BABY);
  await fillIn(mother, brother, BROTHER);

  const childId = brother.id;
  const atAge = (months, days) => plusDays(plusMonths(brother.birthDate, months), days);
  const firsts = handbookOf(brother, [], today)
    .flatMap(({ items }) => items)
    .filter(({ id, kind }) => kind === 'first' && id !== 'm9-firstTooth');
  for (const [at, { id: itemId, dueMonths }] of firsts.entries()) {
    await father.create('/handbook-records', {
      childId,
      itemId,
      achievedOn: atAge(dueMonths, at * 3),
    });
  }
  for (let position = 2; position <= 20; position += 1) {
    const eruptedOn = atAge(toothAt(position).eruptsMonths[0] + 1, position * 2);
    if (position !== 10) await father.create('/teeth', { childId, position, eruptedOn });
  }
}
