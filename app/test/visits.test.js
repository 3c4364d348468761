import { plusDays, toInstant } from '@hibinoki/domain';
import { fireEvent, screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { Linking } from 'react-native';
import { dialer } from '../src/device/dialer.js';
import { layOut, press, renderApp, settle, type } from './support/renderApp.js';

jest.mock('expo-clipboard');

const TALL = { width: 320, height: 4000 };

async function openFromHealth(name, options) {
  await renderApp(options);
  await press(/Health/, 'tab');
  await press(name);
}

async function seedVisits({ create, family, child, today }) {
  const clinic = await create('/clinics', {
    familyId: family.id,
    name: 'Aoba',
    phone: '03-0000-1234',
  });
  const visit = (daysAgo, fields) =>
    create('/visits', { childId: child.id, date: plusDays(today, -daysAgo), ...fields });
  await visit(85, { symptomCodes: ['rash'] });
  await visit(2, {
    symptomCodes: ['fever'],
    clinicId: clinic.id,
    diagnosis: 'A cold',
    prescription: 'Syrup',
  });
}

test('a visit takes three taps from the list, and cannot be saved with no symptom', async () => {
  await openFromHealth(/^Visits/);
  expect(screen.getByText('No visits yet')).toBeOnTheScreen();
  await press('Record a visit');
  await press('Cough', 'checkbox');
  await press('Save');
  expect(screen.getByTestId('visit')).toHaveTextContent(/Cough/);

  await press('Record a visit');
  await press('New clinic', 'radio');
  type('Name of the clinic', 'Aob');
  await press('Save');
  expect(screen.getByRole('alert')).toHaveTextContent(/^Choose a symptom/);
  expect(screen.queryByRole('radio', { name: 'Aob' })).toBeNull();
  await press('Rash', 'checkbox');
  expect(screen.queryByRole('alert')).toBeNull();
});

test('the list gives the age, and is searched in either language and filtered', async () => {
  await openFromHealth('2 visits', { seed: seedVisits });
  expect(screen.getAllByTestId('visit')[1]).toHaveTextContent(/Rash5 days old/);
  type('Search visits', '発熱 aoba');
  await settle();
  expect(screen.getByTestId('visit')).toHaveTextContent(/Fever/);
  await press('Symptoms: All');
  await press('Rash', 'radio');
  await press('Show all visits');
  await press('Clinic: All');
  await press('Aoba', 'radio');
  expect(screen.getByTestId('visit')).toHaveTextContent(/A cold/);
});

test('a follow-up starts filled in, and a visit is edited and deleted', async () => {
  await openFromHealth(/^Visits/, { seed: seedVisits });
  await press(/A cold/);
  await press('Record a follow-up');
  expect(screen.getByRole('checkbox', { name: 'Fever' })).toBeChecked();
  expect(screen.getByRole('radio', { name: 'Aoba' })).toBeChecked();
  expect(screen.queryByDisplayValue('Syrup')).toBeNull();
  await press('Save');
  expect(screen.getByText(/^The follow-up is saved/)).toBeOnTheScreen();

  await press('Edit the visit');
  type('Diagnosis', 'Influenza');
  await press('Save');
  expect(screen.getByText('Influenza')).toBeOnTheScreen();
  expect(screen.getByText(/Edited by Aya/)).toBeOnTheScreen();
  await press('Delete this visit');
  await press('Delete');
  expect(screen.getAllByTestId('visit')).toHaveLength(2);
  expect(screen.getAllByTestId('visit')[0]).toHaveTextContent(/FeverA cold.*Aoba/);
});

test('Home offers the doctor’s page after a fever, and its facts are edited from there', async () => {
  await renderApp({
    async seed({ create, child }) {
      const now = { childId: child.id, startAt: toInstant(Date.now()) };
      await create('/care-events', { ...now, type: 'temp', tempC: 37.5 });
      await create('/care-events', { ...now, type: 'medicine', medicineName: 'Syrup' });
    },
  });
  await press(/^Latest: 37.5°C/);
  layOut(screen.getByTestId('fever-chart'), TALL);
  expect(screen.getByRole('img', { name: /Readings: 1. Medicines given: 1/ })).toBeOnTheScreen();

  await press('Weight');
  type('Weight', '５．８kg');
  await press('Save');
  await press('Conditions');
  type('Conditions', 'Eczema');
  await press('Save');
  await press('日本語', 'radio');
  await press('7日間', 'radio');
  for (const [name, value] of [
    ['体重', /5800g/],
    ['アレルギー', /記録なし/],
    ['持病・既往歴', /Eczema/],
  ]) {
    expect(screen.getByRole('button', { name })).toHaveTextContent(value);
  }

  layOut(screen.getByTestId('doctor-cards'), TALL);
  fireEvent(screen.getByTestId('doctor-cards'), 'contentSizeChange', 320, 4000);
  await screen.findByText('119 救急車');
  expect(screen.getAllByTestId('day')).toHaveLength(7);
  await press('お薬を記録');
  expect(screen.getByText(/^Last given: Syrup, .*by Aya/)).toBeOnTheScreen();
  await press('Syrup', 'radio');
  await press('Save');
  expect(screen.getAllByTestId('medicine')).toHaveLength(2);
});

test('the phone’s dialer gets the number, and its refusal brings Copy', async () => {
  await openFromHealth('1 clinic', { seed: seedVisits, device: { dialer } });
  await press('Aoba');
  Linking.openURL
    .mockResolvedValueOnce(true)
    .mockRejectedValueOnce(new Error('Unable to open URL'));
  await press(/^03-0000-1234/);
  expect(Linking.openURL).toHaveBeenLastCalledWith('tel:0300001234');
  expect(screen.queryByText('Copy')).toBeNull();
  await press(/^03-0000-1234/);
  await press('Copy');
  expect(setStringAsync).toHaveBeenCalledWith('03-0000-1234');

  await press('Add the hours');
  type('Hours', 'Mornings');
  await press('Save');
  expect(screen.getByText('Mornings')).toBeOnTheScreen();
  await press(/^Hana’s cards/);
  expect(screen.getByText(/^Do not photograph a My Number card/)).toBeOnTheScreen();
});

test('an edit that crossed another names the clinic that it replaced', async () => {
  const { backend, owner, seeded } = await renderApp({
    async seed({ create, family, child, today }) {
      const { id: clinicId } = await create('/clinics', { familyId: family.id, name: 'Aoba' });
      return {
        clinicId,
        visit: await create('/visits', { childId: child.id, date: today, symptoms: 'A cough' }),
      };
    },
  });
  const { id, version: baseVersion } = seeded.visit;
  for (const clinicId of [seeded.clinicId, null]) {
    const body = { clinicId, baseVersion };
    await backend.handle({ method: 'patch', url: `/visits/${id}`, token: owner.token, body });
  }
  await settle(3000);
  await press(/Health/, 'tab');
  await press(/^Visits/);
  await press(/A cough/);
  expect(await screen.findByText('Clinic: Aoba')).toBeOnTheScreen();
});
