import { Eta } from 'eta';
import express from 'express';

const eta = new Eta({ views: import.meta.dirname });

const NEXT_STEPS = {
  submitted: { paid: 'Pay', cancelled: 'Cancel the order' },
  paid: { printing: 'Start printing', cancelled: 'Cancel the order' },
  printing: { shipped: 'Ship' },
};

/** The list of orders, and each one's checkout, whose buttons play the customer and the printer. */
export function partnerPages({ orders, price, report }) {
  const pages = express.Router();

  pages.param('token', (request, response, next, token) => {
    request.order = [...orders.values()].find((order) => order.token === token);
    if (request.order) return next();
    response.status(404).send('No such order. This stand-in forgets its orders when it restarts.');
  });

  pages.get('/', (_request, response) => {
    response.send(eta.render('orders', { orders: [...orders.values()].reverse() }));
  });

  pages.get('/checkout/:token', ({ order }, response) => {
    const steps = Object.entries(NEXT_STEPS[order.status] ?? {});
    response.send(eta.render('checkout', { order, price, steps }));
  });

  pages.post('/checkout/:token/:status', async ({ order, params }, response) => {
    await report(order, params.status);
    response.redirect(303, `/checkout/${order.token}`);
  });

  pages.get('/checkout/:token/pages/:at', async ({ order, params }, response) => {
    const address = order.pages[Number(params.at)];
    if (!address) return response.sendStatus(404);
    const photo = await fetch(address);
    const bytes = Buffer.from(await photo.arrayBuffer());
    response.status(photo.status).type('jpeg').send(bytes);
  });

  return pages;
}
