import { newFamily, recordsOf } from '../support/people.js';
import { expect, test } from './fixtures.js';

async function openTile(phone, feature) {
  await phone.openTab(phone.t('tabs.Health'));
  await phone.tap(new RegExp(`^${phone.t(`${feature}.title`)}`));
}

test('a tooth cannot be replaced before it came in, and those still in place are counted', async ({
  server,
  openPhone,
}) => {
  const { owner, child } = await newFamily(server.url, { child: { birthDate: '2023-08-01' } });
  const phone = await openPhone(owner, { viewport: { width: 320, height: 568 } });
  const stored = () => recordsOf(owner, child, 'tooth');
  await openTile(phone, 'teeth');
  await expect(phone.button(/: Not in yet$/)).toHaveCount(20);
  expect((await phone.button(/^Lower left A/).boundingBox()).width).toBeCloseTo(44, 0);

  await phone.tap('Lower left A: Not in yet');
  await phone.pick('Came in on', '2024-03-01');
  await phone.tap('Save');
  await expect(phone.item('teeth-count')).toHaveText(/^1baby tooth/);

  await phone.tap('Lower left A: In, not yet replaced');
  await phone.pick('Replaced on', '2024-02-01');
  await phone.tap('Save');
  await expect(phone.page.getByRole('alert')).toContainText('cannot be replaced before it came in');
  await expect
    .poll(stored)
    .toMatchObject([{ position: 15, eruptedOn: '2024-03-01', replacedOn: null }]);

  await phone.pick('Replaced on', '2025-02-01');
  await phone.tap('Save');
  await expect(phone.item('teeth-count')).toHaveText(/^0baby teeth/);
  await phone.tap('Lower left A: Replaced');
  await phone.tap('Delete these dates');
  await phone.answer('Delete');
  await expect(phone.button(/: Not in yet$/)).toHaveCount(20);
  await expect.poll(stored).toMatchObject([{ eruptedOn: null, replacedOn: null }]);
});

test('reaching a stage brings one notification, which does not repeat the next day', async ({
  server,
  openPhone,
}) => {
  const time = '2025-05-01T08:00:00+09:00';
  server.clock.set(time);
  const { owner, child } = await newFamily(server.url);
  server.clock.set('2025-05-03T12:00:00+09:00');
  const phone = await openPhone(owner, { time });
  const shade = phone.page.getByRole('complementary', { name: 'Notification shade' });
  const shown = shade.locator('button', { hasText: 'Hana’s handbook' });
  const scheduled = (hasText) => shade.locator('p', { hasText });
  await phone.tap(/^Get reminders/);
  phone.page.once('dialog', (question) => question.accept());
  await phone.tap('Allow');
  await expect(scheduled('2 months:')).toHaveCount(1);
  await expect(shown).toHaveCount(0);

  await phone.page.clock.fastForward('01:00:00');
  await expect(shown).toHaveText(/2 months/);
  for (let day = 0; day < 2; day += 1) {
    await phone.page.clock.fastForward('24:00:00');
    await phone.restart();
    await expect(phone.button(/^Handbook: 2 months.*3 things to record/)).toBeVisible();
    await expect
      .poll(() => recordsOf(owner, child, 'handbookRecord'))
      .toMatchObject([{ itemId: 'm2', notifiedAt: '2025-05-01T00:00:00.000Z' }]);
    await expect(scheduled('2 months:')).toHaveCount(0);
    await expect(shown).toHaveCount(1);
  }

  await shade.locator('summary').click();
  await shown.click();
  await phone.tap('Feeds well');
  await expect(phone.button(/^Seen on.*3 May 2025/)).toBeVisible();
  await expect(phone.text(/Recorded by/)).toHaveCount(0);
  await phone.tap('Save');
  await phone.openTab('Home');
  await expect(phone.button(/^Handbook: 2 months.*2 things to record/)).toBeVisible();
});

test('a check-up that both parents enter, one with no signal, is one point on the chart', async ({
  server,
  openPhone,
}) => {
  const { owner, member, child } = await newFamily(server.url, { child: { sex: 'f' } });
  const time = '2025-04-03T12:00:00+09:00';
  const [mother, father] = await Promise.all([
    openPhone(owner, { time, language: 'ja' }),
    openPhone(member, { time }),
  ]);
  const stored = () => recordsOf(owner, child, 'handbookRecord');
  await father.tap(/^Handbook: 1 month/);
  await father.goOffline();
  await father.tap('1-month check-up');
  await father.type(/^Height/, '53,5');
  await father.type(/^Note/, 'Slept through it');
  await father.tap('Save');

  await mother.tap(/^母子手帳 1か月頃/);
  await mother.tap('1か月健診');
  await mother.type(/^体重/, '４，０６０');
  await mother.type(/^メモ/, '湿疹は保湿で様子見');
  await mother.tap('保存');
  await expect.poll(stored).toHaveLength(1);
  await father.goOnline();

  await openTile(father, 'growth');
  await expect(father.item('measurement')).toHaveText([/4\.06\skg · 53\.5\scm.*1-month check-up/s]);
  await expect(father.item('growth-band')).toBeVisible();

  await openTile(mother, 'growth');
  await mother.tap(/^4060g・53\.5cm/);
  await expect(mother.text('メモ：湿疹は保湿で様子見')).toBeVisible();
  await mother.tap('この内容に戻す');
  await mother.tap('保存');
  await expect
    .poll(stored)
    .toMatchObject([{ weightKg: 4.06, heightCm: 53.5, note: '湿疹は保湿で様子見' }]);
});
