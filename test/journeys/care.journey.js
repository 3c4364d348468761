import { logCare, newFamily, recordsOf } from '../support/people.js';
import { expect, test } from './fixtures.js';

test('tapping Sleep again closes the open sleep, and the day’s minutes rise', async ({
  server,
  openPhone,
}) => {
  const { owner } = await newFamily(server.url);
  const phone = await openPhone(owner, { time: '2025-06-10T13:00:00+09:00' });
  await phone.tap(/^Sleep/);
  await expect(phone.button(/^Awake/)).toBeVisible();
  await expect(phone.item('total-sleep')).toHaveText(/^0m/);
  await phone.page.clock.fastForward('39:00');
  await phone.tap(/^Awake/);
  await expect(phone.item('total-sleep')).toHaveText(/^40m/);
});

test('a sleep from 22:00 to 02:00 is on both days, with 120 minutes each', async ({
  server,
  openPhone,
}) => {
  const { owner, child } = await newFamily(server.url);
  await logCare(owner, child, {
    type: 'sleep',
    startAt: '2025-06-09T22:00:00+09:00',
    endAt: '2025-06-10T02:00:00+09:00',
  });
  const phone = await openPhone(owner, { time: '2025-06-10T09:00:00+09:00' });
  await phone.openTab('Log');
  await expect(phone.item('total-sleep')).toHaveText(/^2hSleep/);
  await expect(phone.item('care-event')).toHaveCount(1);
  await phone.tap('Previous day');
  await expect(phone.item('care-event')).toContainText('Tue 10 Jun 2:00');
  await expect(phone.item('total-sleep')).toHaveText(/^2hSleep/);
});

test('three diapers logged with no signal survive a restart and reach the family', async ({
  server,
  openPhone,
}) => {
  const { owner, member, child } = await newFamily(server.url);
  const [mother, father] = await Promise.all([openPhone(owner), openPhone(member)]);
  await expect(father.item('total-diapers')).toHaveText(/^0/);
  await father.goOffline();
  await father.button(/^Diaper/).evaluate((diaper) => [1, 2, 3].forEach(() => diaper.click()));
  await expect(father.button('3 not sent')).toBeVisible();

  await father.restart();
  await expect(father.item('total-diapers')).toHaveText(/^3/);
  await expect(father.button('3 not sent')).toBeVisible();

  await father.goOnline();
  await expect(mother.item('total-diapers')).toHaveText(/^3/);
  await expect(father.button(/not sent/)).toBeHidden();
  expect(await recordsOf(owner, child, 'careEvent')).toHaveLength(3);
});

test('Home counts the family’s day, and moves on at its midnight', async ({
  server,
  openPhone,
}) => {
  const { owner, child } = await newFamily(server.url, { timeZone: 'America/New_York' });
  for (const hour of ['06', '09', '12', '15', '18', '21']) {
    await logCare(owner, child, { startAt: `2025-06-10T${hour}:00:00-04:00` });
  }
  const phone = await openPhone(owner, {
    time: '2025-06-10T21:30:00-04:00',
    timezoneId: 'America/New_York',
  });
  await expect(phone.item('total-feeds')).toHaveText(/^6/);
  await phone.page.clock.fastForward('02:31:00');
  await expect(phone.item('total-feeds')).toHaveText(/^0/);
});

test('a grandparent in Honolulu sees a Tokyo feed on Tokyo’s day, and is told so', async ({
  server,
  openPhone,
}) => {
  const { owner, member, child } = await newFamily(server.url);
  await logCare(owner, child, { startAt: '2025-06-10T07:00:00+09:00' });
  const phone = await openPhone(member, {
    time: '2025-06-10T20:00:00+09:00',
    timezoneId: 'Pacific/Honolulu',
  });
  await expect(phone.item('total-feeds')).toHaveText(/^1/);
  await expect(phone.text(/Japan Standard Time/)).toBeVisible();
  await phone.openTab('Log');
  await expect(phone.item('care-event')).toContainText(/7:00.*Aya/);
});

test('a temperature is saved only once a possible one is typed', async ({ server, openPhone }) => {
  const { owner, child } = await newFamily(server.url);
  const phone = await openPhone(owner);
  await phone.tap(/^Temp/);
  await expect(phone.button('Save')).toBeDisabled();
  for (const key of ['7', '3']) await phone.tap(key);
  await expect(phone.text('Enter a number from 34 to 42.')).toBeVisible();
  for (const key of ['Erase a digit', 'Erase a digit', '3', '7', '2', 'Save']) await phone.tap(key);
  await expect.poll(() => recordsOf(owner, child, 'careEvent')).toMatchObject([{ tempC: 37.2 }]);
});

test('yesterday’s feed is edited in place, and then deleted', async ({ server, openPhone }) => {
  const { owner, child } = await newFamily(server.url);
  await logCare(owner, child, { startAt: '2025-05-11T23:40:00+09:00' });
  const phone = await openPhone(owner, { time: '2025-05-12T08:00:00+09:00' });
  await phone.openTab('Log');
  await phone.tap('Previous day');
  await phone.item('care-event').click();
  await phone.pick('When, time', '23:10');
  await phone.type('Amount', '500');
  await phone.tap('Save');
  await expect(phone.text('Enter a number from 0 to 400.')).toBeVisible();
  await phone.type('Amount', '１２０ｍｌ');
  await phone.tap('Save');
  await expect
    .poll(() => recordsOf(owner, child, 'careEvent'))
    .toMatchObject([{ startAt: '2025-05-11T14:10:00.000Z', amountMl: 120 }]);

  await phone.item('care-event').click();
  await expect(phone.text(/Edited by Aya/)).toBeVisible();
  await phone.tap('Delete this record');
  await phone.answer('Delete');
  await expect(phone.text('Nothing logged')).toBeVisible();
});
