import assert from 'node:assert/strict';
import { test } from 'node:test';
import { pregnancyVaccine, vaccineSchedule } from '../index.js';
import { born, dosesFrom, nameOf } from './vaccineCases.js';

const scheduleOf = (birthDate, recorded = {}, today = birthDate) =>
  vaccineSchedule(born(birthDate), dosesFrom(recorded), today);

// [birth date, recorded doses, dose, expected, today]
const PUBLISHED = [
  [
    '2020-08-01',
    {},
    'rota1 1',
    { earliestOn: '2020-09-12', standardFrom: '2020-09-30', standardTo: '2020-11-13' },
  ],
  ['2018-04-01', {}, 'pcv 1', { earliestOn: '2018-05-31', lastOn: '2023-03-31' }],
  ['2018-04-01', {}, 'dptIpvHib 1', { lastOn: '2025-09-30' }],
  ['2018-12-29', {}, 'pcv 1', { earliestOn: '2019-02-28' }],
  ['2018-12-30', {}, 'pcv 1', { earliestOn: '2019-02-28' }],
  ['2018-12-31', {}, 'pcv 1', { earliestOn: '2019-02-28' }],
  ['2018-04-02', {}, 'mr 2', { earliestOn: '2024-04-01', lastOn: '2025-03-31' }],
  ['2019-04-01', {}, 'mr 2', { earliestOn: '2024-04-01', lastOn: '2025-03-31' }],
  ['2024-01-10', { 'je 1': '2025-04-01' }, 'je 2', { earliestOn: '2025-04-08' }],
  ['2025-01-10', { 'dptIpvHib 1': '2025-04-01' }, 'dptIpvHib 2', { earliestOn: '2025-04-22' }],
  ['2025-01-10', { 'hepB 1': '2025-04-01' }, 'hepB 2', { earliestOn: '2025-04-29' }],
  ['2024-01-10', { 'varicella 1': '2025-04-01' }, 'varicella 2', { earliestOn: '2025-07-01' }],
];

const B = '2025-01-10';
const WORKED = [
  [B, {}, 'bcg 1', { earliestOn: B, lastOn: '2026-01-09' }],
  [B, {}, 'mr 1', { earliestOn: '2026-01-09', lastOn: '2027-01-09' }],
  [B, {}, 'hepB 3', { earliestOn: '2025-05-30' }],
  [B, { 'hepB 1': 'plan 2025-04-01' }, 'hepB 3', { earliestOn: '2025-08-19' }],
  [
    B,
    { 'hepB 1': '2025-04-01', 'hepB 2': '2025-08-17' },
    'hepB 3',
    { earliestOn: '2025-08-19', suggestedOn: '2025-08-24' },
  ],
  [B, { 'varicella 1': '2026-01-31' }, 'varicella 2', { earliestOn: '2026-05-01' }],
  [B, { 'dptIpv 3': '2025-08-31' }, 'dptIpvHib 4', { earliestOn: '2026-03-01' }],
  [B, { 'dptIpv 3': '2025-08-31' }, 'dptIpvHib 3', { suggestedOn: null }],
  [B, { 'pcv 1': '2025-11-01', 'pcv 2': '2025-12-01' }, 'pcv 4', { earliestOn: '2026-01-31' }],
  [B, { 'pcv 1': '2026-03-01' }, 'pcv 2', { earliestOn: '2026-05-01', lastOn: '2030-01-09' }],
  [
    B,
    { 'hib 1': '2025-09-01', 'hib 2': '2025-10-01' },
    'hib 4',
    { earliestOn: '2026-05-01' },
    '2026-02-01',
  ],
  [B, { 'hib 1': '2026-01-05' }, 'hib 4', { earliestOn: '2026-02-02' }, '2026-01-20'],
  [
    B,
    { 'mumps 1': '2026-01-10' },
    'mr 1',
    { earliestOn: '2026-01-09', suggestedOn: '2026-02-07' },
    '2026-01-11',
  ],
  [B, { 'mr 1': 'plan 2026-02-01' }, 'varicella 1', { suggestedOn: '2026-02-01' }, '2026-01-11'],
  [B, { 'pcv 1': 'plan 2025-03-15' }, 'hepB 1', { suggestedOn: '2025-03-15' }],
  [B, {}, 'rota1 1', { suggestedOn: '2025-04-24' }, '2025-04-24'],
  [B, {}, 'rota1 1', { suggestedOn: null, lastOn: '2025-06-27' }, '2025-04-25'],
  [B, {}, 'rota1 2', { suggestedOn: null }, '2025-04-25'],
  [B, { 'rota5 1': '2025-05-01' }, 'rota5 2', { suggestedOn: '2025-05-29' }, '2025-05-01'],
  [B, { 'je 1': '2025-08-01' }, 'je 2', { suggestedOn: '2025-08-20' }, '2025-08-20'],
  [B, {}, 'je 4', { suggestedOn: '2034-06-01' }, '2034-06-01'],
  [B, {}, 'hpv 1', { earliestOn: '2036-04-01', lastOn: '2041-03-31' }],
  [B, { 'hpv 1': '2037-05-01' }, 'hpv 2', { earliestOn: '2037-10-01', suggestedOn: '2037-11-01' }],
  [B, { 'hpv 1': '2040-01-10' }, 'hpv 2', { earliestOn: '2040-02-10' }],
];

for (const [birthDate, recorded, name, expected, today] of [...PUBLISHED, ...WORKED]) {
  test(`born ${birthDate} with ${JSON.stringify(recorded)}, ${name} has ${JSON.stringify(expected)}`, () => {
    const dose = scheduleOf(birthDate, recorded, today).find((one) => nameOf(one) === name);
    assert.deepEqual(dose, { ...dose, ...expected });
  });
}

for (const [code, recorded, today, numbers] of [
  ['pcv', { 'pcv 1': '2025-08-09' }, '2025-08-10', [1, 2, 3, 4]],
  ['pcv', { 'pcv 1': '2025-08-10' }, '2025-08-10', [1, 2, 4]],
  ['pcv', { 'pcv 1': '2025-04-01', 'pcv 2': '2026-01-10' }, '2026-01-10', [1, 2, 4]],
  ['pcv', { 'pcv 1': '2025-04-01' }, '2027-01-10', [1, 4]],
  ['pcv', { 'pcv 1': '2026-01-10' }, '2027-06-01', [1, 2]],
  ['pcv', { 'pcv 1': '2027-01-10' }, '2027-01-10', [1]],
  ['rota1', {}, B, [1, 2]],
  ['rota5', { 'rota1 1': 'plan 2025-03-10', 'rota5 1': '2025-03-10' }, '2025-03-10', [1, 2, 3]],
  ['hib', {}, B, []],
  ['hib', { 'hib 1': '2025-03-10' }, '2025-03-10', [1, 2, 3, 4]],
  ['hib', { 'hib 1': '2026-01-10' }, '2026-01-10', [1]],
  ['hpv', { 'hpv 1': '2040-01-09' }, '2040-01-10', [1, 2]],
  ['hpv', { 'hpv 1': '2040-01-10' }, '2040-01-10', [1, 2, 3]],
  ['hpv', { 'hpv 1': '2037-05-01', 'hpv 2': '2037-09-30' }, '2037-10-01', [1, 2, 3]],
  ['mumps', {}, B, []],
  ['mumps', { 'mumps 1': 'plan 2026-01-10' }, B, [1, 2]],
]) {
  test(`with ${JSON.stringify(recorded)} on ${today}, ${code} has doses [${numbers}]`, () => {
    const course = scheduleOf(B, recorded, today).filter(({ vaccineCode }) => vaccineCode === code);
    assert.deepEqual(
      course.map(({ doseNo }) => doseNo),
      numbers,
    );
  });
}

test('a boy is not scheduled for HPV, nor an expected child for anything', () => {
  const codes = vaccineSchedule({ ...born(B), sex: 'm' }, [], B).map((dose) => dose.vaccineCode);
  assert.ok(codes.includes('dt') && !codes.includes('hpv'));
  assert.deepEqual(vaccineSchedule({ status: 'expected', birthDate: null }, [], B), []);
});

test('one season’s influenza shot brings a suggestion for the next October', () => {
  const suggested = scheduleOf(B, { 'flu 1': '2026-01-20' }, '2026-05-01').filter(
    ({ season, suggestedOn }) => season && suggestedOn,
  );
  assert.deepEqual(
    suggested.map(({ season, suggestedOn }) => [season, suggestedOn]),
    [
      [2026, '2026-10-01'],
      [2026, '2026-10-15'],
    ],
  );
});

test('the mother’s RSV window is the published one', () => {
  const { from, to } = pregnancyVaccine('2026-04-23');
  assert.deepEqual([from, to], ['2026-01-29', '2026-04-01']);
});
