import { bookOf, photoEntry, printableEntries, printedPages } from '../support/books.js';
import { newFamily } from '../support/people.js';
import { expect, test } from './fixtures.js';

async function openPhotobook(phone) {
  await phone.openTab('More');
  await phone.tap(/^Photobook/);
  return phone;
}

const tiles = (phone) => phone.role('checkbox', /^Photo from/);

/** The newest photos, by taps that all land before the screen has redrawn. */
async function pickNewest(phone, count) {
  await tiles(phone)
    .nth(count - 1)
    .waitFor();
  await tiles(phone).evaluateAll(
    (all, end) => all.slice(0, end).forEach((tile) => tile.click()),
    count,
  );
}

async function openCheckout(phone) {
  const opening = phone.page.waitForEvent('popup');
  await expect(phone.button('Go to checkout')).toBeEnabled();
  await phone.tapThrice('Go to checkout');
  return opening;
}

test('checkout needs 16 photos that are large enough and still in the diary, and a connection', async ({
  server,
  openPhone,
}) => {
  const people = await newFamily(server.url);
  const entries = await printableEntries(people, 17);
  await photoEntry(people, [1600, 1199], { date: '2025-05-01' });
  const phone = await openPhotobook(await openPhone(people.member));

  await phone.tap('Choose photos');
  await pickNewest(phone, 15);
  await phone.role('checkbox', /Too small/).click();
  await expect(phone.text(/needs 1200 pixels or more/)).toBeVisible();
  await phone.tap('Preview');
  await expect(phone.button('Go to checkout')).toBeDisabled();
  await expect(phone.text('16 photos are required. Choose 1 more.')).toBeVisible();

  await phone.goOffline();
  await phone.restart();
  await openPhotobook(phone);
  await phone.tap('Continue (15 of 16 photos)');
  await tiles(phone).nth(15).click();
  await tiles(phone).nth(16).click();
  await expect(phone.text(/All 16 pages are filled/)).toBeVisible();
  await phone.tap('Preview');
  await expect(phone.text('Needs a connection')).toBeVisible();
  await expect(phone.button('Go to checkout')).toBeDisabled();
  await phone.goOnline();
  await expect(phone.text('¥2,980, including tax and shipping')).toBeVisible();
  await expect(phone.button('Go to checkout')).toBeEnabled();

  await people.owner.delete(`/entries/${entries[3].id}`);
  await expect(phone.text('16 photos are required. Choose 1 more.')).toBeVisible();
});

test('scrolling the picker reaches the diary’s oldest photo', async ({ server, openPhone }) => {
  const people = await newFamily(server.url);
  await Promise.all(Array.from({ length: 45 }, () => photoEntry(people, [60, 40])));
  await photoEntry(people, [1200, 1200], { date: '2025-03-01' });
  const phone = await openPhotobook(await openPhone(people.owner));

  await phone.tap('Choose photos');
  await expect(async () => {
    await tiles(phone).last().scrollIntoViewIfNeeded();
    expect(await tiles(phone).last().getAttribute('aria-label')).toBe('Photo from Sat 1 Mar 2025');
  }).toPass();
});

test('a book goes from picking to "shipped", once, while the family follows it', async ({
  server,
  openPhone,
}) => {
  const people = await newFamily(server.url);
  await printableEntries(people);
  server.partner.orders.clear();
  const [mother, father] = await Promise.all(
    [people.owner, people.member].map((person) => openPhone(person).then(openPhotobook)),
  );

  await mother.tap('Choose photos');
  await pickNewest(mother, 16);
  await mother.tap('Preview');
  await mother.tap(/^Page 1 /);
  await mother.tap(/^Page 3 /);

  const loseReply = (route) => route.fetch().then(() => route.abort());
  await mother.page.route('**/orders', loseReply, { times: 1 });
  await mother.tap('Go to checkout');
  await expect(mother.text(/Check your signal/)).toBeVisible();
  await (await openCheckout(mother)).close();
  await expect(mother.text('Order number: PB-1001')).toBeVisible();
  const printed = await Promise.all([...server.partner.orders.values()].map(printedPages));
  expect(printed).toEqual([[2, 1, 0, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12, 13, 14, 15]]);

  await father.tap(/^Awaiting payment/);
  await expect(father.text('Only Aya can pay for this order.')).toBeVisible();
  await expect(father.button('Go to checkout')).toBeHidden();

  const checkout = await openCheckout(mother);
  await checkout.getByRole('button', { name: 'Pay' }).click();
  await expect(mother.item('order')).toContainText('Paid');
  await expect(mother.button('Go to checkout')).toBeHidden();
  await mother.tap('Back');
  await expect(mother.button('Choose photos')).toBeVisible();
  await checkout.getByRole('button', { name: 'Start printing' }).click();
  await expect(mother.item('order')).toContainText('Printing');
  await checkout.getByRole('button', { name: 'Ship' }).click();
  for (const phone of [mother, father]) await expect(phone.item('order')).toContainText('Shipped');
});

test('an order that the partner never confirmed is kept, to send again or delete', async ({
  server,
  openPhone,
}) => {
  const people = await newFamily(server.url);
  const entries = await printableEntries(people, 17);
  const { settings } = server.context;
  settings.PRINT_PARTNER_URL += '/closed';
  for (const chosen of [entries.slice(1), entries.slice(0, 16)]) {
    await people.owner.call('post', '/orders', bookOf(chosen));
  }

  const phone = await openPhotobook(await openPhone(people.owner));
  await expect(phone.text('The price could not be loaded.')).toBeVisible();
  await phone
    .button(/^Not placed yet/)
    .first()
    .click();
  await phone.tap('Go to checkout');
  await expect(phone.text(/The print shop is not answering/)).toBeVisible();

  settings.PRINT_PARTNER_URL = server.partner.url;
  await people.owner.delete(`/entries/${entries[0].id}`);
  await phone.tap('Go to checkout');
  await expect(phone.text(/no longer in the diary/)).toBeVisible();
  await phone.tap('Delete this order');
  await phone.answer('Delete');

  await expect(phone.button(/^Not placed yet/)).toHaveCount(1);
  await phone.tap(/^Not placed yet/);
  await openCheckout(phone);
  await expect(phone.item('order')).toContainText('Awaiting payment');
});
