import { accessibilityFaults } from '../support/accessibilityFaults.js';
import { linkIn, newEmail, newFamily, writeEntry } from '../support/people.js';
import { plainJpeg } from '../support/pictures.js';
import { expect, test } from './fixtures.js';

async function openEntry(phone) {
  await phone.openTab('Diary');
  await phone.item('entry').click();
  return phone;
}

const mailsTo = ({ inbox }, address) => inbox.mails.filter(({ to }) => to.text === address);

test('a mailed link opens a read-only page with no sign-in, until it is revoked', async ({
  server,
  openPhone,
  page,
}) => {
  const { owner, member, family, child } = await newFamily(server.url);
  const photoKeys = [await owner.addPhoto(family, await plainJpeg())];
  const { id: entryId } = await writeEntry(owner, child, { text: 'First steps', photoKeys });
  await member.create('/comments', { entryId, text: 'Three in a row!' });
  const [mother, father] = await Promise.all(
    [owner, member].map((person) => openPhone(person).then(openEntry)),
  );

  await father.goOffline();
  await expect(father.text('Needs a connection')).toBeVisible();
  await expect(father.button('Share by email')).toBeDisabled();
  await father.goOnline();
  await father.tap('Share by email');
  await father.tap('Send the link');
  await expect(father.text('Please fill this in.')).toBeVisible();
  const address = newEmail();
  await father.type('Email address 1', ` ${address.toUpperCase()}`);

  const loseReply = (route) => route.fetch().then(() => route.abort());
  await father.page.route('**/share', loseReply, { times: 1 });
  await father.tapThrice('Send the link');
  await expect(father.text(/Check your signal/)).toBeVisible();
  await father.tap('Send the link');
  await expect(father.text('Sent to 1 person.')).toBeVisible();
  expect(mailsTo(server, address)).toHaveLength(1);

  await page.goto(server.inbox.url);
  await page.getByRole('link', { name: linkIn(mailsTo(server, address)[0]) }).click();
  await expect(page.getByRole('main')).toContainText(
    /10 June 2025.*Aya.*First steps.*Ken.*Three in a row!/s,
  );
  await expect(page.getByAltText('Photo 1')).toHaveJSProperty('naturalWidth', 60);
  await expect(page.getByRole('article')).toHaveCSS('border-radius', '20px');
  await expect(page.locator('script, form, input, button')).toHaveCount(0);
  expect(await accessibilityFaults(page, { all: true })).toEqual([]);

  await expect(mother.text(/Ken shared this with 1 person/)).toBeVisible();
  await expect(mother.text(/people outside the family can read/)).toBeVisible();
  await mother.tap('Stop sharing');
  await mother.answer('Stop sharing');
  await expect(father.text(/people outside the family can read/)).toBeHidden();
  await page.reload();
  await expect(page.getByRole('heading', { name: 'no longer available' })).toBeVisible();
});

test('a mail that fails is shown under its address, and only that one is sent again', async ({
  server,
  openPhone,
}) => {
  const { owner, child } = await newFamily(server.url);
  await writeEntry(owner, child);
  const [first, mistyped, corrected] = [newEmail(), newEmail(), newEmail()];
  const { mailer } = server.context;
  const { send } = mailer;
  mailer.send = (mail) => (mail.to === mistyped ? Promise.reject(new Error('550')) : send(mail));

  const phone = await openEntry(await openPhone(owner));
  await phone.tap('Share by email');
  await phone.type('Email address 1', first);
  await phone.tap('Add an address');
  await phone.type('Email address 2', mistyped);
  await phone.tap('Send the link');
  await expect(phone.text(/The email to this address could not be sent/)).toBeVisible();
  await expect(phone.role('textbox', /Email address/)).toHaveValue(mistyped);

  await phone.type('Email address 1', corrected);
  await phone.tap('Send the link');
  await expect(phone.text(/1 other email could not be sent/)).toBeVisible();
  expect([first, corrected].map((address) => mailsTo(server, address).length)).toEqual([1, 1]);
});
