import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, afterEach, test } from 'node:test';
import { memberPath } from '../../test/support/membership.js';
import {
  apiClient,
  familyDetails,
  newFamily,
  shareEntry,
  writeEntry,
} from '../../test/support/people.js';
import { plainJpeg } from '../../test/support/pictures.js';
import { startTestServer } from '../../test/support/startTestServer.js';

const server = await startTestServer();
after(server.close);
afterEach(() => server.clock.reset());

const jpeg = await plainJpeg();

async function visit(path, headers) {
  const reply = await apiClient(server.url).call('get', path, undefined, headers);
  return { ...reply, html: String(reply.body) };
}

async function setUp({ text = 'First steps', photoKeys = [], details } = {}) {
  const people = await newFamily(server.url, details);
  const { member, family, child } = people;
  const key = await member.addPhoto(family, jpeg);
  const entry = await writeEntry(member, child, { text, photoKeys: [key, ...photoKeys] });
  return { ...people, key, entry, ...(await shareEntry(member, entry, server.inbox)) };
}

test('the page and its photos are neither indexed, cached nor passed on as a referrer', async () => {
  const { path, key } = await setUp();
  for (const { status, headers } of [await visit(path), await visit(`${path}/media/${key}`)]) {
    assert.deepEqual(
      [status, headers.get('Cache-Control'), headers.get('Referrer-Policy')],
      [200, 'no-store', 'no-referrer'],
    );
    assert.match(headers.get('X-Robots-Tag'), /noindex/);
    assert.match(headers.get('Content-Security-Policy'), /^default-src 'none'(?!.*script)/);
  }
});

test('the page shows one entry as it is now, and all that people typed stays text', async () => {
  const { owner, child, entry, path } = await setUp({
    text: '<script>1</script>',
    details: { child: { name: '<i>"Hana"' } },
  });
  await owner.create('/comments', { entryId: entry.id, text: '<u>So big</u> & strong' });
  const other = await writeEntry(owner, child, { text: 'Another day' });
  await owner.create('/comments', { entryId: other.id, text: 'Another thread' });

  const { html } = await visit(path);
  assert.match(
    html,
    /&lt;i&gt;&quot;Hana[^]*&lt;script&gt;1[^]*Aya[^]*So big&lt;\/u&gt; &amp; strong/,
  );
  assert.doesNotMatch(html, /<script|<i>|<u>|Another|@hibinoki|Satos/);
});

test('a link opens no photo but its entry’s own diary photos', async () => {
  const [card, foreign] = [randomUUID(), randomUUID()];
  const { member, family, path } = await setUp({ photoKeys: [card, foreign] });
  await member.addPhoto(family, jpeg, { key: card, purpose: 'health' });
  await member.addPhoto((await member.post('/families', familyDetails())).family, jpeg, {
    key: foreign,
  });

  for (const key of [card, foreign, await member.addPhoto(family, jpeg), 'full.jpg']) {
    assert.equal((await visit(`${path}/media/${key}`)).status, 404);
    assert.ok(!(await visit(path)).html.includes(key));
  }
});

test('someone who has left is a former member on a page that another member shared', async () => {
  const { owner, member, family, entry } = await setUp();
  const { path } = await shareEntry(owner, entry, server.inbox);
  await member.delete(memberPath(family, member));
  assert.match((await visit(path)).html, /Written by Former member/);
});

const ENDINGS = {
  'is revoked': ({ owner, share }) => owner.delete(`/shares/${share.id}`),
  'is 30 days old': () => server.clock.skipDays(0.1),
  'has lost its sender': ({ owner, family, member }) => owner.delete(memberPath(family, member)),
  'has lost its entry': ({ owner, entry }) => owner.delete(`/entries/${entry.id}`),
  'has lost its child': ({ owner, child }) => owner.delete(`/children/${child.id}`),
};
for (const [ending, end] of Object.entries(ENDINGS)) {
  test(`a link that ${ending} looks like one that never was, and so do its photos`, async () => {
    const scene = await setUp();
    server.clock.skipDays(29.9);
    assert.equal((await visit(scene.path)).status, 200);
    await end(scene);

    const unknown = await visit('/s/unknown');
    assert.match(unknown.html, /no longer available/);
    for (const path of [scene.path, `${scene.path}/media/${scene.key}`]) {
      const { status, html } = await visit(path);
      assert.deepEqual([status, html], [404, unknown.html]);
    }
  });
}

test('an invite’s page opens the app, and is the same for a real code as for a guess', async () => {
  const { owner, family } = await newFamily(server.url);
  const { code, url } = await owner.get(`/families/${family.id}/invite`);
  assert.equal(url, `${server.url}/join/${code}`);

  const { html } = await visit(`/join/${code.toLowerCase()}`, { 'Accept-Language': 'en-GB' });
  assert.ok(html.includes(`href="hibinoki://join/${code}">Open in the app`));
  const guess = await visit('/join/AAAAABBBBB', { 'Accept-Language': 'de' });
  const halves = { AAAAA: code.slice(0, 5), BBBBB: code.slice(5) };
  assert.equal(
    guess.html.replace(/AAAAA|BBBBB/g, (half) => halves[half]),
    html,
  );
  assert.match((await visit(`/join/${code}`, { 'Accept-Language': 'ja-JP' })).html, /アプリで開く/);
  assert.equal((await visit('/join/%3Cb%3E')).status, 404);
});
