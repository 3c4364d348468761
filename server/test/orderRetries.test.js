import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { assertRefused } from '../../test/support/assertRefused.js';
import { bookOf, printableEntries, printedPages } from '../../test/support/books.js';
import { until } from '../../test/support/nodePhone.js';
import { apiClient, logCare, newFamily, recordsOf } from '../../test/support/people.js';
import { spawnServer } from '../../test/support/spawnServer.js';
import { startTestServer } from '../../test/support/startTestServer.js';
import { listen } from '../src/http/listen.js';

const server = await startTestServer();
after(server.close);

const { partner } = server;
const { settings, printPartner } = server.context;
const people = await newFamily(server.url);
const { owner, member, child } = people;
const entries = await printableEntries(people);

const order = (book) => member.call('post', '/orders', book);
const assertAway = (reply) => assertRefused(reply, 503, 'partnerAway');
const statusOf = async ({ id }) =>
  (await recordsOf(owner, child, 'order')).find((one) => one.id === id)?.status;

/** Runs `work` while `handler` answers in the partner's place. */
async function withPartnerAs(handler, work) {
  const standIn = await listen(handler, { host: '127.0.0.1', port: 0 });
  settings.PRINT_PARTNER_URL = `http://127.0.0.1:${standIn.port}`;
  try {
    await work();
  } finally {
    settings.PRINT_PARTNER_URL = partner.url;
    await standIn.close();
  }
}

const hangUp = (request) => request.socket.destroy();
const answering = (status, body, headers) => (_request, response) =>
  response.writeHead(status, headers).end(typeof body === 'string' ? body : JSON.stringify(body));

test('a request that arrives many times makes one order, here and at the partner', async (t) => {
  const book = bookOf(entries);
  const replies = await Promise.all([book, book, book].map(order));
  const { mock } = t.mock.method(printPartner, 'submit');
  const { body } = await order(book);

  assert.equal(body.order.status, 'submitted');
  for (const reply of replies) assert.deepEqual(reply.body, body);
  assert.deepEqual(await recordsOf(owner, child, 'order'), [body.order]);
  assert.deepEqual([partner.orders.size, mock.callCount()], [1, 0]);
  await assertRefused(order({ ...book, photoKeys: book.photoKeys.toReversed() }), 409, 'idTaken');
});

test('when the partner’s reply is lost, a retry finds the same order and photos', async (t) => {
  const book = bookOf(entries);
  const { submit } = printPartner;
  const loseReply = (sent) => submit(sent).then(() => withPartnerAs(hangUp, () => submit(sent)));
  t.mock.method(printPartner, 'submit', loseReply, { times: 1 });
  await assertAway(order(book));
  const theirs = partner.orders.get(book.id);

  assert.equal((await order(book)).body.order.partnerOrderId, theirs.partnerOrderId);
  assert.deepEqual(await printedPages(theirs), [...entries.keys()]);
});

const FAULTS = {
  'is down': hangUp,
  fails: answering(500, { partnerOrderId: '1', checkoutUrl: partner.url }),
  'refuses our secret': answering(401, ''),
  redirects: answering(307, '', { Location: `${partner.url}/orders` }),
  'answers with a web page': answering(200, '<h1>Back soon</h1>'),
  'answers null': answering(200, null),
  'mixes up its types': answering(200, { partnerOrderId: 1, amount: '2980', currency: 'yen' }),
  'gives an id that cannot be stored': answering(200, {
    partnerOrderId: '\0',
    checkoutUrl: partner.url,
  }),
  'gives a checkout that is no web page': answering(200, {
    partnerOrderId: '1',
    checkoutUrl: 'javascript:void(0)',
  }),
};
for (const [fault, handler] of Object.entries(FAULTS)) {
  test(`when the partner ${fault}, the order waits as a draft and can be sent again`, async () => {
    const book = bookOf(entries);
    await withPartnerAs(handler, async () => {
      await assertAway(member.call('get', '/photobook'));
      await assertAway(order(book));
    });
    assert.equal(await statusOf(book), 'draft');
    assert.equal((await order(book)).body.order.status, 'submitted');
  });
}

test('a partner that hangs is given up on, and holds up no other write', async (t) => {
  const book = bookOf(entries);
  const patience = new AbortController();
  t.mock.method(AbortSignal, 'timeout', () => patience.signal);
  const stall = t.mock.fn((_request, response) => response.write('{'));

  await withPartnerAs(stall, async () => {
    const ordering = order(book);
    await until(() => stall.mock.callCount() > 0);
    assert.equal((await logCare(owner, child)).childId, child.id);
    patience.abort();
    await assertAway(ordering);
  });
  assert.equal(await statusOf(book), 'draft');
});

test('a draft that is deleted stays deleted', async () => {
  const book = bookOf(entries);
  await withPartnerAs(hangUp, () => assertAway(order(book)));
  for (const person of [member, owner]) await person.delete(`/orders/${book.id}`);
  await assertRefused(order(book), 410, 'deleted');
  assert.deepEqual([await statusOf(book), partner.orders.has(book.id)], [undefined, false]);
});

test('with no partner there is no price and no ordering; with half of one, no start', async (t) => {
  const running = spawnServer(server);
  t.after(() => running.stop());
  const person = apiClient(await running.listening, member.token);
  assert.deepEqual(await person.get('/photobook'), { price: null });
  await assertRefused(person.call('post', '/orders', bookOf(entries)), 503, 'noPartner');

  const complaintAbout = async (given) => (await spawnServer(server, given).ended).stderr;
  const halves = [{ PRINT_PARTNER_URL: partner.url }, { PRINT_PARTNER_SECRET: partner.secret }];
  assert.deepEqual(await Promise.all(halves.map(complaintAbout)), [
    'PRINT_PARTNER_SECRET is not set.\n',
    'PRINT_PARTNER_URL is not set.\n',
  ]);
});
