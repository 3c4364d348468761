import { createI18n } from '@hibinoki/app/src/locales/createI18n.js';

/** Runs in the page before the app, and only the first time: a reload must find what was left. */
function preparePhone({ apiUrl, credentials }) {
  if (sessionStorage.phoneId) return;
  Object.assign(sessionStorage, { phoneId: 'phone', apiUrl });
  if (credentials) localStorage['phone/secrets/credentials'] = JSON.stringify(credentials);
}

/** The exported app in a browser profile of its own, signed in if given a `person`. */
export async function browserPhone(
  browser,
  { appUrl, apiUrl, person, language = 'en', time, ...options },
) {
  const context = await browser.newContext({
    viewport: { width: 390, height: 844 },
    locale: language,
    timezoneId: 'Asia/Tokyo',
    ...options,
  });
  const page = await context.newPage();
  const errors = [];
  page.on('pageerror', (error) => errors.push(error.stack));
  page.on('console', (message) => {
    // The browser logs each failed request itself, and journeys cause many on purpose.
    if (message.type() === 'error' && !/Failed to load resource/.test(message.text()))
      errors.push(message.text());
  });

  const credentials = person && { token: person.token, user: person.user };
  await page.addInitScript(preparePhone, { apiUrl, credentials });
  if (time) await page.clock.install({ time });
  await page.goto(appUrl);

  const shown = (locator) => locator.filter({ visible: true });
  const role = (kind, name) => page.getByRole(kind, { name, exact: true });
  const phone = {
    page,
    errors,
    t: createI18n(language).t,
    role,
    button: (name) => role('button', name),
    text: (words) =>
      shown(page.getByText(words, { exact: true })).and(page.locator(':not([aria-hidden=true] *)')),
    item: (testId) =>
      shown(page.getByTestId(testId)).and(page.locator(':not([aria-hidden=true] *)')),
    tap: (name) => role('button', name).click(),
    /** Three taps that land before the screen has redrawn. */
    tapThrice: (name) =>
      role('button', name).evaluate((button) => [1, 2, 3].forEach(() => button.click())),
    choose: (name) => role('radio', name).click(),
    openTab: (name) => role('tab', new RegExp(`^${name}`)).click(),
    type: (label, text) => role('textbox', label).fill(text),
    answer: (name) => page.getByRole('dialog').getByRole('button', { name, exact: true }).click(),

    /** Picks a YYYY-MM-DD or an HH:mm for the field with this label. */
    async pick(label, value) {
      await page.getByRole('button', { name: label }).first().click();
      await page.getByRole('dialog').locator('input').fill(value);
      await phone.answer(phone.t('common.done'));
    },

    // Only the API goes away: like an installed app, this one can still be started.
    goOffline: () => context.route(`${apiUrl}/**`, (route) => route.abort('internetdisconnected')),
    goOnline: () => context.unroute(`${apiUrl}/**`),
    restart: () => page.reload(),
    close: () => context.close(),
  };
  return phone;
}
