// The rules are written out again here, on a date library's arithmetic, to check the data as well.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { doseOf, doseWarnings, plusDays as days, plusMonths, vaccineSchedule } from '../index.js';
import { born } from './vaccineCases.js';

function months(date, count) {
  const clamped = plusMonths(date, count);
  return clamped.slice(8) === date.slice(8) ? clamped : days(clamped, 1);
}

/** For each dose: its first day by age, its last day, and its first day after the earlier doses. */
function lawFor(birthDate, rota) {
  const age = (count) => days(months(birthDate, count), -1);
  const schoolYear = (years) => {
    const [year, month] = age(years * 12)
      .split('-')
      .map(Number);
    const start = month < 4 ? year - 1 : year;
    return [`${start}-04-01`, `${start + 1}-03-31`];
  };
  const after =
    (add, count, at = -1) =>
    (earlier) =>
      add(earlier.at(at), count);
  const series = (ages, ...gaps) => [ages, ...gaps.map((gap) => [...ages, gap])];
  const [threeWeeks, fourWeeks] = [after(days, 21), after(days, 28)];

  return {
    [rota]: {
      rota1: series([days(birthDate, 42), days(birthDate, 168)], fourWeeks),
      rota5: series([days(birthDate, 42), days(birthDate, 224)], fourWeeks, fourWeeks),
    }[rota],
    hepB: series([birthDate, age(12)], fourWeeks, after(days, 140, 0)),
    pcv: [...series([age(2), age(12)], fourWeeks, fourWeeks), [age(12), age(60), after(days, 61)]],
    dptIpvHib: series([age(2), age(90)], threeWeeks, threeWeeks, after(months, 6)),
    bcg: [[birthDate, age(12)]],
    mr: [[age(12), age(24)], schoolYear(6)],
    varicella: series([age(12), age(36)], after(months, 3)),
    je: [...series([age(6), age(90)], after(days, 7), after(months, 6)), [age(108), age(156)]],
    dt: [[age(132), age(156)]],
    hpv: series([schoolYear(12)[0], schoolYear(16)[1]], after(months, 5)),
  };
}

/** Goes to each next suggested visit, `daysLate` for it in turn, until none is left. */
function follow(birthDate, rota, daysLate, start = birthDate) {
  const given = [];
  for (let today = start, visit = 0; ; visit += 1) {
    const open = vaccineSchedule(born(birthDate), given, today).filter((dose) => dose.suggestedOn);
    if (open.length === 0) return given;
    const date = open.map(({ suggestedOn }) => suggestedOn).sort()[0];
    assert.ok(date >= today);
    const perSeries = open.map(({ vaccineCode, suggestedOn }) => vaccineCode + suggestedOn);
    assert.equal(new Set(perSeries).size, open.length, 'two doses of one series are due together');

    today = days(date, daysLate[visit] ?? 0);
    for (const { vaccineCode, doseNo } of open.filter(({ suggestedOn }) => suggestedOn === date)) {
      given.push({ vaccineCode: vaccineCode.replace('rota1', rota), doseNo, doneOn: today });
    }
  }
}

function assertLawful(birthDate, rota, daysLate) {
  const given = follow(birthDate, rota, daysLate);
  const datesOf = (code) =>
    given.filter((dose) => dose.vaccineCode === code).map((dose) => dose.doneOn);

  for (const [code, rules] of Object.entries(lawFor(birthDate, rota))) {
    const dates = datesOf(code);
    assert.equal(dates.length, rules.length, `${code} is not complete`);
    rules.forEach(([from, to, gap], at) => {
      const isLawful =
        dates[at] >= from && dates[at] <= to && !(dates[at] < gap?.(dates.slice(0, at)));
      assert.ok(isLawful, `${code} ${at + 1} on ${dates[at]}`);
    });
  }
  assert.ok(datesOf(rota)[0] <= days(birthDate, 104));
  const liveDays = [...new Set(['bcg', 'mr', 'varicella'].flatMap(datesOf))].sort();
  assert.ok(liveDays.slice(1).every((date, at) => date >= days(liveDays[at], 28)));
}

const anyBirthDate = fc.integer({ min: 0, max: 8 * 365 }).map((count) => days('2024-02-01', count));

test('following the suggestions completes every routine course inside its ages and intervals', () => {
  const awkwardDates = ['2024-02-29', '2024-08-31', '2024-12-31', '2025-04-01', '2025-04-02'];
  fc.assert(
    fc.property(
      anyBirthDate,
      fc.constantFrom('rota1', 'rota5'),
      fc.array(fc.integer({ min: 0, max: 21 }), { maxLength: 15 }),
      assertLawful,
    ),
    { seed: 20261001, numRuns: 150, examples: awkwardDates.map((date) => [date, 'rota5', []]) },
  );
});

test('a child who starts at any age is never suggested a date that would bring a warning', () => {
  const anyAge = fc.oneof(fc.integer({ min: 0, max: 800 }), fc.integer({ min: 0, max: 16 * 365 }));
  fc.assert(
    fc.property(anyBirthDate, anyAge, (birthDate, age) => {
      const given = follow(birthDate, 'rota5', [], days(birthDate, age));
      for (const dose of given.map(doseOf)) {
        const warnings = doseWarnings(born(birthDate), given, { doses: [dose], date: dose.doneOn });
        assert.deepEqual(warnings, { [dose.key]: null });
      }
    }),
    { seed: 20261001, numRuns: 100 },
  );
});
