// Written from docs/print-partner.md, with none of the server's signing code.
import { createHmac, randomUUID } from 'node:crypto';
import { listen } from '@hibinoki/server/src/http/listen.js';
import express from 'express';
import { partnerPages } from './partnerPages.js';

const PRICE = { amount: 2980, currency: 'JPY' };

/** A print partner that charges and prints nothing. It keeps its `orders` in memory, by reference. */
export async function startPrintPartner({ host, port }) {
  const secret = randomUUID();
  const orders = new Map();
  const app = express();
  const http = await listen(app, { host, port });
  const url = `http://${host}:${http.port}`;

  /** Sends the signed callback, and gives the status of the reply. */
  async function report(order, status) {
    const { reference, partnerOrderId, callbackUrl } = order;
    const body = JSON.stringify({ reference, partnerOrderId, status });
    const signature = createHmac('sha256', secret).update(body).digest('hex');
    const headers = { 'Content-Type': 'application/json', 'X-Signature': signature };
    const reply = await fetch(callbackUrl, { method: 'POST', headers, body });
    if (reply.ok) order.status = status;
    return reply.status;
  }

  const fromHibinoki = ({ headers }, response, next) =>
    headers.authorization === `Bearer ${secret}` ? next() : response.sendStatus(401);

  app.get('/price', fromHibinoki, (_request, response) => response.json(PRICE));

  app.post('/orders', fromHibinoki, express.json(), ({ body }, response) => {
    if (!orders.has(body.reference)) {
      const ours = { partnerOrderId: `PB-${1001 + orders.size}`, token: randomUUID() };
      orders.set(body.reference, { ...body, ...ours, status: 'submitted' });
    }
    const { partnerOrderId, token } = orders.get(body.reference);
    response.json({ partnerOrderId, checkoutUrl: `${url}/checkout/${token}` });
  });

  app.use(partnerPages({ orders, price: PRICE, report }));
  return { url, secret, orders, report, close: http.close };
}
