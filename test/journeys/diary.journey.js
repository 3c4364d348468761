import { PASSWORD, newEmail, newFamily, recordsOf, writeEntry } from '../support/people.js';
import { expect, test } from './fixtures.js';

test('a grandparent joins by the invite’s link and posts; the owner reads it and they talk', async ({
  server,
  app,
  openPhone,
}) => {
  const { owner, child } = await newFamily(server.url);
  const mother = await openPhone(owner);
  await mother.openTab('More');
  await mother.tap(/^Invite your family/);
  const sheet = mother.page
    .waitForEvent('dialog')
    .then((dialog) => (dialog.accept(), dialog.defaultValue()));
  await mother.tap('Send the invitation');
  const [, path] = (await sheet).match(
    `${server.url}(/join/\\w{10})\\s+Invite code: \\w{5} \\w{5}`,
  );
  await mother.openTab('Home');

  const grandma = await openPhone(null, { appUrl: `${app.url}/#${path}` });
  await expect(grandma.text(/You have an invitation/)).toBeVisible();
  await grandma.tap('Get started');
  await grandma.type('Your name', 'Grandma');
  await grandma.type('Email', newEmail());
  await grandma.type('Password', PASSWORD);
  await grandma.tap('Sign up');
  await grandma.choose('Grandmother');
  await grandma.tap('Join the family');
  await grandma.openTab('Diary');
  await grandma.tap('Write the first entry');
  await grandma.tap('Save');
  await expect(grandma.text('Write a line or add a photo.')).toBeVisible();
  await grandma.type('What happened', 'She laughed out loud');
  await grandma.tapThrice('Save');

  await expect(mother.button(/New entry by Grandma/)).toBeVisible();
  await mother.openTab('Diary 1 new');
  await expect(mother.item('entry')).toHaveText(/GrandmaNew.*She laughed out loud/);
  await mother.item('entry').click();
  await mother.goOffline();
  await mother.type('Write a comment', 'Thank you!');
  await mother.tapThrice('Send the comment');
  await expect(mother.item('comment')).toHaveText(/Waiting.*Thank you!/);
  await mother.goOnline();

  await expect(grandma.item('entry')).toHaveText(/New comment.*1 comment/);
  await grandma.item('entry').click();
  await expect(grandma.item('comment')).toHaveText(/Aya.*New.*Thank you!/);
  await expect(grandma.item('comment').getByRole('button')).toHaveCount(0);
  await grandma.type('Write a comment', 'Any tim');
  await grandma.tap('Send the comment');
  await grandma.tap('Edit your comment');
  await grandma.type('Comment', 'Any time');
  await grandma.tap('Save');
  await expect(mother.item('comment').last()).toHaveText(/edited.*Any time/);

  await expect(mother.button('Edit the entry')).toBeHidden();
  await mother.tap('Delete this comment');
  await mother.answer('Delete');
  await expect(grandma.item('comment')).toHaveCount(1);
  expect(await recordsOf(owner, child, 'entry')).toHaveLength(1);
  await mother.tap('Delete this entry');
  await mother.answer('Delete');
  for (const phone of [mother, grandma]) await expect(phone.text('No entries yet')).toBeVisible();
});

test('a Japanese conversion may pass the limit, outlasts polls, and its Enter sends nothing', async ({
  server,
  openPhone,
}) => {
  const { owner, member, child } = await newFamily(server.url);
  const entry = await writeEntry(owner, child);
  const phone = await openPhone(owner, { language: 'ja' });
  await phone.openTab('日記');
  await phone.item('entry').click();
  const opening = '𠮷😀'.repeat(498);
  await phone.type('コメントを書く', opening);

  const keyboard = await phone.page.context().newCDPSession(phone.page);
  await keyboard.send('Input.imeSetComposition', {
    text: 'よぼうせっしゅ',
    selectionStart: 7,
    selectionEnd: 7,
  });
  await expect(phone.text('1003 / 1000文字')).toBeVisible();
  for (const count of [1, 2]) {
    await member.create('/comments', { entryId: entry.id, text: 'いいね' });
    await expect(phone.item('comment')).toHaveCount(count);
  }
  await keyboard.send('Input.dispatchKeyEvent', {
    type: 'rawKeyDown',
    key: 'Enter',
    windowsVirtualKeyCode: 229,
  });
  await keyboard.send('Input.insertText', { text: '予防接種' });
  await expect(phone.role('textbox', 'コメントを書く')).toHaveValue(`${opening}予防接種`);
  await expect(phone.item('comment')).toHaveCount(2);

  await phone.page.keyboard.insertText('𠮷');
  await phone.tap('コメントを送る');
  await expect(phone.text('1000文字以内で入力してください。')).toBeVisible();
  await phone.role('textbox', 'コメントを書く').press('Backspace');
  await phone.tap('コメントを送る');
  await expect(phone.role('textbox', 'コメントを書く')).toHaveValue('');
  await phone.type('コメントを書く', 'つづき');
  await phone.tap('コメントを送る');
  await expect(phone.text('つづき')).toBeInViewport();
  await expect
    .poll(async () => (await recordsOf(owner, child, 'comment')).slice(2))
    .toMatchObject([{ text: `${opening}予防接種` }, { text: 'つづき' }]);
});

test('a draft crosses an edit from another phone, and the overwritten words come back', async ({
  server,
  openPhone,
}) => {
  const { owner, child } = await newFamily(server.url);
  const { id } = await writeEntry(owner, child);
  const phone = await openPhone(owner);
  async function openEditor(shown) {
    await phone.openTab('Diary');
    await phone.item('entry').filter({ hasText: shown }).click();
    await phone.tap('Edit the entry');
  }
  await openEditor('A good day');
  await phone.type('What happened', 'Words from the phone');
  await owner.patch(`/entries/${id}`, { text: 'Words from the tablet' });
  await phone.restart();
  await openEditor('Words from the tablet');
  await expect(phone.text('This is the draft that you left.')).toBeVisible();
  await phone.tap('Save');

  await expect(phone.text('Words from the phone')).toBeVisible();
  await expect(phone.text(/Edited by Aya/)).toBeVisible();
  await expect(phone.text('What happened: Words from the tablet')).toBeVisible();
  await phone.tap('Bring this back');
  await expect
    .poll(() => recordsOf(owner, child, 'entry'))
    .toMatchObject([{ text: 'Words from the tablet' }]);
  await expect(phone.text('What happened: Words from the phone')).toBeVisible();
});

test('past entries are found by child, by month, by a word, and a year on', async ({
  server,
  openPhone,
}) => {
  const { owner, family, child } = await newFamily(server.url, {
    child: { dueDate: '2025-03-08' },
  });
  const brother = await owner.create('/children', {
    familyId: family.id,
    name: 'Sota',
    status: 'born',
    birthDate: '2022-01-20',
  });
  await writeEntry(owner, brother, { date: '2021-12-24', text: 'Waiting for him' });
  await writeEntry(owner, child, { date: '2025-02-22', text: 'Nearly here' });
  const { id: entryId } = await writeEntry(owner, child, {
    date: '2025-06-10',
    text: 'A first smile',
  });
  await owner.create('/comments', { entryId, text: 'ニコニコだね' });
  for (let day = 10; day < 32; day += 1) await writeEntry(owner, child, { date: `2026-05-${day}` });

  const phone = await openPhone(owner, { time: '2026-06-10T09:00:00+09:00' });
  await phone.openTab('Diary');
  await expect(phone.text('One year ago today')).toBeVisible();
  await expect(phone.item('entry-row')).toHaveText(/Hana 3 months 9 days.*A first smile/);
  await expect(async () => {
    await phone
      .item('entry')
      .last()
      .evaluate((card) => card.scrollIntoView());
    expect(await phone.text('Waiting for him').count()).toBe(1);
  }).toPass({ intervals: [100] });

  await phone.tap(/Jump to a month/);
  await phone.choose('February 2025');
  await expect(phone.item('entry')).toHaveText([
    /Hana 38w 0d pregnantNearly here/,
    /2021 · SotaWaiting for him/,
  ]);
  await phone.choose('Sota');
  await expect(phone.item('entry')).toHaveText([/Waiting for him/]);

  await phone.tap('Search the diary');
  await phone.type('Words to find', 'にこにこ');
  await phone.item('entry-row').filter({ hasText: 'ニコニコだね' }).click();
  await expect(phone.text('A first smile')).toBeVisible();
});
