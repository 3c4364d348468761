import { familyDetails, logCare, newFamily, recordsOf } from '../support/people.js';
import { expect, test } from './fixtures.js';

test('two parents get through a night, one of them with no signal for part of it', async ({
  server,
  openPhone,
}) => {
  const { owner, member, child } = await newFamily(server.url);
  await logCare(member, child, {
    startAt: '2025-06-09T19:00:00+09:00',
    feedKind: 'formula',
    amountMl: 120,
  });
  const time = '2025-06-09T21:00:00+09:00';
  const [mother, father] = await Promise.all([
    openPhone(owner, { time }),
    openPhone(member, { time }),
  ]);
  const itIs = async (wallTime) => {
    for (const { page } of [mother, father]) {
      const now = await page.evaluate(() => Date.now());
      await page.clock.fastForward(Date.parse(`2025-06-10T${wallTime}:00+09:00`) - now);
    }
  };

  const barBefore = await mother.button(/^Bath/).boundingBox();
  await mother.tap(/^Sleep/);
  await mother.tap('−15m · 15 minutes earlier');
  await expect(mother.text('Asleep from 20:45')).toBeVisible();
  expect(await mother.button(/^Bath/).boundingBox()).toEqual(barBefore);
  await expect(father.button(/^Awake/)).toBeVisible();

  await father.goOffline();
  await itIs('01:00');
  await expect(father.button('Feed, 6h ago, 120 ml')).toBeVisible();
  await father.tap(/^Awake/);
  await father.tap(/^Feed/);
  await father.tap('120 ml');
  await father.tap(/^Diaper/);
  await father.choose('Both');
  await father.tap(/^Bath/);
  await expect(father.text('Bath saved at 1:00')).toBeVisible();
  await father.tap('Undo');
  await expect(father.button('Bath, None yet')).toBeVisible();

  await itIs('01:05');
  await mother.tap(/^Awake/);
  await mother.tap(/^Feed/);
  await mother.role('switch', 'Left').click();
  await expect(mother.role('switch', /^Left/)).toBeChecked();
  await itIs('01:12');
  await mother.restart();
  await mother.role('switch', 'Right').click();
  await expect(mother.role('switch', /^Left [67]:/)).not.toBeChecked();
  await itIs('01:17');
  await mother.role('switch', /^Right/).click();
  await expect(mother.button(/^Feed.*Last: Right/)).toBeVisible();

  await itIs('01:30');
  await mother.tap(/^Sleep/);
  await itIs('01:40');
  await father.tap(/^Sleep/);
  await itIs('06:00');
  await father.tap(/^Awake/);
  await father.goOnline();

  for (const phone of [mother, father]) {
    await expect(phone.item('total-feeds')).toHaveText(/^2Feeds120 ml\s1[123]m nursing/);
    await expect(phone.item('total-diapers')).toHaveText(/^1Diapers1 wet\s1 dirty/);
    await expect(phone.item('total-sleep')).toHaveText(/^5h3[01]mSleep$/);
    await expect(phone.button(/^Sleep/)).toBeVisible();
  }

  await mother.openTab('Log');
  await mother.item('care-event').filter({ hasText: 'Check' }).click();
  await mother.pick('Woke up, time', '01:00');
  await mother.tap('Save');
  await expect(mother.text('The end cannot be before the start.')).toBeVisible();
  await mother.pick('Woke up, time', '05:50');
  await mother.tap('Save');
  await mother.item('care-event').filter({ hasText: 'Formula' }).click();
  await expect(mother.text('Only Ken, who recorded this, can edit it.')).toBeVisible();
  await mother.tap('Back');
  await expect(mother.text('Check')).toBeHidden();

  await mother.choose('Week');
  await expect(mother.role('img', /^Milk, ml: 240 ml in all/)).toBeAttached();
  await mother.tap(/^Mon 9 Jun\. Feeds: 1\. Diapers: 0\. Sleep: 3h 15m/);
  await expect(mother.item('care-event')).toHaveCount(2);
  await mother.tap('Back to today');
  await expect(mother.role('heading', 'Today')).toBeVisible();
});

test('a feed tapped for the wrong twin is moved, and a missed one is added afterwards', async ({
  server,
  openPhone,
}) => {
  const { owner, family, child } = await newFamily(server.url);
  const twin = await owner.create('/children', {
    ...familyDetails().child,
    name: 'Sora',
    familyId: family.id,
  });
  const phone = await openPhone(owner, { time: '2025-06-10T12:00:00+09:00' });
  await expect(phone.text('Logging for Hana')).toBeVisible();
  await phone.tap(/^Feed/);
  await phone.button('Move to Sora').evaluate((move) => [1, 2].forEach(() => move.click()));
  await expect(phone.item('total-feeds')).toHaveText(/^0/);

  await phone.openTab('Log');
  await phone.tap('Add something from earlier');
  await phone.choose('Temperature');
  await phone.pick('When, time', '07:30');
  await phone.type('Temperature', '３７。５');
  await phone.tap('Save');
  await expect
    .poll(() => recordsOf(owner, child, 'careEvent'))
    .toMatchObject([{ startAt: '2025-06-09T22:30:00.000Z', tempC: 37.5 }]);
  expect(await recordsOf(owner, twin, 'careEvent')).toMatchObject([{ type: 'feed' }]);
});
