import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { assertRefused } from '../../test/support/assertRefused.js';
import {
  linkIn,
  newEmail,
  newFamily,
  pull,
  shareEntry,
  writeEntry,
} from '../../test/support/people.js';
import { startTestServer } from '../../test/support/startTestServer.js';

const server = await startTestServer();
after(server.close);

const { mails } = server.inbox;

async function setUp() {
  const people = await newFamily(server.url);
  const entry = await writeEntry(people.owner, people.child, { text: 'Private words' });
  const share = (body, key) =>
    people.member.call(
      'post',
      `/entries/${entry.id}/share`,
      body,
      key && { 'Idempotency-Key': key },
    );
  mails.length = 0;
  return { ...people, entry, share };
}

test('each address gets one mail of its own, however often the request arrives', async () => {
  const { share } = await setUp();
  const recipients = [
    ' Jiji@Hibinoki.test',
    'ｊｉｊｉ＠ｈｉｂｉｎｏｋｉ．ｔｅｓｔ',
    'oba@hibinoki.test',
  ];
  const key = randomUUID();
  await Promise.all([1, 2, 3].map(() => share({ recipients }, key)));
  assert.equal((await share({ recipients }, key)).body.share.status, 'sent');

  assert.deepEqual(mails.map(({ to }) => to.text).sort(), [
    'jiji@hibinoki.test',
    'oba@hibinoki.test',
  ]);
  assert.equal(mails[0].subject, 'Ken has sent you a page from Hana’s diary');
  assert.doesNotMatch(mails[0].text, /Private words|@/);
});

test('the mail and the page follow the language of the sharer’s phone', async () => {
  const { share } = await setUp();
  await share({ recipients: [newEmail()], locale: 'ja' });
  assert.equal(mails[0].subject, 'Kenから、Hanaの日記が届きました');
  assert.match(await (await fetch(linkIn(mails[0]))).text(), /2025年6月10日\(火\)/);
});

test('the token is long and stored hashed, and no other member learns it or an address', async () => {
  const { owner, member, child, entry } = await setUp();
  const { share, path } = await shareEntry(member, entry, server.inbox);
  const token = path.split('/').at(-1);
  assert.ok(Buffer.from(token, 'base64url').length >= 16);
  await owner.get(path);

  const stored = await server.db.all("SELECT *, encode(token_hash, 'escape') FROM share_links");
  const { changes } = await pull(owner, child);
  assert.equal(changes.find(({ type }) => type === 'share').record.authorId, member.user.id);
  assert.ok(!JSON.stringify([stored, share, changes, server.logLines]).includes(token));
  assert.ok(!JSON.stringify([changes, server.logLines]).includes(share.recipients[0]));
});

test('addresses that are missing, too many or malformed send nothing', async () => {
  const { share } = await setUp();
  const REFUSED = [
    [undefined, 'required'],
    [[], 'required'],
    [Array.from({ length: 6 }, newEmail), 'tooMany'],
    [[newEmail(), 'jiji@hibinoki'], 'badEmail'],
    [['a@hibinoki.test, b@hibinoki.test'], 'badEmail'],
    [['a@hibinoki.test\r\nBcc: b@hibinoki.test'], 'badEmail'],
  ];
  for (const [recipients, code] of REFUSED) {
    await assertRefused(share({ recipients }), 400, 'invalid', { recipients: code });
  }
  assert.deepEqual(mails, []);
});

test('a mail that is not taken shows as failed, and a link that nobody got opens nothing', async (t) => {
  const { share } = await setUp();
  const [good, bad] = [newEmail(), newEmail()];
  const { mock } = t.mock.method(server.context.mailer, 'send', async ({ to }) => {
    if (to === bad) throw new Error(`550 no mailbox ${to}`);
  });
  async function outcomeOf(recipients) {
    const { status, sentCount, failedCount, failedRecipients } = (await share({ recipients })).body
      .share;
    const page = await fetch(linkIn(mock.calls.at(-1).arguments[0]));
    return [status, sentCount, failedCount, failedRecipients, page.status];
  }
  assert.deepEqual(await outcomeOf([good, bad]), ['sent', 1, 1, [bad], 200]);
  assert.deepEqual(await outcomeOf([bad]), ['failed', 0, 1, [bad], 404]);
  assert.ok(!server.logLines.join().includes(bad));
});

test('one person sends 50 mails a day, and neither a refusal nor a repeat counts', async (t) => {
  const { owner, entry, share } = await setUp();
  const { mock } = t.mock.method(server.context.mailer, 'send', async () => {});
  const shareWith = (length, key) => share({ recipients: Array.from({ length }, newEmail) }, key);
  for (let round = 0; round < 12; round += 1) await shareWith(4);

  await assertRefused(shareWith(3), 429, 'tooManyShares');
  const key = randomUUID();
  assert.deepEqual(
    [(await shareWith(2, key)).status, (await shareWith(2, key)).status],
    [200, 200],
  );
  assert.ok((await shareWith(1)).headers.get('Retry-After') > 0);
  assert.equal(mock.callCount(), 50);
  await owner.post(`/entries/${entry.id}/share`, { recipients: [newEmail()] });
});
