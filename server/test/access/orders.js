import { bookOf, printableEntries } from '../../../test/support/books.js';
import { lockFamily } from '../../src/records/ledger.js';
import { ANYONE, AUTHOR_OR_OWNER, MEMBERS, SIGNED_IN } from '../accessRows.js';

const newBook = async (scene) => bookOf((scene.printable ??= await printableEntries(scene)));

async function partnersOrder(scene) {
  const { order } = await scene.author.post('/orders', await newBook(scene));
  return scene.server.partner.orders.get(order.id);
}

async function draftOrder(scene) {
  const { server, author, family } = scene;
  const stamps = { userId: author.user.id, status: 'draft', createdAt: server.clock.now() };
  const draft = { ...(await newBook(scene)), ...stamps };
  return server.db.transaction(async (tx) =>
    (await lockFamily(tx, {}, family.id)).save('order', draft),
  );
}

export default {
  'GET /photobook': { statuses: SIGNED_IN, request: () => ['/photobook'] },
  'POST /orders': {
    statuses: MEMBERS,
    request: async (scene) => ['/orders', await newBook(scene)],
  },
  'DELETE /orders/:id': {
    statuses: AUTHOR_OR_OWNER,
    request: async (scene) => [`/orders/${(await draftOrder(scene)).id}`],
  },
  'POST /print/callback': {
    statuses: [403, 403, 403, 403, 403],
    request: async (scene) => [
      '/print/callback',
      { ...(await partnersOrder(scene)), status: 'paid' },
    ],
  },
  'GET /print/:id/:token/:page': {
    statuses: ANYONE,
    request: async (scene) => [new URL((await partnersOrder(scene)).pages[0]).pathname],
  },
};
