import assert from 'node:assert/strict';
import { after, afterEach, test } from 'node:test';
import { TWO_MONTH_VISIT, postDose } from '../../test/support/doses.js';
import { confirmAddress, mailsTo } from '../../test/support/mailCodes.js';
import { until } from '../../test/support/nodePhone.js';
import { joinFamily, newFamily, newPerson } from '../../test/support/people.js';
import { startTestServer } from '../../test/support/startTestServer.js';
import { mailReminders } from '../src/reminders/mailReminders.js';
import { startServer } from '../src/startServer.js';

const server = await startTestServer();
after(server.close);
afterEach(server.clock.reset);

const EVE = '2025-06-09T09:00:00+09:00';

async function familyWithAppointment(details) {
  const people = await newFamily(server.url, details);
  for (const person of [people.owner, people.member]) await confirmAddress(server, person);
  const changeAll = (fields) =>
    Promise.all(
      TWO_MONTH_VISIT.map((vaccineCode) =>
        postDose(people.owner, people.child, { vaccineCode, ...fields }),
      ),
    );
  await changeAll({ plannedOn: '2025-06-10', plannedTime: '10:30' });
  return { ...people, changeAll };
}

const remindersTo = (person) =>
  mailsTo(server, person).filter(({ text }) => text.includes('母子手帳'));
const countsFor = (...people) => people.map((person) => remindersTo(person).length);

function runAt(instant) {
  server.clock.set(instant);
  return mailReminders(server.context);
}

test('each parent gets one mail in their language, from 09:00 on the family’s day before', async () => {
  const child = { name: '<b>Hana</b>\r\nBcc: x@hibinoki.test' };
  const { owner, member } = await familyWithAppointment({ child, timeZone: 'Pacific/Honolulu' });
  await member.patch('/me', { locale: 'ja' });
  await runAt('2025-06-08T23:50:00-10:00');
  await runAt('2025-06-09T08:45:00-10:00');
  assert.deepEqual(countsFor(owner, member), [0, 0]);

  for (const time of ['09T09:00', '09T09:15', '09T23:45', '10T09:00']) {
    await runAt(`2025-06-${time}:00-10:00`);
    assert.deepEqual(countsFor(owner, member), [1, 1]);
  }
  const [english] = remindersTo(owner);
  assert.match(english.text, /^<b>Hana<\/b> Bcc.* Tue,? 10 Jun 10:30[^]*Rotavirus, dose 1/);
  assert.deepEqual([english.html, english.bcc], [false, undefined]);
  assert.match(remindersTo(member)[0].text, /6月10日\(火\) 10:30[^]*5種混合 1回目/);
});

test('mail goes only to confirmed addresses, and to others than parents only if they ask', async () => {
  const people = await familyWithAppointment();
  const join = async (relation, { isConfirmed = true } = {}) => {
    const person = await newPerson(server.url);
    await joinFamily(person, { ...people, relation });
    if (isConfirmed) await confirmAddress(server, person);
    return person;
  };
  const [silent, asking] = [await join('grandfather'), await join('grandmother')];
  const unconfirmed = await join('father', { isConfirmed: false });
  await asking.patch('/me', { reminderMail: true });
  await people.member.patch('/me', { reminderMail: false });
  await runAt(EVE);
  assert.deepEqual(countsFor(people.owner, asking), [1, 1]);
  assert.deepEqual(countsFor(people.member, silent, unconfirmed), [0, 0, 0]);
});

test('a postponed appointment is mailed again; a finished one or an expected child’s, never', async () => {
  const [postponed, finished, expecting] = await Promise.all([
    familyWithAppointment(),
    familyWithAppointment(),
    familyWithAppointment({
      child: { status: 'expected', birthDate: null, dueDate: '2025-08-01' },
    }),
  ]);
  await finished.changeAll({ doneOn: '2025-06-08' });
  await runAt(EVE);
  await postponed.changeAll({ plannedOn: '2025-06-17' });
  await runAt('2025-06-16T09:00:00+09:00');
  assert.deepEqual(countsFor(postponed.owner, finished.owner, expecting.owner), [2, 0, 0]);
});

test('a mail that is not taken holds up no other, and goes on the next turn', async (t) => {
  const { owner, member } = await familyWithAppointment();
  const { send } = server.context.mailer;
  const refusing = t.mock.method(server.context.mailer, 'send', (mail) =>
    mail.to === owner.user.email ? Promise.reject(new Error(mail.to)) : send(mail),
  );
  await runAt(EVE);
  assert.deepEqual(countsFor(owner, member), [0, 1]);
  refusing.mock.restore();
  await runAt(EVE);
  assert.deepEqual(countsFor(owner, member), [1, 1]);
  assert.ok(!server.logLines.join().includes(owner.user.email));
});

test('two servers that work the queue at once send each mail once', async (t) => {
  const { owner, member } = await familyWithAppointment();
  server.clock.set(EVE);
  for (const { close } of [await startServer(server.context), await startServer(server.context)])
    t.after(close);
  await server.db.all("SELECT graphile_worker.add_job('mailReminders') FROM generate_series(1, 4)");
  await until(async () => !(await server.db.one('SELECT id FROM graphile_worker.jobs')));
  assert.deepEqual(countsFor(owner, member), [1, 1]);
});
