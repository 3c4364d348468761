import { fireEvent, screen } from '@testing-library/react-native';
import { openBrowserAsync } from 'expo-web-browser';
import { press, renderApp, settle } from './support/renderApp.js';

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn() }));

async function previewFullBook(price) {
  const app = await renderApp();
  app.backend.partner.price = price;
  await press(/^More/, 'tab');
  await press(/Photobook/);
  expect(screen.getByText('No orders yet')).toBeOnTheScreen();
  await press('Choose photos');
  expect(screen.getByText('No photos yet')).toBeOnTheScreen();

  for (const length of [8, 8]) {
    const photoKeys = await Promise.all(Array.from({ length }, app.addPhoto));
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
  expect(openBrowserAsync.mock.calls).toEqual([['https://print.hibinoki.test/PB-1']]);
  expect(await screen.findByText('Awaiting payment')).toBeOnTheScreen();
});

test('a server with no print partner says that ordering is not available', async () => {
  await previewFullBook(null);
  expect(screen.getByText('Ordering is not available')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /Go to checkout/ })).toBeDisabled();
});
