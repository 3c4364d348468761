import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  VACCINE_DATA,
  appointmentPosts,
  doseOf,
  doseTitle,
  doseWarnings,
  dosesIn,
  dosesSkippedWith,
  dosesToCopy,
  givenDosesPosts,
  productsFor,
  vaccinationsOf,
  vaccineSheetOf,
} from '../index.js';
import { born, dosesFrom, nameOf } from './vaccineCases.js';

const child = born('2025-01-10');
const overview = (recorded, today) => vaccinationsOf(child, dosesFrom(recorded), today);
const inBrief = (groups) => groups.map(({ date, doses }) => `${date}: ${doses.map(nameOf)}`);

test('a newborn’s first year takes five visits', () => {
  assert.deepEqual(inBrief(overview({}, '2025-01-10').suggestions).slice(0, 6), [
    '2025-03-09: dptIpvHib 1,pcv 1,hepB 1,rota1 1',
    '2025-04-06: dptIpvHib 2,pcv 2,hepB 2,rota1 2',
    '2025-05-04: dptIpvHib 3,pcv 3',
    '2025-08-09: hepB 3,bcg 1',
    '2026-01-09: dptIpvHib 4,pcv 4,mr 1,varicella 1',
    '2026-07-09: varicella 2',
  ]);
});

test('a family that joins at 14 months has closed windows, and nothing overdue', () => {
  const { appointments, closed, suggestions, looksUncopied } = overview({}, '2026-03-10');
  assert.deepEqual(appointments, []);
  assert.deepEqual(closed.map(nameOf), [
    'hepB 1',
    'hepB 2',
    'hepB 3',
    'rota1 1',
    'rota1 2',
    'bcg 1',
  ]);
  assert.equal(inBrief(suggestions)[0], '2026-03-10: dptIpvHib 1,pcv 1,mr 1,varicella 1');
  assert.ok(looksUncopied);
});

for (const [recorded, today, name, reason] of [
  [{}, '2026-01-09', 'bcg 1', undefined],
  [{}, '2026-01-10', 'bcg 1', 'ended'],
  [{}, '2025-04-25', 'rota1 1', 'advisedAgainst'],
  [{}, '2025-04-25', 'rota1 2', 'advisedAgainst'],
  [{ 'hepB 1': '2025-10-01' }, '2025-10-01', 'hepB 3', 'outOfReach'],
  [{ 'pcv 2': '2025-04-10' }, '2025-04-10', 'pcv 1', 'overtaken'],
]) {
  test(`on ${today}, ${name} is ${reason ?? 'still open'}`, () => {
    const { closed } = overview(recorded, today);
    assert.equal(closed.find((dose) => nameOf(dose) === name)?.closedAs, reason);
  });
}

test('an appointment is overdue from the day after, and keeps its date', () => {
  const on = (today) => overview({ 'pcv 1': 'plan 2025-03-15' }, today).appointments[0];
  assert.deepEqual([on('2025-03-15').isOverdue, on('2025-03-16').isOverdue], [false, true]);
  assert.equal(on('2025-06-01').date, '2025-03-15');
});

test('a missed plan reads as closed once its window has, unless it was made for after that', () => {
  const recorded = { 'rota1 1': 'plan 2025-04-20' };
  assert.ok(overview(recorded, '2025-04-24').appointments[0].isOverdue);
  const { appointments, closed } = overview(recorded, '2025-04-25');
  assert.deepEqual(appointments, []);
  assert.deepEqual(
    closed.map(({ closedAs }) => closedAs),
    ['advisedAgainst', 'advisedAgainst'],
  );
  assert.ok(overview({ 'bcg 1': 'plan 2026-02-01' }, '2026-02-02').appointments[0].isOverdue);
});

test('editing a done date moves the later suggestions, and no booked date', () => {
  const after = (doneOn) => {
    const recorded = { 'varicella 1': doneOn, 'mr 1': 'plan 2026-03-01' };
    const { suggestions, appointments } = overview(recorded, '2026-02-20');
    const second = dosesIn(suggestions).find((dose) => nameOf(dose) === 'varicella 2');
    return [
      second.earliestOn,
      second.suggestedOn >= second.standardFrom && second.standardFrom,
      appointments[0].date,
    ];
  };
  assert.deepEqual(after('2026-01-15'), ['2026-04-15', '2026-07-15', '2026-03-01']);
  assert.deepEqual(after('2026-02-15'), ['2026-05-15', '2026-08-15', '2026-03-01']);
});

for (const [recorded, name, date, code, goodDate] of [
  [{}, 'pcv 1', '2025-03-08', 'tooYoung', '2025-03-09'],
  [{}, 'pcv 1', '2025-03-09'],
  [{ 'pcv 1': 'plan 2025-03-15' }, 'pcv 2', '2025-04-11', 'tooClose', '2025-04-12'],
  [{ 'pcv 1': '2025-03-15' }, 'pcv 2', '2025-04-12'],
  [{ 'mr 1': '2026-01-15' }, 'varicella 1', '2026-01-15'],
  [{ 'mr 1': '2026-01-15' }, 'varicella 1', '2026-02-11', 'nearLive', '2026-02-12'],
  [{ 'mr 1': 'plan 2026-02-01' }, 'mumps 1', '2026-01-20', 'nearLive', '2026-02-01'],
  [{ 'rota1 2': '2025-06-01' }, 'bcg 1', '2025-06-10'],
  [{}, 'bcg 1', '2026-01-10', 'afterFree', '2026-01-09'],
  [{}, 'rota1 1', '2025-04-24'],
  [{}, 'rota1 1', '2025-04-25', 'advisedAgainst', '2025-04-24'],
  [{ 'pcv 1': '2025-10-01' }, 'pcv 3', '2025-12-01', 'notInCourse'],
  [{ 'hpv 1': '2037-05-01' }, 'hpv 2', '2037-08-01', 'tooClose', '2037-10-01'],
  // No source confirms these two intervals, so they shape suggestions only.
  [{ 'hepB 1': '2025-04-01', 'hepB 2': '2025-08-17' }, 'hepB 3', '2025-08-19'],
  [{ 'mumps 1': '2026-01-15' }, 'mumps 2', '2026-01-25'],
]) {
  test(`${name} on ${date} after ${JSON.stringify(recorded)}: ${code ?? 'no warning'}`, () => {
    const records = dosesFrom({ ...recorded, [name]: `plan ${date}` });
    const dose = doseOf(records.at(-1));
    const warning = doseWarnings(child, records, { doses: [dose], date })[dose.key];
    assert.deepEqual([warning?.code, warning?.date], [code, goodDate]);
  });
}

test('live vaccines that are postponed together do not warn of each other', () => {
  const records = dosesFrom({ 'mr 1': 'plan 2026-01-15', 'varicella 1': 'plan 2026-01-15' });
  const warnings = doseWarnings(child, records, { doses: records.map(doseOf), date: '2026-01-22' });
  assert.deepEqual(Object.values(warnings), [null, null]);
});

test('a first plan and a postponement each post only what was changed', () => {
  const post = (dose, plannedOn) =>
    appointmentPosts([dose], { ticked: [dose.key], plannedOn, plannedTime: null });
  const slot = { childId: 'hana', vaccineCode: 'dptIpvHib', doseNo: 1 };
  const [fresh] = dosesIn(overview({}, '2025-03-01').suggestions);
  const [booked] = dosesFrom({ 'dptIpvHib 1': 'plan 2025-03-15' }).map(doseOf);

  assert.deepEqual(post(fresh, '2025-03-15'), [
    { ...slot, plannedOn: '2025-03-15', baseVersion: 0 },
  ]);
  assert.deepEqual(post(booked, '2025-03-20'), [
    { ...slot, plannedOn: '2025-03-20', baseVersion: 7 },
  ]);
  assert.deepEqual(post(booked, '2025-03-15'), []);
});

test('a dose planned before the product was known is recorded as that product', () => {
  const records = dosesFrom({ 'rota5 1': '2025-03-15', 'rota1 2': 'plan 2025-04-12' });
  const dose = doseOf(records[1]);
  const form = { doneOn: '2025-04-12', ticked: [dose.key], lots: {}, products: {} };
  const posts = givenDosesPosts([dose], form, { child, records });
  assert.deepEqual(
    posts.map((post) => [nameOf(post), post.plannedOn, post.doneOn]),
    [
      ['rota5 2', '2025-04-12', '2025-04-12'],
      ['rota1 2', null, undefined],
    ],
  );
});

test('an older child’s book offers the doses of that day, with the 4-in-1 and Hib', () => {
  const older = born('2022-01-10');
  const records = dosesFrom({ 'pcv 1': '2022-03-15', 'hib 1': '2022-03-15' });
  const likely = dosesToCopy(older, records, '2022-04-15').filter(({ isLikely }) => isLikely);
  assert.deepEqual(likely.map(nameOf), [
    'dptIpvHib 1',
    'hib 2',
    'pcv 2',
    'hepB 1',
    'rota1 1',
    'bcg 1',
  ]);
  assert.deepEqual(productsFor(older, records, likely[0]), ['dptIpvHib', 'dptIpv']);
  assert.deepEqual(productsFor(child, [], likely[0]), ['dptIpvHib']);
});

test('skipping a closed dose leaves a later one that is still to come', () => {
  const vaccinations = overview({}, '2027-06-01');
  const missed = vaccinations.closed.find((dose) => nameOf(dose) === 'mr 1');
  assert.deepEqual(dosesSkippedWith(missed, vaccinations).map(nameOf), ['mr 1']);
});

test('a dose is worded in either language', () => {
  const dose = { vaccineCode: 'flu', doseNo: 2, season: 2026 };
  assert.equal(doseTitle(dose, 'en'), 'Influenza 2026–27, dose 2');
  assert.equal(doseTitle(dose, 'ja'), 'インフルエンザ（2026年度） 2回目');
});

test('every vaccine has its name and each text of its sheet in both languages', () => {
  for (const { code, nameJa, nameEn, textJa, textEn } of VACCINE_DATA.vaccines) {
    const { sources, ...texts } = vaccineSheetOf(code);
    assert.ok(nameJa && nameEn && textJa && textEn && texts.schedule, code);
    assert.ok(
      Object.values(texts).every(({ ja, en }) => ja && en),
      code,
    );
    assert.ok(!texts.reactions || sources.length > 0, code);
  }
});
