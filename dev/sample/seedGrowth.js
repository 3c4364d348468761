import { plusDays } from '@hibinoki/domain';

// Each row is the child's age in days, the weight and the height.
const BABY = [
  [14, 3.35],
  [48, 4.72],
  [64, 5.24, 57.2],
  [86, 5.8, 59.6],
];
const BROTHER = [
  [368, 9.45, 74.8],
  [735, 11.8, 85.2],
  [915, 12.8, 89.5],
  [1140, 14.2, 94.6],
];

/** What was measured at home, between the check-ups in the handbook. */
export async function seedGrowth({ mother, father, baby, brother }) {
  async function measure(person, { id: childId, birthDate }, rows) {
    for (const [days, weightKg, heightCm] of rows) {
      const date = plusDays(birthDate, days);
      await person.create('/measurements', { childId, date, weightKg, heightCm });
    }
  }
  await measure(mother, baby, BABY);
  await measure(father, brother, BROTHER);
}
