// What a family is offered when it records something that the schedule did not suggest.
import { COURSES, courseKeyOf, isRoutine, productsOf, vaccineOf } from './catalogue.js';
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

/** Every dose not yet given. On a day in the paper book, each open course's next one `isLikely`. */
export function dosesToCopy(child, records, date) {
  const recorded = recordedDoses(records);
  return COURSES.flatMap((vaccine) => {
    const next = courseDosesOn(date, child, vaccine, recorded).find(
      ({ doneOn, lastOn }) => !doneOn && !(lastOn < date),
    );
    const likelyKey = isUsualFor(child, vaccine.code) && next?.ofAgeOn <= date && next.key;
    const length = Math.max(
      ...productsOf(vaccine.code).map((code) => vaccineOf(code).rules?.length ?? 0),
    );
    const slot = { vaccineCode: vaccine.code, season: seasonOf(vaccine, date) };

    return Array.from({ length }, (_, at) => newDose(child, { ...slot, doseNo: at + 1 }))
      .map((dose) => recorded.find(({ key }) => key === dose.key) ?? dose)
      .filter(({ doneOn }) => !doneOn)
      .map((dose) => ({ ...dose, isLikely: dose.key === likelyKey }));
  });
}

/** The next dose of each vaccine that is given on request, and of the family's custom ones. */
export function dosesToAdd(child, records, today) {
  const recorded = recordedDoses(records);
  const isOffered = (vaccine) => isOnRequest(vaccine, child) && isUsualFor(child, vaccine.code);
  const listed = COURSES.filter(isOffered).flatMap(
    (vaccine) => courseDosesOn(today, child, vaccine, recorded).find(({ date }) => !date) ?? [],
  );
  const custom = recorded.filter(({ vaccineCode }) => !vaccineOf(vaccineCode));
  const following = [...new Map(custom.map((dose) => [dose.vaccineCode, dose])).values()]
    .filter(({ doseNo }) => doseNo < DOSE_NO_LIMITS.max)
    .map(({ vaccineCode, name, doseNo }) =>
      newDose(child, { vaccineCode, name, doseNo: doseNo + 1 }),
    );
  return [...following, ...listed.sort((a, b) => isRoutine(a) - isRoutine(b))];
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
