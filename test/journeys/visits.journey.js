import { dosesOf } from '../support/doses.js';
import { newFamily, recordsOf } from '../support/people.js';
import { coloursOf, plainJpeg } from '../support/pictures.js';
import { expect, test } from './fixtures.js';

const AT_NOON = { time: '2025-06-10T12:00:00+09:00' };

async function openFromHealth(phone, name) {
  await phone.openTab('Health');
  await phone.tap(new RegExp(`^${name}`));
}

async function photograph(phone, colour) {
  const [chooser] = await Promise.all([
    phone.page.waitForEvent('filechooser'),
    phone.button('Camera').first().click(),
  ]);
  await chooser.setFiles({
    name: 'photo',
    mimeType: 'image/jpeg',
    buffer: await plainJpeg(colour),
  });
}

async function logTemperature(phone, [date, time, reading]) {
  await phone.tap('Add a temperature');
  await phone.pick('When, date', date);
  await phone.pick('When, time', time);
  await phone.type('Temperature', reading);
  await phone.tap('Save');
}

const expectPhotoDrawn = (phone) =>
  expect(phone.item('photo').last().locator('img')).toHaveJSProperty('naturalWidth', 60);

test('one parent logs a fever, and the other shows it and records the visit with no signal', async ({
  server,
  openPhone,
}) => {
  const { owner, member, child } = await newFamily(server.url);
  const [mother, father] = await Promise.all([
    openPhone(owner, AT_NOON),
    openPhone(member, AT_NOON),
  ]);
  await openFromHealth(mother, 'Show the doctor');
  await expect(mother.item('reading-latest')).toContainText('Not recorded');
  for (const reading of [
    ['2025-06-08', '19:10', '３７．５'],
    ['2025-06-09', '21:00', '39.2'],
    ['2025-06-10', '07:05', '38,4'],
  ]) {
    await logTemperature(mother, reading);
  }
  await mother.tap('Add a medicine');
  await mother.type('Name of the medicine', 'Calonal');
  await mother.tap('Save');
  await mother.tap(/^Allergies/);
  await mother.type('Allergies', 'Egg');
  await mother.tap('Save');
  await mother.tap(/^Hana’s cards/);
  await photograph(mother, 'blue');
  await expectPhotoDrawn(mother);
  await mother.tap('Save');

  await father.page.waitForFunction(() =>
    Object.keys(localStorage).some((key) => key.includes('keptPhotos')),
  );
  await father.goOffline();
  await father.restart();
  await father.tap(/^Show the doctor/);
  await father.choose('日本語');
  await expect(father.item('reading-firstFever')).toContainText('37.5℃6月8日(日) 19:10');
  await expect(father.item('reading-highest')).toContainText('39.2℃きのう 21:00');
  await expect(father.item('reading-latest')).toContainText('38.4℃今日 7:05');
  await expect(father.item('medicine')).toContainText(/Calonal今日 12:0\d・Aya/);
  await expect(father.item('last-day')).toHaveText('直近 24時間記録なし');
  await expect(father.button(/^アレルギー/)).toContainText('Egg');
  await expect(father.role('tab', /^Health/)).toBeVisible();
  await father.tap('Hana・資格確認書');
  await expect(father.role('heading', 'Hana・資格確認書')).toBeVisible();
  await expectPhotoDrawn(father);
  await expect(father.button('Save or share')).toBeHidden();
  await father.tap('Back');

  await father.tap('受診を記録');
  await father.role('checkbox', 'Fever').click();
  await father.choose('New clinic');
  await father.type('Name of the clinic', 'Aoba Clinic');
  await father.tap('Follow-up date');
  await father.pick('Follow-up date', '2025-06-13');
  await photograph(father, 'red');
  await expect(father.text('1 of 10 photos')).toBeVisible();
  await father.restart();
  await openFromHealth(father, 'Visits');
  await father.tap('Continue your draft');
  await father.tapThrice('Save');
  await expect(father.button('3 not sent')).toBeVisible();

  await father.goOnline();
  await mother.openTab('Home');
  await mother.tap(/^Follow-up, Fri 13 Jun/);
  await expect(mother.item('clinic')).toContainText('Aoba Clinic');
  await expect(mother.text(/^Recorded by Ken/)).toBeVisible();
  await expect(mother.item('reading-highest')).toContainText('39.2°C');
  await expect(mother.button('Edit the visit')).toBeHidden();
  await expectPhotoDrawn(mother);
  const [clinics, visits] = await Promise.all(
    ['clinic', 'visit'].map((type) => recordsOf(owner, child, type)),
  );
  expect(clinics).toHaveLength(1);
  expect(visits).toMatchObject([
    { date: '2025-06-10', symptomCodes: ['fever'], clinicId: clinics[0].id },
  ]);
  expect(await coloursOf(owner, visits[0].photoKeys)).toEqual(['red']);
});

test('a clinic’s number opens the dialer, or is shown to copy on a device with none', async ({
  server,
  openPhone,
}) => {
  const { owner } = await newFamily(server.url);
  const phone = await openPhone(owner, { permissions: ['clipboard-read', 'clipboard-write'] });
  await openFromHealth(phone, 'Clinics');
  await phone.tap('Add your clinic');
  await phone.type('Name of the clinic', 'Aoba Clinic');
  await phone.type('Phone', '03(1234)5678');
  await phone.tap('Save');
  await expect(phone.text(/^Use only digits/)).toBeVisible();
  await phone.type('Phone', '０３ー１２３４−５６７８');
  await phone.tap('Save');
  await phone.item('clinic').click();

  const dialled = [];
  phone.page.on('dialog', (dialer) =>
    dialled.push(dialer.message()) === 1 ? dialer.accept() : dialer.dismiss(),
  );
  await phone.tap(/^03-1234-5678/);
  expect(dialled).toEqual([expect.stringContaining('tel:0312345678')]);
  await expect(phone.button('Copy')).toBeHidden();

  for (const number of ['03-1234-5678', '#8000', '119']) {
    await phone.tap(new RegExp(`^${number}`));
    await phone.answer('Copy');
    await expect.poll(() => phone.page.evaluate(() => navigator.clipboard.readText())).toBe(number);
  }
  expect(dialled.map((message) => message.match(/tel:\S+/)[0])).toEqual([
    'tel:0312345678',
    'tel:0312345678',
    'tel:119',
  ]);
});

test('an old draft keeps a partner’s edit to a clinic, and deleting it loses no offline work', async ({
  server,
  openPhone,
}) => {
  const { owner, member, family, child } = await newFamily(server.url);
  const clinic = await owner.create('/clinics', { familyId: family.id, name: 'Aoba Clinic' });
  const phone = await openPhone(member, AT_NOON);
  async function editClinic() {
    await openFromHealth(phone, 'Clinics');
    await phone.item('clinic').click();
    await phone.tap('Edit the clinic');
  }
  await editClinic();
  await phone.type('Hours', 'Mornings');
  await owner.patch(`/clinics/${clinic.id}`, { phone: '03-0000-1234' });
  await expect(phone.text(/Edited by Aya/)).toBeVisible();
  await phone.restart();
  await editClinic();
  await phone.tap('Save');
  await expect
    .poll(() => recordsOf(owner, child, 'clinic'))
    .toMatchObject([{ hoursText: 'Mornings', phone: '03-0000-1234' }]);

  await phone.goOffline();
  await phone.restart();
  await owner.delete(`/clinics/${clinic.id}`);
  await openFromHealth(phone, 'Vaccinations');
  await phone.tap(/^Pneumococcal, dose 1/);
  await phone.answer('Plan a date');
  await phone.choose('Aoba Clinic');
  await phone.tap('Save');
  await expect(phone.item('appointment')).toContainText('Aoba Clinic');
  await phone.tap('Back');
  await phone.tap(/^Visits/);
  await phone.tap('Record a visit');
  await phone.role('checkbox', 'Cough').click();
  await phone.choose('Aoba Clinic');
  await phone.tap('Save');
  await expect(phone.item('visit')).toContainText('Aoba Clinic');

  await phone.goOnline();
  await expect
    .poll(() => recordsOf(owner, child, 'visit'))
    .toMatchObject([{ symptomCodes: ['cough'], clinicId: null }]);
  expect(await dosesOf(owner, child)).toMatchObject({
    'pcv 1': { plannedOn: '2025-06-10', clinicId: null },
  });
  await expect(phone.item('visit')).not.toContainText('Aoba Clinic');
});
