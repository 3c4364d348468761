import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  dailyLife,
  daysAroundVisit,
  feverCourse,
  feverPlot,
  instantAt,
  isRecentFever,
  lastDays,
  latestWeighing,
} from '../index.js';

const timeZone = 'Asia/Tokyo';
const range = { ...lastDays(3, '2025-06-20'), timeZone };
const at = (day, time) => instantAt(`2025-06-${day}`, time, timeZone);
const event = (type, day, time, fields) => ({
  type,
  startAt: at(day, time),
  tempC: null,
  ...fields,
});
const reading = (day, time, tempC) => event('temp', day, time, { tempC });

function figuresOf(events) {
  const course = feverCourse(events, range);
  return ['earlierFever', 'firstFever', 'highest', 'latest'].map(
    (name) => course[name]?.tempC ?? null,
  );
}

test('the first reading of 37.5 or more, the highest and the latest', () => {
  const readings = [
    reading(18, '00:00', 37.4),
    reading(18, '19:10', 37.5),
    reading(19, '21:00', 39.2),
    reading(20, '23:59', 36.9),
  ];
  assert.deepEqual(figuresOf(readings), [null, 37.5, 39.2, 36.9]);
  assert.deepEqual(figuresOf(readings.slice(0, 1)), [null, null, 37.4, 37.4]);
  assert.deepEqual(figuresOf([event('feed', 19, '08:00')]), [null, null, null, null]);
});

test('a fever that began before the period is followed back, but not into an earlier illness', () => {
  const lastWeek = reading(11, '08:00', 40);
  const leadUp = [reading(15, '20:00', 37.8), reading(16, '08:00', 37), reading(17, '19:00', 39.5)];
  const now = reading(18, '08:00', 38);
  assert.deepEqual(figuresOf([lastWeek, ...leadUp, now]), [37.8, 38, 38, 38]);
  assert.deepEqual(figuresOf([lastWeek, now]), [null, 38, 38, 38]);
});

test('the chart places readings and medicines by time, and widens its scale to hold them', () => {
  const events = [
    reading(18, '00:00', 35),
    event('medicine', 19, '12:00'),
    reading(20, '06:00', 41),
  ];
  const { points, medicineXs, days } = feverPlot(feverCourse(events, range));
  assert.deepEqual(points, [
    { x: 0, y: 0 },
    { x: 0.75, y: 1 },
  ]);
  assert.deepEqual([medicineXs, days.map(({ x }) => x)], [[0.5], [0, 1 / 3, 2 / 3]]);
});

test('a fever is recent for a day', () => {
  const now = Date.parse(at(20, '08:00'));
  const readings = [
    reading(19, '08:01', 37.5),
    reading(19, '08:00', 39),
    reading(20, '07:00', 37.4),
  ];
  assert.deepEqual(
    readings.map((one) => isRecentFever(one, now)),
    [true, false, false],
  );
});

test('the days around a visit stop at today', () => {
  const visit = { date: '2025-06-10' };
  assert.deepEqual(daysAroundVisit(visit, '2025-06-11'), { from: '2025-06-08', to: '2025-06-11' });
  assert.deepEqual(daysAroundVisit(visit, '2025-07-01'), { from: '2025-06-08', to: '2025-06-12' });
});

test('what nobody logged is null, never 0, and never lowers the usual', () => {
  const events = [
    event('feed', '03', '08:00'),
    ...['08:00', '12:00', '18:00'].map((time) => event('feed', '04', time)),
    event('diaper', 10, '08:00', { diaperKind: 'both' }),
    ...['08:00', '23:59'].map((time) => event('feed', 17, time, { amountMl: 100 })),
    event('sleep', 19, '08:00', { endAt: at(19, '10:01') }),
    event('feed', 19, '08:30'),
    event('diaper', 20, '07:00'),
    event('feed', 20, '09:00:30'),
  ];
  const nothing = { feeds: null, amountMl: null, wet: null, diapers: null, sleepMinutes: null };
  assert.deepEqual(dailyLife(events, range, Date.parse(at(20, '09:00'))), {
    usual: { ...nothing, feeds: 2.5, amountMl: 200, wet: 1, diapers: 1 },
    lastDay: { ...nothing, feeds: 1, diapers: 1, sleepMinutes: 60 },
    days: [
      { ...nothing, date: '2025-06-18' },
      { ...nothing, date: '2025-06-19', feeds: 1, sleepMinutes: 121 },
      { ...nothing, date: '2025-06-20', feeds: 1, diapers: 1 },
    ],
  });
});

test('the latest weight may be a same-day correction, or a check-up’s', () => {
  const measurements = [
    { date: '2025-06-10', createdAt: at(10, '12:00'), weightKg: 6.2 },
    { date: '2025-06-10', createdAt: at(10, '11:00'), weightKg: 62 },
    { date: '2025-06-01', createdAt: at(19, '11:00'), weightKg: 5.9 },
    { date: '2025-06-15', createdAt: at(15, '11:00'), weightKg: null },
  ];
  const checkUp = { achievedOn: '2025-06-12', createdAt: at(12, '11:00'), weightKg: 6.3 };
  assert.equal(latestWeighing(measurements, []).weightKg, 6.2);
  assert.equal(latestWeighing(measurements, [checkUp]).weightKg, 6.3);
  assert.equal(latestWeighing([], []), null);
});
