import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  clinicInput,
  clinicNamed,
  dialLinkOf,
  findVisits,
  healthProfilePost,
  indexVisits,
  newestVisitsFirst,
  nextFollowUps,
} from '../index.js';

const idsOf = (visits) => visits.map(({ id }) => id).join(' ');
const visit = (id, date, fields) => ({
  id,
  date,
  time: null,
  symptomCodes: [],
  followUpOn: null,
  createdAt: `${date}T00:00:00.000Z`,
  ...fields,
});

test('a phone number is read as people type it, or refused with the cause', () => {
  for (const [phone, expected] of [
    ['０３ー１２３４−５６７８', '03-1234-5678'],
    ['03ｰ1234‐5678 ', '03-1234-5678'],
    ['＋８１　３ 1234 5678', '+81 3 1234 5678'],
    ['\u202A03‑1234‑5678\u202C', '03-1234-5678'],
    ['　', null],
    ['03(1234)5678', 'badPhone'],
    ['03-1234-5678 内線2', 'badPhone'],
    ['*21*0312345678#', 'badPhone'],
    ['+-', 'badPhone'],
    ['1'.repeat(31), 'tooLong'],
  ]) {
    const { data, error } = clinicInput.safeParse({ name: 'Aoba', phone });
    assert.equal(error ? error.issues[0].message : data.phone, expected, phone);
  }
});

test('a dial link holds no spacing, and a number with # has none', () => {
  assert.deepEqual(['03-1234-5678', '+81 3 1234 5678', '#8000'].map(dialLinkOf), [
    'tel:0312345678',
    'tel:+81312345678',
    null,
  ]);
});

test('a typed name finds its clinic whatever its case, width or spaces', () => {
  const clinics = [{ name: 'Aoba クリニック' }];
  assert.equal(clinicNamed(clinics, 'ＡＯＢＡｸﾘﾆｯｸ'), clinics[0]);
  assert.equal(clinicNamed(clinics, 'Aoba'), undefined);
});

test('visits go by date, then by time, then by when they were written', () => {
  const visits = [
    visit('old', '2025-06-01', { createdAt: '2025-07-01T00:00:00.000Z' }),
    visit('evening', '2025-06-10', { time: '18:00' }),
    visit('morning', '2025-06-10', { time: '09:30', createdAt: '2025-06-11T00:00:00.000Z' }),
    visit('older', '2025-06-01'),
  ];
  assert.equal(idsOf(newestVisitsFirst(visits)), 'evening morning old older');
});

test('a follow-up stands until its day has passed or holds a visit', () => {
  const visits = [
    visit('ear', '2025-06-01', { followUpOn: '2025-06-20' }),
    visit('cold', '2025-06-08', { followUpOn: '2025-06-10' }),
    visit('graze', '2025-06-09'),
  ];
  assert.equal(idsOf(nextFollowUps(visits, '2025-06-10')), 'cold');
  assert.equal(idsOf(nextFollowUps([...visits, visit('back', '2025-06-10')], '2025-06-10')), 'ear');
  assert.equal(idsOf(nextFollowUps(visits, '2025-06-21')), '');
});

test('search and both filters narrow the list together', () => {
  const index = indexVisits(
    [
      visit('a', '2025-06-03', { symptomCodes: ['fever'], diagnosis: 'インフルエンザＡ' }),
      visit('b', '2025-06-02', { symptomCodes: ['fever'], clinicId: 'aoba', note: null }),
      visit('c', '2025-06-01', { clinicId: 'aoba', prescription: 'Ointment' }),
    ],
    ({ symptomCodes }) => symptomCodes.map(() => '発熱'),
  );
  for (const [filter, expected] of [
    [{ words: '　' }, 'a b c'],
    [{ words: 'いんふる 熱' }, 'a'],
    [{ words: 'ＯＩＮＴ' }, 'c'],
    [{ words: 'null' }, ''],
    [{ words: '', symptom: 'fever' }, 'a b'],
    [{ words: '熱', clinicId: 'aoba' }, 'b'],
  ]) {
    assert.equal(idsOf(findVisits(index, filter)), expected, JSON.stringify(filter));
  }
});

test('a post to a profile holds only what changed, and says which version it saw', () => {
  const typed = { allergies: 'Egg', conditions: null };
  assert.deepEqual(healthProfilePost('id', null, typed), {
    childId: 'id',
    allergies: 'Egg',
    baseVersion: 0,
  });
  const seen = { allergies: 'Egg', conditions: 'Asthma', version: 7 };
  assert.deepEqual(healthProfilePost('id', seen, typed), {
    childId: 'id',
    conditions: null,
    baseVersion: 7,
  });
});
