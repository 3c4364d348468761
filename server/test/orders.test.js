import assert from 'node:assert/strict';
import { createHmac, randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { assertRefused } from '../../test/support/assertRefused.js';
import {
  bookOf,
  photoEntry,
  printableEntries,
  printedPages,
  sizedJpeg,
} from '../../test/support/books.js';
import { joinFamily, newFamily, pull, recordsOf, writeEntry } from '../../test/support/people.js';
import { startTestServer } from '../../test/support/startTestServer.js';
import { removeUnusedPhotos } from '../src/photos/removeUnusedPhotos.js';

const server = await startTestServer();
after(server.close);

const { partner } = server;
const people = await newFamily(server.url);
const { owner, member, family, child } = people;
const entries = await printableEntries(people);

const statusAt = async (address) => (await fetch(address, { method: 'HEAD' })).status;
const listed = async ({ id }) =>
  (await recordsOf(owner, child, 'order')).find((order) => order.id === id);

async function placed(book = bookOf(entries), person = member) {
  return { book, ...(await person.post('/orders', book)), theirs: partner.orders.get(book.id) };
}

test('the partner gets the 16 photos in page order, and nothing else of the family', async () => {
  const { book, order, theirs } = await placed(bookOf(entries.toReversed()));
  assert.deepEqual([order.status, order.partnerOrderId], ['submitted', theirs.partnerOrderId]);
  assert.deepEqual(await printedPages(theirs), [...entries.keys()].reverse());

  const { partnerOrderId, token, status, ...received } = theirs;
  assert.deepEqual(Object.keys(received), ['reference', 'pages', 'callbackUrl']);
  for (const ours of [family.id, child.id, member.user.id, ...book.photoKeys]) {
    assert.ok(!JSON.stringify(received).includes(ours));
  }

  const [first] = theirs.pages;
  const otherOrder = first.replace(book.id, (await placed()).book.id);
  const otherPages = ['0', '17', '-1', 'length'].map((page) => first.replace(/1$/, page));
  for (const address of [otherOrder, ...otherPages]) assert.equal(await statusAt(address), 404);
});

test('only the person who ordered gets the checkout, and only until it is paid', async () => {
  const { book, checkoutUrl, theirs } = await placed();
  await assertRefused(owner.call('post', '/orders', book), 403, 'forbidden');
  assert.equal((await member.post('/orders', book)).checkoutUrl, checkoutUrl);

  assert.equal(await statusAt(theirs.pages[0]), 200);
  const seen = JSON.stringify([await pull(owner, child), server.logLines]);
  assert.ok(seen.includes(theirs.partnerOrderId));
  for (const secret of [theirs.token, theirs.pages[0].split('/').at(-2), partner.secret]) {
    assert.ok(!seen.includes(secret));
  }

  await assertRefused(member.call('delete', `/orders/${book.id}`), 403, 'forbidden');
  await partner.report(theirs, 'paid');
  assert.equal((await member.post('/orders', book)).checkoutUrl, null);
});

test('a book needs 16 different photos from this family’s diary, each large enough', async () => {
  const neighbours = await newFamily(server.url);
  await joinFamily(member, { ...neighbours, relation: 'father' });
  const keysOf = async (...details) => (await photoEntry(...details)).photoKeys;
  const deleted = await photoEntry(people, [1200, 1200]);
  await owner.delete(`/entries/${deleted.id}`);
  // An entry can name a key that later arrives as a health photo.
  const card = randomUUID();
  await writeEntry(owner, child, { photoKeys: [card] });
  await owner.addPhoto(family, await sizedJpeg(1200, 1200), { key: card, purpose: 'health' });

  const fifteen = bookOf(entries.slice(1));
  const REFUSED = [
    [[], 'tooFew'],
    [entries[1].photoKeys, 'tooFew'],
    [[randomUUID(), randomUUID()], 'tooMany'],
    [['seven'], 'invalid'],
    [await keysOf(people, [4000, 1199]), 'tooSmall'],
    [await keysOf(people, [1199, 4000]), 'tooSmall'],
    [await keysOf(neighbours, [1200, 1200]), 'wrongPhoto'],
    [deleted.photoKeys, 'wrongPhoto'],
    [[card], 'wrongPhoto'],
    [[randomUUID()], 'wrongPhoto'],
  ];
  for (const [added, code] of REFUSED) {
    const book = { ...fifteen, photoKeys: [...fifteen.photoKeys, ...added] };
    await assertRefused(member.call('post', '/orders', book), 400, 'invalid', { photoKeys: code });
  }
  assert.deepEqual([await listed(fifteen), partner.orders.has(fifteen.id)], [undefined, false]);
});

const REPORTS = [
  ['paid printing shipped', 'paid printing shipped'],
  ['paid paid printing paid', 'paid paid printing printing'],
  ['printing paid shipped printing', 'printing printing shipped shipped'],
  ['shipped cancelled', 'shipped shipped'],
  ['paid cancelled printing', 'paid cancelled cancelled'],
];
for (const [reports, expected] of REPORTS) {
  test(`the callbacks "${reports}" show as "${expected}"`, async () => {
    const { book, theirs } = await placed();
    const shown = [];
    for (const status of reports.split(' ')) {
      assert.equal(await partner.report(theirs, status), 200);
      shown.push((await listed(book)).status);
      const hasEnded = /shipped|cancelled/.test(shown.at(-1));
      assert.equal(await statusAt(theirs.pages[15]), hasEnded ? 404 : 200);
    }
    assert.equal(shown.join(' '), expected);
  });
}

test('a callback that is wrongly signed, or makes no sense, changes nothing', async () => {
  const { book, theirs } = await placed();
  const bodyOf = (status) => JSON.stringify({ reference: book.id, partnerOrderId: '1', status });
  const sign = (status, secret) =>
    createHmac('sha256', secret).update(bodyOf(status)).digest('hex');
  for (const signature of ['', sign('paid', 'another secret'), sign('cancelled', partner.secret)]) {
    const headers = { 'Content-Type': 'application/json', 'X-Signature': signature };
    const reply = await fetch(theirs.callbackUrl, {
      method: 'POST',
      headers,
      body: bodyOf('paid'),
    });
    assert.equal(reply.status, 403);
  }
  assert.equal((await fetch(theirs.callbackUrl, { method: 'POST' })).status, 403);
  assert.equal(await partner.report(theirs, 'submitted'), 400);
  assert.equal(await partner.report({ ...theirs, reference: randomUUID() }, 'paid'), 404);
  assert.equal((await listed(book)).status, 'submitted');
});

test('an order keeps a photo that leaves the diary, and ends with its family', async (t) => {
  t.after(server.clock.reset);
  const others = await newFamily(server.url);
  const written = await printableEntries(others);
  const { theirs } = await placed(bookOf(written), others.owner);
  await others.owner.delete(`/entries/${written[0].id}`);
  for (const days of [0, 91]) {
    server.clock.skipDays(days);
    await removeUnusedPhotos.run(server.context);
  }
  assert.equal(await statusAt(theirs.pages[0]), 200);

  await server.db.all('DELETE FROM families WHERE id = $1', [others.family.id]);
  assert.equal(await statusAt(theirs.pages[0]), 404);
  assert.equal(await partner.report(theirs, 'paid'), 404);
});
