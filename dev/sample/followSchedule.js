import { vaccinationsOf } from '@hibinoki/domain';

/** The doses of a child who went to every suggested visit before `until`, on the day. */
export function followSchedule(child, until) {
  const doses = [];
  for (let today = child.birthDate; ;) {
    const [visit] = vaccinationsOf(child, doses, today).suggestions;
    if (!(visit?.date < until)) return doses;
    today = visit.date;
    for (const { vaccineCode, doseNo } of visit.doses) {
      doses.push({ childId: child.id, vaccineCode, doseNo, doneOn: today });
    }
  }
}
