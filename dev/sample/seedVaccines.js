import { plusDays, vaccinationsOf } from '@hibinoki/domain';
import { followSchedule } from './followSchedule.js';

/** The baby's second visit is in two days. Her brother is up to date. */
export async function seedVaccines({ mother, father, baby, brother, today }) {
  const firstVisit = followSchedule(baby, plusDays(today, -14)).map((dose, at) => ({
    ...dose,
    vaccineCode: dose.vaccineCode.replace('rota1', 'rota5'),
    plannedOn: plusDays(today, -26),
    doneOn: plusDays(today, -26),
    lot: `HB${2041 + at * 317}`,
  }));
  for (const dose of firstVisit) await mother.create('/doses', dose);

  const [secondVisit] = vaccinationsOf(baby, firstVisit, today).suggestions;
  const booking = { childId: baby.id, plannedOn: plusDays(today, 2), plannedTime: '10:30' };
  for (const { vaccineCode, doseNo } of secondVisit.doses) {
    await father.create('/doses', { ...booking, vaccineCode, doseNo });
  }

  const routine = followSchedule(brother, today);
  const mumps = {
    ...routine.find(({ vaccineCode }) => vaccineCode === 'mr'),
    vaccineCode: 'mumps',
  };
  for (const dose of [...routine, mumps]) await mother.create('/doses', dose);
}
