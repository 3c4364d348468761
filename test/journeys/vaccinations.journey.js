import { dosesOf, postDose } from '../support/doses.js';
import { lastCodeFor } from '../support/mailCodes.js';
import { joinFamily, newFamily } from '../support/people.js';
import { expect, test } from './fixtures.js';

const inTokyo = (wallTime) => ({ time: `${wallTime.replace(' ', 'T')}:00+09:00` });

async function openVaccinations(phone) {
  await phone.openTab(phone.t('tabs.Health'));
  await phone.tap(new RegExp(`^${phone.t('vaccines.title')}`));
}

async function allowNotifications(phone) {
  phone.page.once('dialog', (question) => question.accept());
  await phone.tap(phone.t('reminders.allow'));
}

function shadeOf({ page }) {
  const shade = page.getByRole('complementary', { name: 'Notification shade' });
  const shown = shade.locator('button', { hasText: /vaccinations|予防接種/ });
  return {
    shown,
    banner: shade.locator('output'),
    scheduled: (hasText) => shade.locator('p', { hasText }),
    tap: () =>
      shade
        .locator('summary')
        .click()
        .then(() => shown.click()),
  };
}

for (const clock of ['08:00', '15:00']) {
  test(`a dose planned at ${clock} for three days on notifies that day, and moves to Done`, async ({
    server,
    openPhone,
  }) => {
    const { owner } = await newFamily(server.url);
    const phone = await openPhone(owner, inTokyo(`2025-05-07 ${clock}`));
    const shade = shadeOf(phone);
    await openVaccinations(phone);
    await allowNotifications(phone);
    await phone.tap('Pneumococcal, dose 1');
    await phone.answer('Plan a date');
    await phone.pick('Planned date', '2025-05-10');
    await phone.tap('Save');
    await expect(phone.item('appointment')).toContainText('In 3 days');

    if (clock < '09:00') {
      await expect(phone.text('Next reminder Wed 7 May at 9:00')).toBeVisible();
      await expect(shade.shown).toHaveCount(0);
      await phone.page.clock.fastForward('01:00:00');
    }
    await expect(shade.shown).toHaveText(/Hana.*Sat 10 May/s);
    await phone.restart();
    await expect(phone.button(/^Vaccinations, Sat 10 May/)).toBeVisible();
    await shade.tap();
    await expect(phone.text('What to bring')).toBeVisible();
    await expect(phone.text('Next reminder Fri 9 May at 9:00')).toBeVisible();
    await expect(shade.shown).toHaveCount(1);

    await phone.tap('Mark done');
    await phone.tap('Save');
    await phone.tap('See all vaccinations');
    await expect(phone.item('appointment')).toHaveCount(0);
    await phone.choose('Done (1)');
    await expect(phone.item('done-day')).toHaveText(/7 May 2025.*Pneumococcal, dose 1.*Sat 10 May/);
    await expect(shade.scheduled('10 May')).toHaveCount(0);
  });
}

test('the two-month visit is planned in four taps, postponed by the partner, and partly given', async ({
  server,
  openPhone,
}) => {
  const { owner, member, child } = await newFamily(server.url);
  const start = inTokyo('2025-05-01 12:00');
  const [mother, father] = await Promise.all([
    openPhone(owner, start),
    openPhone(member, { ...start, language: 'ja' }),
  ]);
  await openVaccinations(mother);
  await mother.tap('Plan: 5-in-1, dose 1 and 3 more');
  // Two taps: one opens the picker, and one accepts its date.
  await mother.pick('Planned date', '2025-05-02');
  await mother.tap('Save');

  await father.tap(/^この端末でお知らせを受け取る/);
  await allowNotifications(father);
  await expect(shadeOf(father).shown).toHaveText(/5月2日\(金\).*母子手帳/);
  await father.tap('戻る');
  await father.tap(/^予防接種 5月2日.*ほか3件/);
  await father.tap('日にちを変更');
  await father.pick('予定日', '2025-06-14');
  await expect(father.page.getByRole('alert')).toContainText('14週6日（6月13日(金)）');
  await father.pick('予定日', '2025-05-09');
  await father.pick('時刻', '10:30');
  await father.tap('保存');
  await expect(father.item('appointment')).toContainText('5月9日(金) 10:30');
  await expect(mother.item('appointment')).toHaveText([/Fri 9 May 10:30/]);

  await mother.page.clock.fastForward(9 * 24 * 60 * 60 * 1000);
  await expect(mother.item('appointment')).toContainText('Overdue');
  await mother.tap('Mark done');
  await mother.role('checkbox', 'Hepatitis B, dose 1').click();
  await mother.type('Pneumococcal, dose 1', 'ＨＢ１２３');
  await mother.tap('Save');
  await expect(mother.text('Please choose which one it was.')).toBeVisible();
  await expect(mother.text(/comes in two kinds/)).toBeInViewport();
  await mother.choose(/^RotaTeq/);
  await expect(mother.page.getByRole('alert')).toHaveCount(0);
  await mother.tap('Save');

  await expect(mother.role('radio', 'Done (3)')).toBeVisible();
  await expect(mother.text('Rotavirus, dose 3')).toBeVisible();
  await expect(father.item('appointment').getByText(/回目/)).toHaveText(['B型肝炎 1回目']);
  await expect
    .poll(() => dosesOf(owner, child))
    .toMatchObject({
      'dptIpvHib 1': { doneOn: '2025-05-09' },
      'pcv 1': { doneOn: '2025-05-09', lot: 'HB123' },
      'rota5 1': { doneOn: '2025-05-09', plannedOn: '2025-05-09' },
      'rota1 1': { doneOn: null, plannedOn: null },
      'hepB 1': { doneOn: null, plannedOn: '2025-05-09' },
    });
});

test('a family that joins at 14 months copies the paper book with no signal', async ({
  server,
  openPhone,
}) => {
  const { owner, child } = await newFamily(server.url);
  const phone = await openPhone(owner, inTokyo('2026-05-01 12:00'));
  await phone.tap(/^Add past vaccinations/);
  await expect(phone.item('closed-doses')).toContainText(
    /ask your doctor.*Hepatitis B, dose 1.*BCG/,
  );
  await expect(phone.text('Overdue')).toHaveCount(0);

  await phone.goOffline();
  await phone.tap(/^Copy from the handbook/);
  for (const [at, date] of ['2025-05-02', '2025-06-03'].entries()) {
    await phone.pick('Done date', date);
    for (const name of ['Pneumococcal', 'Hepatitis B'])
      await phone.role('checkbox', `${name}, dose ${at + 1}`).click();
    await phone.tap('Save this day');
    await expect(phone.text(new RegExp(`^Saved.*dose ${at + 1} and 1 more`))).toBeVisible();
  }
  await phone.tap('Back');
  await phone.tap('About BCG');
  await expect(phone.text('No specialist has reviewed this text.')).toBeInViewport();
  await phone.tap('Close');
  await expect(phone.item('closed-doses')).not.toContainText('Hepatitis B, dose 2');

  await phone.goOnline();
  await expect
    .poll(async () => Object.keys(await dosesOf(owner, child)))
    .toEqual(['pcv 1', 'hepB 1', 'pcv 2', 'hepB 2']);
});

test('a grandmother who denies notifications confirms her address, then allows them in Settings', async ({
  server,
  openPhone,
}) => {
  const { member } = await newFamily(server.url);
  const other = await newFamily(server.url, { child: { name: 'Ren' } });
  await joinFamily(member, { ...other, relation: 'grandmother' });
  await postDose(other.owner, other.child, { plannedOn: '2025-05-10' });
  const phone = await openPhone(member, inTokyo('2025-05-09 12:00'));
  await openVaccinations(phone);
  phone.page.once('dialog', (question) => question.dismiss());
  await phone.tap('Allow');
  await expect(phone.text(/^Notifications are off/)).toBeVisible();

  await phone.tap('Get emails');
  await phone.tap('Send the code');
  await expect(phone.text(/^Sent\./)).toBeVisible();
  await phone.type('Code', lastCodeFor(server, member));
  await phone.tap('Confirm');
  await expect(phone.button('Open Settings')).toBeVisible();
  expect((await member.get('/me')).user).toMatchObject({
    emailConfirmed: true,
    reminderMail: true,
  });

  phone.page.once('dialog', (question) => question.accept());
  await phone.tap('Open Settings');
  await expect(shadeOf(phone).banner).toContainText('Ren');
  await shadeOf(phone).tap();
  await expect(phone.text(/^Ren · 2 months/)).toBeVisible();
  await expect(phone.item('appointment')).toContainText('Tomorrow');
});
