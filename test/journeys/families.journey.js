import { dateIn, plusDays } from '@hibinoki/domain';
import { postDose } from '../support/doses.js';
import { rolesSeenBy } from '../support/membership.js';
import { newFamily, recordsOf, writeEntry } from '../support/people.js';
import { expect, test } from './fixtures.js';

const inDays = (days) => plusDays(dateIn(Date.now(), 'Asia/Tokyo'), days);

const scheduledOn =
  ({ page }) =>
  () =>
    page.evaluate(() => JSON.parse(sessionStorage.notifications).scheduled);

/** A family whose member has allowed notifications, and has reminders waiting on their phone. */
async function remindedFamily(server, openPhone) {
  const people = await newFamily(server.url, { child: { birthDate: inDays(-70) } });
  await postDose(people.owner, people.child, { plannedOn: inDays(10) });
  const [mother, father] = [await openPhone(people.owner), await openPhone(people.member)];
  await father.tap(/^Get reminders/);
  father.page.once('dialog', (question) => question.accept());
  await father.tap('Allow');
  await father.tap('Back');
  await expect.poll(scheduledOn(father)).not.toEqual([]);
  await mother.openTab('More');
  return { ...people, mother, father };
}

test('a pregnancy’s diary is still there after the birth, which reaches the father', async ({
  server,
  openPhone,
}) => {
  const child = { name: 'Bean', status: 'expected', birthDate: null, dueDate: '2025-06-01' };
  const { owner, member } = await newFamily(server.url, { child });
  const time = '2025-05-27T12:00+09:00';
  const [mother, father] = [await openPhone(owner, { time }), await openPhone(member, { time })];
  await expect(mother.item('pregnancy-weeks')).toHaveText(/^39w2d/);
  await expect(mother.button(/^Feed/)).toBeHidden();
  await mother.tap('Write an entry');
  await mother.page.getByRole('textbox').fill('Any day now');
  await mother.pick('Date', '2025-05-25');
  await mother.tap('Save');
  await expect(father.item('entry-row')).toContainText('Any day now');

  await mother.tap('Baby is here');
  await mother.type('Child’s name', 'Hana');
  await mother.tap('Record the birth');
  await father.tap(/^Feed/);
  await expect(mother.item('total-feeds')).toHaveText(/^1/);
  await mother.openTab('Diary');
  await expect(mother.text(/Hana 39w 0d pregnant/)).toBeVisible();
  await expect(mother.text('Any day now')).toBeVisible();
});

test('archiving quietens another member’s phone, and can be undone', async ({
  server,
  openPhone,
}) => {
  const { mother, father } = await remindedFamily(server, openPhone);
  await mother.tap(/^Hana/);
  await mother.tap('Archive');
  await mother.answer('Archive');
  await expect(father.text('All the records are kept')).toBeVisible();
  await expect(father.text(/month|vaccin/i)).toHaveCount(0);
  await expect.poll(scheduledOn(father)).toEqual([]);

  await mother.tap('Unarchive');
  await mother.answer('Unarchive');
  await expect(father.button(/^Feed/)).toBeVisible();
  await expect.poll(scheduledOn(father)).not.toEqual([]);
});

test('a member removed while reading loses the family, which keeps what they wrote', async ({
  server,
  openPhone,
}) => {
  const { mother, father, member, child } = await remindedFamily(server, openPhone);
  const pushTokens = () =>
    server.db.all('SELECT push_token FROM sign_ins WHERE user_id = $1', [member.user.id]);
  await expect.poll(pushTokens).toEqual([{ push_token: 'tab-phone' }]);
  await writeEntry(member, child);
  await father.openTab('Diary');
  await father.text('A good day').click();

  await mother.tap(/^Family settings/);
  await mother.tap(/^Ken/);
  await mother.answer('Remove');
  await mother.answer('Remove');
  await expect(father.text(/no longer in The Satos/)).toBeVisible();
  await expect(mother.item('member')).toHaveCount(1);
  await expect.poll(scheduledOn(father)).toEqual([]);

  await father.goOffline();
  await father.restart();
  await expect(father.button('Sign out')).toBeVisible();
  await expect(father.text(/Hana/)).toHaveCount(0);
  await mother.openTab('Diary');
  await expect(mother.text('Former member')).toBeVisible();
});

test('one phone joins a second family, keeps each apart, and reaches one with no child', async ({
  server,
  openPhone,
}) => {
  const satos = await newFamily(server.url);
  const itos = await newFamily(server.url, { name: 'The Itos', child: { name: 'Ren' } });
  const { code } = await itos.owner.get(`/families/${itos.family.id}/invite`);
  const phone = await openPhone(satos.owner);
  const switchTo = (family) => phone.role('radiogroup', family).getByRole('radio').click();

  await phone.openTab('More');
  await phone.tap('Join with invite code');
  await phone.type('Invite code', code);
  await phone.choose('Other family');
  await phone.tap('Join the family');
  await expect(phone.button(/^Ren.*Switch child/)).toBeVisible();
  await phone.tap(/^Feed/);
  await expect.poll(() => recordsOf(itos.owner, itos.child, 'careEvent')).toHaveLength(1);
  await phone.tap(/Switch child/);
  await switchTo('The Satos');
  await expect(phone.item('total-feeds')).toHaveText(/^0/);

  await phone.openTab('More');
  await phone.tap(/^Hana/);
  await phone.tap('Delete this child’s record');
  await phone.answer('Delete');
  await phone.tap('Switch family');
  await switchTo('The Itos');
  await phone.tap(/Switch child/);
  await switchTo('The Satos');

  await phone.openTab('More');
  await phone.tap(/^Family settings/);
  await phone.tap(/^Ken/);
  await phone.answer('Make owner');
  await phone.answer('Make owner');
  await phone.tap('Leave the family');
  await phone.answer('Leave the family');
  await expect(phone.item('total-feeds')).toHaveText(/^1/);
  expect(await rolesSeenBy(satos.member)).toEqual([['Ken owner']]);

  await phone.openTab('More');
  await phone.tap('Create a new family');
  await phone.type('Family name', 'The Moris');
  await phone.tap('Next');
  await phone.choose('Mother');
  await phone.tap('Next');
  await phone.type('Child’s name', 'Mei');
  await phone.pick('Date of birth', '2025-03-01');
  await phone.tap('Start recording');
  await expect(phone.button(/^Mei.*Switch child/)).toBeVisible();
});
