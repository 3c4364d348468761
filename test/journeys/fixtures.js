import { test as base, expect } from '@playwright/test';
import { accessibilityFaults } from '../support/accessibilityFaults.js';
import { browserPhone } from '../support/browserPhone.js';
import { serveApp } from '../support/serveApp.js';
import { startTestServer } from '../support/startTestServer.js';

export { expect };

const running = (start) => [
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  async ({}, provide) => {
    const service = await start();
    await provide(service);
    await service.close();
  },
  { scope: 'worker' },
];

/** Gives a journey the real `server`, and `openPhone(person?, options?)`. */
export const test = base.extend({
  server: running(startTestServer),
  app: running(serveApp),

  async openPhone({ browser, server, app }, provide, testInfo) {
    const phones = [];
    await provide(async (person, options) => {
      const phone = await browserPhone(browser, {
        appUrl: app.url,
        apiUrl: server.url,
        person,
        ...options,
      });
      phones.push(phone);
      return phone;
    });

    server.clock.reset();
    for (const [at, phone] of phones.entries()) {
      if (testInfo.errors.length > 0)
        await phone.page.screenshot({ path: testInfo.outputPath(`phone-${at}.png`) });
      // A journey can end while something is fading; the tour checks contrast on settled screens.
      else
        phone.errors.push(
          ...(await accessibilityFaults(phone.page, { without: ['color-contrast'] })),
        );
      await phone.close();
    }
    expect(phones.flatMap(({ errors }) => errors)).toEqual([]);
  },
});
