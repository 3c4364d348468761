import { PASSWORD, newEmail, newFamily, recordsOf } from '../support/people.js';
import { expect, test } from './fixtures.js';

async function signUp(phone, name) {
  await phone.type(phone.t('welcome.displayName'), name);
  await phone.type(phone.t('welcome.email'), newEmail());
  await phone.type(phone.t('welcome.password'), PASSWORD);
  await phone.tap(phone.t('welcome.signUp'));
}

test('a new family starts empty, and its first feed reaches a grandmother who joins', async ({
  openPhone,
}) => {
  const mother = await openPhone();
  await mother.tap('Get started');
  await signUp(mother, 'Aya');
  await mother.type('Family name', 'The Satos');
  await mother.tap('Next');
  await mother.choose('Mother');
  await mother.tap('Next');
  await mother.type('Child’s name', 'Hana');
  await mother.pick('Date of birth', '2025-03-01');
  await mother.tap('Start recording');

  await expect(mother.text(/Nothing logged yet today/)).toBeVisible();
  await mother.openTab('Log');
  await expect(mother.text('Nothing logged')).toBeVisible();
  await mother.openTab('Home');
  await expect(mother.item('total-feeds')).toHaveText(/^0/);
  await mother.tap(/^Feed/);
  await expect(mother.item('total-feeds')).toHaveText(/^1/);

  await mother.tap(/^Invite your family/);
  const code = await mother.item('invite-code').textContent();
  await mother.tap('Back');

  const grandmother = await openPhone(null, { language: 'ja' });
  await grandmother.tap('招待コードで参加');
  await grandmother.type('招待コード', code.toLowerCase());
  await grandmother.tap('次へ');
  await signUp(grandmother, 'ばあば');
  await grandmother.choose('おばあちゃん');
  await grandmother.tap('家族に参加する');
  await expect(grandmother.item('total-feeds')).toHaveText(/^1回/);

  await mother.tap(/^Diaper/);
  await expect(grandmother.item('total-diapers')).toHaveText(/^1回/, { timeout: 5000 });
});

test('the language chosen on Welcome is kept', async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.choose('日本語');
  await phone.restart();
  await expect(phone.button('はじめる')).toBeVisible();
});

test('signing in explains a wrong password, and signing out warns of unsent writes', async ({
  server,
  openPhone,
}) => {
  const { member } = await newFamily(server.url);
  const phone = await openPhone();
  await phone.tap('Sign in');
  await phone.type('Email', ` ${member.user.email.toUpperCase()} `);
  await phone.type('Password', 'not the password');
  await phone.tap('Sign in');
  await expect(phone.text('The email or the password is not right.')).toBeVisible();
  await phone.type('Password', PASSWORD);
  await phone.tap('Sign in');
  await expect(phone.text('Hana')).toBeVisible();

  await phone.goOffline();
  await phone.tap(/^Bath/);
  await phone.openTab('More');
  await phone.tap('Sign out');
  await expect(phone.text(/1 change has not been sent/)).toBeVisible();
  await phone.answer('Sign out');
  await expect(phone.button('Get started')).toBeVisible();
});

test('a child’s birth date survives being saved again and again in Los Angeles', async ({
  server,
  openPhone,
}) => {
  const { owner, child } = await newFamily(server.url, { child: { birthDate: '2025-03-01' } });
  const phone = await openPhone(owner, { timezoneId: 'America/Los_Angeles' });
  await phone.openTab('More');
  for (const name of ['Hana 1', 'Hana 2', 'Hana 3']) {
    await phone.tap(/^Hana/);
    await phone.tap('Date of birth: Sat 1 Mar 2025');
    await phone.answer('Done');
    await phone.type('Child’s name', name);
    await phone.tap('Save');
  }
  await expect
    .poll(() => recordsOf(owner, child, 'child'))
    .toMatchObject([{ name: 'Hana 3', birthDate: '2025-03-01' }]);
});

test('a sibling added with no signal is saved once, and keeps a log of their own', async ({
  server,
  openPhone,
}) => {
  const { owner, child } = await newFamily(server.url);
  const phone = await openPhone(owner);
  await phone.tap(/Switch child/);
  await phone.goOffline();
  await phone.tap('Add a child');
  await phone.type('Child’s name', 'Sota');
  await phone.tap('Back');
  await phone.answer('Cancel');
  await phone.pick('Date of birth', '2023-11-01');
  await phone.button('Save').evaluate((save) => [1, 2, 3].forEach(() => save.click()));

  await expect(phone.button(/^Sota.*Switch child/)).toBeVisible();
  await phone.tap(/^Feed/);
  await expect(phone.item('total-feeds')).toHaveText(/^1/);
  await phone.tap(/Switch child/);
  await phone.choose(/^Hana/);
  await expect(phone.item('total-feeds')).toHaveText(/^0/);

  await phone.goOnline();
  await expect(phone.button(/not sent/)).toBeHidden();
  const [, sibling, ...others] = await recordsOf(owner, child, 'child');
  expect(others).toEqual([]);
  await expect.poll(() => recordsOf(owner, sibling, 'careEvent')).toHaveLength(1);
});
