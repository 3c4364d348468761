// `npm run screenshots` redraws the README's picture from the running app.
import { join } from 'node:path';
import { seedSampleFamily } from '@hibinoki/dev/sample/seedSampleFamily.js';
import { chromium } from '@playwright/test';
import sharp from 'sharp';
import { caughtUp } from '../bench/screenTiming.js';
import { browserPhone } from '../support/browserPhone.js';
import { launchOptions } from '../support/chromium.js';
import { serveApp } from '../support/serveApp.js';
import { startTestServer } from '../support/startTestServer.js';
import { TOUR, walk } from './tour.js';

const WANTED = [
  { look: { language: 'ja' }, stops: ['home', 'entry'], part: TOUR.everyDay },
  { look: { colorScheme: 'dark' }, stops: ['log-week'], part: TOUR.everyDay },
  { look: {}, stops: ['vaccinations'], part: TOUR.babysHealth },
  { look: { language: 'ja' }, stops: ['doctor'], part: TOUR.brothersHealth },
];

const [server, app, browser] = await Promise.all([
  startTestServer(),
  serveApp(),
  chromium.launch(launchOptions),
]);
const { mother, timeZone } = await seedSampleFamily(server.url);
const pictures = [];

for (const { look, stops, part } of WANTED) {
  const phone = await browserPhone(browser, {
    appUrl: app.url,
    apiUrl: server.url,
    person: mother,
    timezoneId: timeZone,
    ...look,
  });
  await caughtUp(phone);
  await walk(
    part,
    phone,
    async (name) => stops.includes(name) && pictures.push(await phone.page.screenshot()),
  );
}

await sharp(pictures, { join: { across: pictures.length, shim: 12, background: '#0000' } })
  .png({ palette: true })
  .toFile(join(import.meta.dirname, '../../docs/screens.png'));
await Promise.all([browser.close(), app.close()]);
await server.close();
