import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  ageOn,
  dateIn,
  fromDeviceDate,
  instantAt,
  plusDays,
  pregnancyOn,
  startOfDayIn,
  toDeviceDate,
} from '../index.js';

for (const [birthDate, date, months, days] of [
  ['2024-01-31', '2024-01-31', 0, 0],
  ['2024-01-31', '2024-02-28', 0, 28],
  ['2024-01-31', '2024-02-29', 1, 0],
  ['2024-01-31', '2024-03-30', 1, 30],
  ['2024-08-31', '2025-02-28', 6, 0],
  ['2024-02-29', '2025-02-28', 12, 0],
]) {
  test(`born ${birthDate} is ${months} months ${days} days on ${date}`, () => {
    const age = ageOn(birthDate, date);
    assert.deepEqual([age.months, age.days], [months, days]);
  });
}

test('before the birth there are weeks of pregnancy, and never a negative age', () => {
  assert.equal(ageOn('2027-06-01', '2027-01-07'), null);
  assert.deepEqual(pregnancyOn('2027-06-01', '2027-01-07'), { weeks: 19, days: 2 });
  assert.equal(pregnancyOn('2027-06-01', '2026-01-07'), null);
});

test('a wall time that happens twice means the first, and a skipped one moves on', () => {
  assert.equal(instantAt('2025-10-26', '02:30', 'Europe/Berlin'), '2025-10-26T00:30:00.000Z');
  assert.equal(instantAt('2025-03-30', '02:30', 'Europe/Berlin'), '2025-03-30T01:30:00.000Z');
  assert.equal(startOfDayIn('2025-09-07', 'America/Santiago'), '2025-09-07T04:00:00.000Z');
});

for (const zone of [
  'America/Los_Angeles',
  'Asia/Tokyo',
  'Pacific/Kiritimati',
  'America/Santiago',
]) {
  test(`dates do not shift on a device in ${zone}`, () => {
    process.env.TZ = zone;
    for (const date of ['2025-03-01', '2025-03-09', '2025-09-07']) {
      assert.equal(fromDeviceDate(toDeviceDate(date)), date);
      assert.equal(plusDays(plusDays(date, -200), 200), date);
    }
    assert.equal(fromDeviceDate(new Date(2025, 2, 1, 7, 30)), '2025-03-01');
    assert.equal(dateIn('2025-06-09T22:00:00Z', 'Asia/Tokyo'), '2025-06-10');
  });
}
