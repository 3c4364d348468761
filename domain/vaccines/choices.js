// What a family is offered when it records something that the schedule did not suggest.
import { COURSES, courseKeyOf, productsOf, vaccineOf } from './catalogue.js';
import { schoolYearOf } from './counting.js';
import { courseOf, newDose } from './course.js';
import { DOSE_NO_LIMITS } from './doseInput.js';
import { recordedDoses } from './recordedDoses.js';
import { isOnRequest } from './vaccineSchedule.js';

const seasonOf = (vaccine, date) => (vaccine.yearly ? schoolYearOf(date) : null);

const isUsualFor = (child, code) => !(child.birthDate >= vaccineOf(code).usualIfBornBefore);

function courseDosesOn(date, child, vaccine, recorded) {
  const { steps } = courseOf({ child, vaccine, season: seasonOf(vaccine, date) }, recorded, date);
  return steps.map(({ dose }) => dose);
}

/** For a day in the paper book: each course's `likely` next dose, and `all` that are not given. */
export function dosesToCopy(child, records, date) {
  const recorded = recordedDoses(records);
  const likely = COURSES.filter(({ code }) => isUsualFor(child, code)).flatMap((vaccine) => {
    const next = courseDosesOn(date, child, vaccine, recorded).find(
      ({ doneOn, lastOn }) => !doneOn && !(lastOn < date),
    );
    return next?.ofAgeOn <= date ? next : [];
  });

  const all = COURSES.flatMap((vaccine) => {
    const lengths = productsOf(vaccine.code).map((code) => vaccineOf(code).rules?.length ?? 0);
    return Array.from({ length: Math.max(...lengths) }, (_, at) => {
      const slot = { vaccineCode: vaccine.code, doseNo: at + 1, season: seasonOf(vaccine, date) };
      const dose = newDose(child, slot);
      return recorded.find(({ key }) => key === dose.key) ?? dose;
    });
  });
  return { likely, all: all.filter(({ doneOn }) => !doneOn) };
}

/** The next dose of each vaccine that is given on request, and of the family's custom ones. */
export function dosesToAdd(child, records, today) {
  const recorded = recordedDoses(records);
  const listed = COURSES.filter((vaccine) => isOnRequest(vaccine, child)).flatMap(
    (vaccine) => courseDosesOn(today, child, vaccine, recorded).find(({ date }) => !date) ?? [],
  );
  const custom = recorded.filter(({ vaccineCode }) => !vaccineOf(vaccineCode));
  const following = [...new Map(custom.map((dose) => [dose.vaccineCode, dose])).values()]
    .filter(({ doseNo }) => doseNo < DOSE_NO_LIMITS.max)
    .map(({ vaccineCode, name, doseNo }) =>
      newDose(child, { vaccineCode, name, doseNo: doseNo + 1 }),
    );
  const isVoluntary = ({ vaccineCode }) => vaccineOf(vaccineCode).category === 'voluntary';
  return [...following, ...listed.sort((a, b) => isVoluntary(b) - isVoluntary(a))];
}

/** The products that a dose may have been given with. The family is asked if there are several. */
export function productsFor(child, records, dose) {
  if (!vaccineOf(dose.vaccineCode)) return [dose.vaccineCode];
  const taken = recordedDoses(records)
    .filter((other) => other.doneOn && courseKeyOf(other) === courseKeyOf(dose))
    .map(({ vaccineCode }) => vaccineCode);
  if (vaccineOf(taken[0])?.keepsProduct) return [taken[0]];
  return productsOf(dose.vaccineCode).filter(
    (code) => isUsualFor(child, code) || taken.includes(code),
  );
}
