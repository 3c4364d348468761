import { courseCodeOf, doseKeyOf, vaccineOf } from './catalogue.js';
import { dateOfLimit, datesOfLimits, earliest, endOfSchoolYear, latest } from './counting.js';

const AFTER_THE_LAST_DOSE = { since: 'previous', days: 1 };

/** The first day on which a rule's least intervals have passed. */
export const intervalsEndOn = ({ intervals = [] }, course, earlier) =>
  latest(datesOfLimits([AFTER_THE_LAST_DOSE, ...intervals], course, earlier));

/** A product with rules of its own sets the course. One that was given outranks a plan. */
function productTaken(vaccine, recorded) {
  const first = recorded.find(({ doneOn }) => doneOn) ?? recorded.find(({ date }) => date);
  const product = vaccineOf(first?.vaccineCode);
  return product?.rules ? product : vaccine;
}

/** A late start shortens some courses. A dose without a date cannot come before today. */
function rulesInForce({ rules, variants = [] }, course, recorded, today) {
  const recordedAs = (number) => recorded.find(({ doseNo }) => doseNo === number);
  const holds = ({ dose, after, by, before, notBefore }) => {
    const date = recordedAs(dose)?.date;
    const limit = dateOfLimit(after ?? by ?? before ?? notBefore, course, recorded);
    if (after) return (date ?? today) > limit;
    if (by) return (date ?? today) <= limit;
    return before ? date < limit : !(date < limit);
  };
  const applying = variants.filter(({ when }) => when.every(holds));
  const dropped = applying.flatMap(({ drop = [] }) => drop);

  return rules
    .filter(({ doseNo }) => !dropped.includes(doseNo) || recordedAs(doseNo)?.doneOn)
    .map((rule) => Object.assign({}, rule, ...applying.map(({ change }) => change?.[rule.doseNo])));
}

/** A dose as it is before anyone has recorded it. */
export function newDose(child, slot) {
  const { vaccineCode, doseNo, season = null, name } = slot;
  return { key: doseKeyOf(slot), childId: child.id, vaccineCode, doseNo, season, name };
}

/**
 * One vaccine's course for a child, as `steps` of `{ rule, dose }`. A dose's `goodUntil` is the
 * sooner of its last free day and the last on which it is advised.
 */
export function courseOf({ child, vaccine, season }, allRecorded, today) {
  const recorded = allRecorded.filter(
    (dose) => courseCodeOf(dose.vaccineCode) === vaccine.code && dose.season === season,
  );
  const product = productTaken(vaccine, recorded);
  const course = { birthDate: child.birthDate, season };
  // A course that should no longer be begun has no later doses either.
  const beginBy = dateOfLimit(product.rules[0].advisedTo, course);
  const isGoingAhead = recorded.some(({ doneOn, plannedOn }) => doneOn || plannedOn > beginBy);
  const isAdvisedAgainst = beginBy < today && !isGoingAhead;
  const earlier = [];

  const steps = rulesInForce(product, course, recorded, today).map((rule) => {
    const { doseNo } = rule;
    const ofAgeOn = dateOfLimit(rule.from, course) ?? child.birthDate;
    const lastOn = dateOfLimit(rule.to, course);
    const advisedTo = dateOfLimit(rule.advisedTo, course);
    const { plannedOn, doneOn, date, isSkipped, record } =
      recorded.find((one) => one.doseNo === doseNo) ?? {};
    const dose = Object.assign(newDose(child, { vaccineCode: product.code, doseNo, season }), {
      plannedOn,
      doneOn,
      date,
      isSkipped,
      record,
      ofAgeOn,
      earliestOn: latest([ofAgeOn, intervalsEndOn(rule, course, earlier)]),
      lastOn,
      advisedTo,
      goodUntil: earliest([lastOn, advisedTo, season && endOfSchoolYear(season)]),
      isAdvisedAgainst,
      isOvertaken: recorded.some((later) => later.doneOn && later.doseNo > doseNo),
    });
    earlier.push({ doseNo, date: date ?? dose.earliestOn });
    return { rule, dose };
  });
  return { ...course, steps };
}
