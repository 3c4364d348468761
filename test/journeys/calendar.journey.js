import { postDose } from '../support/doses.js';
import { logCare, newFamily, writeEntry } from '../support/people.js';
import { expect, test } from './fixtures.js';

test('in Los Angeles, 1 July lists all of 1 July’s records, and each opens', async ({
  server,
  openPhone,
}) => {
  const timeZone = 'America/Los_Angeles';
  const { owner, child } = await newFamily(server.url, { timeZone });
  const [date, childId] = ['2025-07-01', child.id];
  await logCare(owner, child, { type: 'diaper', startAt: '2025-06-30T23:30:00-07:00' });
  await logCare(owner, child, { type: 'bath', startAt: '2025-07-01T23:30:00-07:00' });
  await writeEntry(owner, child, { date, text: 'At the beach' });
  await postDose(owner, child, { doneOn: date });
  await postDose(owner, child, { vaccineCode: 'hepB', plannedOn: date });
  await owner.create('/visits', { childId, date, symptoms: 'A cough' });
  await owner.create('/visits', {
    childId,
    date: '2025-06-20',
    symptoms: 'A rash',
    followUpOn: date,
  });
  await owner.create('/measurements', { childId, date, weightKg: 6.5 });
  await owner.create('/teeth', { childId, position: 15, eruptedOn: date });
  await owner.create('/handbook-records', {
    childId,
    itemId: 'pregnancy-firstVisit',
    achievedOn: date,
  });

  const phone = await openPhone(owner, { timezoneId: timeZone, time: '2025-08-15T12:00:00-07:00' });
  await phone.openTab('Calendar');
  await expect(phone.text(/^Nothing is recorded for this day/)).toBeVisible();
  await phone.tap('Previous month');
  await phone.tap('Tue 1 Jul · Diary · Care · Visit · Vaccine · Handbook');
  const [monday, sunday] = [
    await phone.button('Mon 7 Jul').boundingBox(),
    await phone.button('Sun 13 Jul').boundingBox(),
  ];
  expect([monday.y === sunday.y, monday.x < sunday.x]).toEqual([true, true]);

  for (const [row, detail] of [
    [/^Vaccination planned/, /Hepatitis B/],
    [/^Pneumococcal, dose 1/, /1 Jul 2025/],
    [/^Follow-up visit/, /A rash/],
    [/A cough/, /A cough/],
    [/First visit to the clinic/, /1 Jul 2025/],
    [/came in/, /1 Jul 2025/],
    [/6\.5/, /1 Jul 2025/],
    [/At the beach/, /At the beach/],
    [/^Bath/, /23:30/],
  ]) {
    await phone.tap(row);
    await expect(phone.button('Back')).toBeVisible();
    await expect(phone.text(detail).first()).toBeVisible();
    await phone.tap('Back');
  }
  await expect(phone.item('care-event')).toHaveCount(1);
});
