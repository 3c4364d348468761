import { seedSampleFamily } from '@hibinoki/dev/sample/seedSampleFamily.js';
import { accessibilityFaults } from '../support/accessibilityFaults.js';
import { doubleText } from '../support/doubleText.js';
import { TOUR, walk } from '../tour/tour.js';
import { expect, test } from './fixtures.js';

const LOOKS = {
  'in English': {},
  'in Japanese, dark, 320 wide with doubled text': {
    language: 'ja',
    colorScheme: 'dark',
    viewport: { width: 320, height: 640 },
  },
};

/** Words that run off the side of the screen, unless they are in something that scrolls sideways. */
const clippedWords = (page) =>
  page.evaluate(() => {
    const scrollsSideways = (node) =>
      node && (getComputedStyle(node).overflowX === 'auto' || scrollsSideways(node.parentElement));
    return [
      ...document.querySelectorAll('[dir=auto]:not([aria-hidden=true], [aria-hidden=true] *)'),
    ]
      .filter(
        (text) => text.getBoundingClientRect().right > innerWidth + 1 && !scrollsSideways(text),
      )
      .map((text) => `clipped: ${text.textContent}`);
  });

async function checkEveryScreen(phone, look) {
  const faultsNow = async () => [
    ...(await accessibilityFaults(phone.page)),
    ...(await clippedWords(phone.page)),
  ];
  // Asked again for a while, because a dialog that is still fading in has too little contrast.
  const check = (name) =>
    expect
      .configure({ soft: true })
      .poll(faultsNow, { message: `${name} ${look}`, timeout: 10_000 })
      .toEqual([]);
  for (const part of Object.values(TOUR)) await walk(part, phone, check);
}

test('the sample family’s screens are accessible and whole, in each look', async ({
  server,
  openPhone,
}) => {
  test.slow();
  const { mother } = await seedSampleFamily(server.url, 'Asia/Tokyo');
  await Promise.all(
    Object.entries(LOOKS).map(async ([look, options]) => {
      const phone = await openPhone(mother, options);
      if (options.viewport) await doubleText(phone.page);
      await checkEveryScreen(phone, look);
    }),
  );
});
