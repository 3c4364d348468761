import { randomUUID } from 'node:crypto';
import { savedChange } from '@hibinoki/domain';
import { fireEvent, screen } from '@testing-library/react-native';
import { openBrowserAsync } from 'expo-web-browser';
import { press, renderApp, settle } from './support/renderApp.js';

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn() }));

const CHECKOUT_URL = 'https://print.hibinoki.test/checkout';
const KEYS = Array.from({ length: 16 }, () => randomUUID());

/** Adds what the memory backend lacks: photos that have arrived, and a partner with this price. */
function withPrinting({ family, owner }, price) {
  const stamps = { familyId: family.id, createdAt: family.createdAt, version: 1 };
  const photo = { ...stamps, purpose: 'diary', width: 1600, height: 1200 };
  const photos = KEYS.map((id) => savedChange('media', { id, ...photo }));

  return async ({ url, body }, answer) => {
    if (url === '/photobook') return { status: 200, body: { price } };
    if (url === '/orders') {
      const order = { ...body, ...stamps, userId: owner.user.id, status: 'submitted' };
      const changes = [savedChange('order', order)];
      return { status: 200, body: { order, checkoutUrl: CHECKOUT_URL, changes } };
    }
    const reply = await answer();
    reply.body.changes?.push(...photos);
    return reply;
  };
}

async function previewFullBook(price) {
  const app = await renderApp();
  app.backend.misbehave(withPrinting(app, price));
  await press(/^More/, 'tab');
  await press(/Photobook/);
  expect(screen.getByText('No orders yet')).toBeOnTheScreen();
  await press('Choose photos');
  expect(screen.getByText('No photos yet')).toBeOnTheScreen();

  for (const photoKeys of [KEYS.slice(0, 8), KEYS.slice(8)]) {
    await app.create('/entries', { childId: app.child.id, date: app.today, photoKeys });
  }
  await settle(3000);
  for (const tile of await screen.findAllByRole('checkbox')) fireEvent.press(tile);
  await press('Preview');
}

test('a full book opens the partner’s checkout, and becomes an order', async () => {
  await previewFullBook({ amount: 24.5, currency: 'USD' });
  expect(screen.getByText('$24.50, including tax and shipping')).toBeOnTheScreen();
  await press(/^Page 2 /);
  await press('Take out');
  expect(screen.getByRole('button', { name: /Go to checkout/ })).toBeDisabled();

  await press('Page 16 · Choose photos');
  fireEvent.press(screen.getByRole('checkbox', { checked: false }));
  await press('Preview');
  await press(/Go to checkout/);
  expect(openBrowserAsync.mock.calls).toEqual([[CHECKOUT_URL]]);
  expect(await screen.findByText('Awaiting payment')).toBeOnTheScreen();
});

test('a server with no print partner says that ordering is not available', async () => {
  await previewFullBook(null);
  expect(screen.getByText('Ordering is not available')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /Go to checkout/ })).toBeDisabled();
});
