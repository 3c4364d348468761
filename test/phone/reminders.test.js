import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { REMINDER_SOURCES, dateIn, plusDays, timeIn } from '@hibinoki/domain';
import { answering, unreachable } from '../memoryBackend/faults.js';
import { serveMemoryBackend } from '../memoryBackend/serveMemoryBackend.js';
import { TWO_MONTH_VISIT, doseFields, postDose } from '../support/doses.js';
import { nodePhone } from '../support/nodePhone.js';
import { careFields, familyDetails, joinFamily, newFamily, recordsOf } from '../support/people.js';

const backend = await serveMemoryBackend();
after(backend.close);

const inTokyo = ({ at }) => `${dateIn(at, 'Asia/Tokyo')} ${timeIn(at, 'Asia/Tokyo')}`;
const moment = (wallTime) => Date.parse(`${wallTime.replace(' ', 'T')}+09:00`);
const onlyOn = (source) => ({
  mutedReminders: REMINDER_SOURCES.map(({ name }) => name).filter((name) => name !== source),
});

/** A phone in Tokyo that may notify. Only one `source` is switched on. */
async function setUp(t, wallTime, { child: details, source = 'appointments' } = {}) {
  t.mock.timers.enable({ apis: ['Date'], now: moment(wallTime) });
  backend.recover();
  const people = await newFamily(backend.url, { child: details });
  const phone = await nodePhone(t, backend.url, people.member);
  const { notifications } = phone.device;
  await phone.services.preferences.set(onlyOn(source));
  await phone.services.reminders.askPermission();

  // The phone's parts are all in memory, so its work is over before the next timer fires.
  const idle = () => new Promise((resolve) => setTimeout(resolve));
  const listed =
    (name) =>
    async (view = inTokyo) => {
      await idle();
      return notifications.state[name].map(view).sort();
    };
  return {
    ...people,
    phone,
    notifications,
    scheduled: listed('scheduled'),
    shown: listed('shown'),
    plan: (plannedOn, fields) =>
      phone.account.write({
        type: 'dose',
        op: 'create',
        fields: doseFields(people.child, { plannedOn, ...fields }),
      }),

    async reopenAt(later) {
      await phone.sync();
      await idle();
      t.mock.timers.setTime(moment(later));
      notifications.deliverDue();
      await phone.restart();
      await idle();
    },
  };
}

test('four doses planned for the 10th bring one notice on the 7th and one on the 9th', async (t) => {
  const { plan, scheduled, shown, reopenAt } = await setUp(t, '2025-06-01 12:00');
  await Promise.all(TWO_MONTH_VISIT.map((vaccineCode) => plan('2025-06-10', { vaccineCode })));
  assert.deepEqual(await shown(), []);
  assert.deepEqual(await scheduled(), ['2025-06-07 09:00', '2025-06-09 09:00']);

  for (const day of ['07', '08', '09', '10']) await reopenAt(`2025-06-${day} 10:00`);
  const [eve, early, ...others] = await shown(({ title, body }) => `${title} ${body}`);
  assert.match(early, /Hana.*Tue 10 Jun/);
  assert.match(eve, /Hana.*Tue 10 Jun.*Bring/);
  assert.deepEqual(others, []);
});

test('planned on the 7th at 15:00, it shows once now however often the app is reopened', async (t) => {
  const { plan, scheduled, shown, reopenAt } = await setUp(t, '2025-06-07 15:00');
  await plan('2025-06-10');
  for (const hour of [16, 17, 18, 19, 20]) await reopenAt(`2025-06-07 ${hour}:00`);
  await plan('2025-06-10', { vaccineCode: 'hepB', plannedTime: '10:30' });
  assert.deepEqual(await shown(), ['2025-06-07 15:00']);
  assert.deepEqual(await scheduled(), ['2025-06-09 09:00']);
});

test('a follow-up that both parents recorded reminds once, the day before', async (t) => {
  const { phone, owner, member, child, scheduled } = await setUp(t, '2025-06-01 12:00', {
    source: 'followUps',
  });
  const visit = {
    childId: child.id,
    date: '2025-06-01',
    symptoms: 'A cough',
    followUpOn: '2025-06-05',
  };
  const ids = [];
  for (const parent of [owner, member]) ids.push((await parent.create('/visits', visit)).id);
  await phone.sync();
  assert.deepEqual(await scheduled(), ['2025-06-04 09:00']);
  assert.match((await scheduled(({ title, body }) => title + body))[0], /Hana.*Thu 5 Jun/);

  for (const id of ids) await owner.delete(`/visits/${id}`);
  await phone.sync();
  assert.deepEqual(await scheduled(), []);
});

test('polls change nothing, a new date moves both, and a partner’s done date ends them', async (t) => {
  const { phone, owner, child, plan, scheduled, notifications } = await setUp(
    t,
    '2025-06-01 12:00',
  );
  const scheduling = t.mock.method(notifications, 'schedule');
  await plan('2025-06-10');
  for (let poll = 0; poll < 20; poll += 1) await phone.sync();
  assert.deepEqual([(await scheduled()).length, scheduling.mock.callCount()], [2, 2]);

  await plan('2025-06-20');
  assert.deepEqual(await scheduled(), ['2025-06-17 09:00', '2025-06-19 09:00']);
  await postDose(owner, child, { doneOn: '2025-06-01' });
  await phone.sync();
  assert.deepEqual(await scheduled(), []);
});

test('twins with 72 reminders get the soonest 60, topped up later', async (t) => {
  const { phone, owner, family, child, scheduled, shown, reopenAt } = await setUp(
    t,
    '2025-06-01 12:00',
  );
  const twin = await owner.create('/children', { ...familyDetails().child, familyId: family.id });
  for (let week = 0; week < 18; week += 1) {
    const fields = { doseNo: week + 1, plannedOn: plusDays('2025-06-10', week * 7) };
    await Promise.all([child, twin].map((one) => postDose(owner, one, fields)));
  }
  const span = (times) => [times.length, times[0], times.at(-1)];
  await phone.sync();
  assert.deepEqual(span(await scheduled()), [60, '2025-06-07 09:00', '2025-09-15 09:00']);
  await reopenAt('2025-06-10 12:00');
  assert.deepEqual(span(await scheduled()), [60, '2025-06-14 09:00', '2025-09-22 09:00']);
  assert.equal((await shown()).length, 4);
});

test('a family that joins at 14 months gets no burst of notices', async (t) => {
  const { scheduled, shown } = await setUp(t, '2026-05-01 12:00', { source: 'booking' });
  assert.deepEqual(await shown(), []);
  // The first is a month before the second birthday, when the first MR dose stops being free.
  assert.equal((await scheduled())[0], '2027-01-29 09:00');
});

test('a family that books nothing is told once to book, and once before the last day', async (t) => {
  const { shown, reopenAt } = await setUp(t, '2025-04-20 12:00', { source: 'booking' });
  for (let days = 1; days < 60; days += 4) await reopenAt(`${plusDays('2025-04-20', days)} 10:00`);
  assert.deepEqual(await shown((notice) => `${inTokyo(notice)} ${notice.body}`), [
    '2025-04-21 09:00 5-in-1, dose 1 and 3 more: suggested from Wed 30 Apr.',
    '2025-05-14 09:00 Rotavirus, dose 1: the last good date is Fri 13 Jun.',
  ]);
});

test('one that the phone delivers late is neither cancelled nor shown twice', async (t) => {
  const { plan, scheduled, shown, reopenAt, notifications } = await setUp(t, '2025-06-01 12:00');
  await plan('2025-06-10');
  t.mock.method(notifications, 'deliverDue', () => {});
  await reopenAt('2025-06-07 09:20');
  assert.deepEqual([await shown(), (await scheduled()).length], [[], 2]);
});

test('they follow the language, the zone and the switch, and end at sign-out', async (t) => {
  const { phone, plan, scheduled, shown, notifications } = await setUp(t, '2025-06-07 15:00');
  const { preferences, reminders, auth } = phone.services;
  await plan('2025-06-10');
  await preferences.set({ language: 'ja' });
  assert.match((await scheduled(({ body }) => body))[0], /6月10日\(火\).*母子手帳/);

  notifications.timeZone = () => 'Europe/London';
  await reminders.refresh();
  assert.deepEqual(await scheduled(), ['2025-06-09 17:00']);
  await preferences.set(onlyOn(null));
  assert.deepEqual(await scheduled(), []);
  await preferences.set(onlyOn('appointments'));
  assert.deepEqual([(await scheduled()).length, (await shown()).length], [1, 1]);

  await auth.signOut();
  assert.deepEqual([await scheduled(), await shown()], [[], []]);
  assert.deepEqual([...phone.device.storage.items.keys()], ['phone/preferences']);
});

test('the background task learns of every family’s plans, except an expected child’s', async (t) => {
  const expected = { status: 'expected', birthDate: null, dueDate: '2025-08-01' };
  const { phone, owner, member, child, scheduled } = await setUp(t, '2025-06-01 12:00', {
    child: expected,
  });
  const other = await newFamily(backend.url, { child: { name: 'Ren' } });
  await joinFamily(member, { ...other, relation: 'other' });
  await postDose(owner, child, { plannedOn: '2025-06-10' });
  await postDose(other.owner, other.child, { plannedOn: '2025-06-20' });
  await phone.services.reminders.catchUp();
  assert.deepEqual(await scheduled(), ['2025-06-17 09:00', '2025-06-19 09:00']);
});

test('a plan made with no signal is reminded of, and a care tap starts no reminder work', async (t) => {
  const { phone, child, plan, scheduled, notifications } = await setUp(t, '2025-06-01 12:00');
  const asking = t.mock.method(notifications, 'permission');
  await phone.account.write({ type: 'careEvent', op: 'create', fields: careFields(child) });
  await phone.account.send();
  await phone.account.pullChild(child.id);
  assert.deepEqual([await scheduled(), asking.mock.callCount()], [[], 0]);

  backend.misbehave(unreachable);
  await plan('2025-06-10');
  assert.equal((await scheduled()).length, 2);
});

const HANDBOOK = { source: 'handbook' };
const postItem = (person, child, itemId, fields) =>
  person.create('/handbook-records', { childId: child.id, itemId, ...fields });

test('a handbook stage notifies once on each phone, and notes it apart from what was typed', async (t) => {
  const { phone, owner, child, shown, reopenAt } = await setUp(t, '2025-04-20 12:00', HANDBOOK);
  const typed = await postItem(owner, child, 'm2-feedsWell', { note: 'Not sure yet' });
  for (const day of ['01', '02', '03']) await reopenAt(`2025-05-${day} 10:00`);
  assert.deepEqual(await shown(), ['2025-05-01 09:00']);

  await phone.sync();
  const [item, stage, ...others] = await recordsOf(owner, child, 'handbookRecord');
  assert.deepEqual([item, others], [typed, []]);
  assert.deepEqual([stage.itemId, inTokyo({ at: stage.notifiedAt })], ['m2', '2025-05-01 09:00']);

  const { services, device } = await nodePhone(t, backend.url, owner);
  await services.preferences.set(onlyOn('handbook'));
  await services.reminders.askPermission();
  assert.equal(inTokyo(device.notifications.state.scheduled[0]), '2025-05-04 09:00');
});

test('no stage notifies that passed before the family joined, or that is filled in', async (t) => {
  const { phone, owner, child, scheduled, shown } = await setUp(t, '2025-04-03 08:00', HANDBOOK);
  assert.deepEqual([await shown(), (await scheduled())[0]], [[], '2025-05-01 09:00']);

  for (const itemId of ['m2-feedsWell', 'm2-followsWithEyes', 'm2-checkup']) {
    await postItem(owner, child, itemId, { achievedOn: '2025-04-03' });
  }
  await phone.sync();
  assert.equal((await scheduled())[0], '2025-06-01 09:00');
});

test('an expected child gets no handbook notice until the birth is recorded', async (t) => {
  const expected = { status: 'expected', birthDate: null, dueDate: '2025-02-05' };
  const { phone, owner, child, scheduled } = await setUp(t, '2025-02-01 12:00', {
    ...HANDBOOK,
    child: expected,
  });
  assert.deepEqual(await scheduled(), []);
  await owner.patch(`/children/${child.id}`, { status: 'born', birthDate: '2025-01-31' });
  await phone.sync();
  assert.equal((await scheduled())[0], '2025-02-28 09:00');
});

test('a note of a shown reminder that the server refuses is not made again', async (t) => {
  const { phone, shown, notifications } = await setUp(t, '2025-04-30 12:00', HANDBOOK);
  backend.misbehave(answering(403, 'forbidden'));
  t.mock.timers.setTime(moment('2025-05-01 10:00'));
  notifications.deliverDue();
  for (let turn = 0; turn < 3; turn += 1) {
    await phone.services.reminders.refresh();
    await phone.account.send();
  }
  assert.deepEqual(await shown(), ['2025-05-01 09:00']);
  assert.deepEqual(
    phone.entries().map(({ refusal }) => refusal.code),
    ['forbidden'],
  );
});
