import { Refusal, knownId, notFound, orderInput, parseInput } from '@hibinoki/domain';
import { requireSignIn } from '../accounts/signIns.js';
import { callerOf } from '../http/callerOf.js';
import { sendPhoto } from '../photos/photos.js';
import { advanceOrder, deleteOrder, photoOnPage } from './orders.js';
import { placeOrder } from './placeOrder.js';

export function orderRoutes(app, context) {
  const { db, now, photoFiles, printPartner } = context;
  const signedIn = requireSignIn(context);

  function withPartner(_request, _response, next) {
    if (!printPartner) throw new Refusal(503, 'noPartner');
    next();
  }

  app.get('/photobook', signedIn, async (_request, response) => {
    response.json({ price: printPartner && (await printPartner.price()) });
  });

  app.post('/orders', signedIn, withPartner, async (request, response) => {
    const book = parseInput(orderInput, request.body);
    response.json(await placeOrder(context, callerOf(request, now), book));
  });

  app.delete('/orders/:id', signedIn, async (request, response) => {
    const id = knownId(request.params.id);
    const change = await db.transaction((tx) => deleteOrder(tx, callerOf(request, now), id));
    response.json({ order: null, changes: [change] });
  });

  app.post('/print/callback', withPartner, async (request, response) => {
    const report = printPartner.readCallback(request);
    await db.transaction((tx) => advanceOrder(tx, now(), report));
    response.json({ ok: true });
  });

  app.get('/print/:id/:token/:page', withPartner, async ({ params }, response) => {
    const id = knownId(params.id);
    if (!printPartner.opensPages(id, params.token)) throw notFound();
    await sendPhoto(response, photoFiles, await photoOnPage(db, id, Number(params.page)));
  });
}
