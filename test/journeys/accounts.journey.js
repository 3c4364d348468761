import { mailsTo } from '../support/mailCodes.js';
import { rolesSeenBy } from '../support/membership.js';
import { PASSWORD, newFamily, writeEntry } from '../support/people.js';
import { expect, test } from './fixtures.js';

async function deleteAccount(phone, password) {
  await phone.type('Password', password);
  await phone.tap('Delete account');
  await phone.answer('Delete');
}

/** The owner is about to delete her account, while the father has her entry on screen. */
async function aboutToDelete(server, openPhone) {
  const people = await newFamily(server.url);
  await writeEntry(people.owner, people.child);
  const [mother, father] = [await openPhone(people.owner), await openPhone(people.member)];
  await father.openTab('Diary');
  await expect(father.text('A good day')).toBeVisible();
  await mother.openTab('More');
  await mother.tap('Delete account');
  return { ...people, mother, father };
}

test('a forgotten password is reset with a code from the inbox, which signs out a lost phone', async ({
  server,
  openPhone,
  page,
}) => {
  const { member } = await newFamily(server.url);
  const [lost, phone] = [await openPhone(member), await openPhone()];
  await phone.tap('Sign in');
  await phone.type('Email', member.user.email.toUpperCase());
  await phone.tap('I forgot my password');
  await phone.tapThrice('Send the code');

  await expect.poll(() => mailsTo(server, member)).toHaveLength(1);
  await page.goto(server.inbox.url);
  const mail = page.getByRole('article').filter({ hasText: member.user.email });
  await phone.type('Code', await mail.getByText(/^\d{6}$/).textContent());
  await phone.type('New password', 'a newer password');
  await phone.tap('Save and sign in');
  await expect(phone.text('Hana')).toBeVisible();
  await expect(lost.text(/Please sign in again/)).toBeVisible();
});

test('an owner deletes her account and her diary, and hands the family on', async ({
  server,
  openPhone,
}) => {
  const { mother, father, member } = await aboutToDelete(server, openPhone);
  await mother.choose('Hand it to Ken');
  await mother.choose('Erase them too');
  await deleteAccount(mother, 'a guess');
  await expect(mother.text(/not your password/)).toBeVisible();
  await deleteAccount(mother, PASSWORD);
  await expect(mother.button('Get started')).toBeVisible();

  await expect(father.text('No entries yet')).toBeVisible();
  await father.openTab('More');
  await expect(father.button('Invite your family')).toBeVisible();
  expect(await rolesSeenBy(member)).toEqual([['Ken owner']]);
});

test('an owner deletes her account with the family, and the father can delete his', async ({
  server,
  openPhone,
}) => {
  const { mother, father, owner, member } = await aboutToDelete(server, openPhone);
  await mother.choose('Delete the family');
  await deleteAccount(mother, PASSWORD);
  await expect(father.text('Create your family')).toBeVisible();

  await father.tap('Delete account');
  await deleteAccount(father, PASSWORD);
  for (const phone of [mother, father]) await expect(phone.button('Get started')).toBeVisible();
  for (const person of [owner, member]) expect((await person.call('get', '/me')).status).toBe(401);
});
