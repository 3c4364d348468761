import { VACCINE_DATA, plusDays } from '@hibinoki/domain';
import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { memoryNotifications } from '../../test/support/memoryNotifications.js';
import { App } from '../App.js';
import { datePicker } from '../src/device/datePicker.js';
import { press, renderApp, settle } from './support/renderApp.js';

jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
}));

afterEach(() => jest.restoreAllMocks());

async function openVaccinations(options) {
  const app = await renderApp(options);
  await press(/Health/, 'tab');
  await press(/^Vaccinations/);
  return app;
}

const seeding =
  (fieldsOn) =>
  ({ create, child, today }) =>
    create('/doses', { childId: child.id, vaccineCode: 'pcv', doseNo: 1, ...fieldsOn(today) });

test('the info sheet gives the Japanese name, and says from the data who reviewed it', async () => {
  await openVaccinations();
  await press('About BCG');
  expect(screen.getByText('On the clinic’s forms: BCG')).toBeOnTheScreen();
  expect(screen.getByText(/Koch phenomenon/)).toBeOnTheScreen();
  expect(screen.getByText('No specialist has reviewed this text.')).toBeOnTheScreen();
  await press('Close');

  jest.replaceProperty(VACCINE_DATA, 'review', { reviewer: 'Dr Test', reviewedOn: '2027-03-01' });
  await press('About BCG');
  expect(screen.getByText('Reviewed by Dr Test, March 2027.')).toBeOnTheScreen();
  expect(screen.queryByText(/No specialist/)).toBeNull();
});

test('a vaccine is skipped and put back, and a voluntary and a custom one are added', async () => {
  await openVaccinations();
  await press(/^Rotavirus, dose 1/);
  await press(/^Skip this vaccine/);
  expect(within(screen.getByTestId('skipped-doses')).getAllByText(/^Rotavirus/)).toHaveLength(2);
  await press('Rotavirus, dose 2');
  await press(/^Put back/);
  expect(screen.queryByTestId('skipped-doses')).toBeNull();

  await press('Add vaccinations');
  await press(/^Mumps, dose 1/);
  await press('Mark done');
  expect(screen.getByText(/^Too young on this date/)).toBeOnTheScreen();
  await press('Save');

  await press('Add vaccinations');
  await press('Another vaccine');
  fireEvent.changeText(screen.getByLabelText('Vaccine name'), 'Hepatitis A');
  fireEvent.changeText(screen.getByLabelText('Dose number'), '２回目');
  await press('Save');
  expect(screen.getByRole('alert')).toHaveTextContent('Please fill this in.');
  await press(/^Planned date/);
  await act(async () =>
    screen.UNSAFE_getByType('DateTimePicker').props.onValueChange({}, new Date()),
  );
  if (!datePicker.hasOwnDialog) await press('Done');
  await press('Save');
  expect(screen.getByTestId('appointment')).toHaveTextContent(/Hepatitis A, dose 2/);
  expect(screen.getByRole('radio', { name: 'Done (1)' })).toBeOnTheScreen();
});

test('undoing a done date brings back the plan, which may be overdue', async () => {
  await openVaccinations({
    seed: seeding((today) => ({ plannedOn: plusDays(today, -1), doneOn: today })),
  });
  await press('Done (1)', 'radio');
  await press(/^Pneumococcal, dose 1/);
  await press('Mark as not done');
  await press('Delete');
  expect(screen.getByText('No shots recorded yet')).toBeOnTheScreen();
  await press('Pending', 'radio');
  expect(screen.getByTestId('appointment')).toHaveTextContent(/Overdue/);
});

test('an expected child has no schedule and no prompt, only the mother’s vaccine', async () => {
  await renderApp({ child: { status: 'expected', birthDate: null, dueDate: '2026-04-23' } });
  expect(screen.queryByText(/reminders|vaccinations/i)).toBeNull();
  await press(/Health/, 'tab');
  await press(/^Vaccinations/);
  expect(screen.getByText(/Thu 29 Jan.* – Wed 1 Apr/)).toBeOnTheScreen();
});

test('a reminder that launched the app opens its appointment, and one tapped later waits for an editor', async () => {
  const notifications = memoryNotifications();
  const tapReminderOf = ({ child }, date) =>
    notifications.tap({ opens: { childId: child.id, screen: 'Appointment', params: { date } } });
  const app = await renderApp({
    device: { notifications },
    seed: seeding((today) => ({ plannedOn: today })),
  });

  screen.unmount();
  tapReminderOf(app, app.today);
  render(<App services={app.services} />);
  await press('Mark done');
  fireEvent.changeText(screen.getByLabelText('Pneumococcal, dose 1'), 'HB1');
  await act(async () => tapReminderOf(app, '2025-06-10'));
  await settle();
  expect(screen.getByDisplayValue('HB1')).toBeOnTheScreen();
  await press('Save');
  expect(await screen.findByText(/^Nothing is planned for Tue 10 Jun/)).toBeOnTheScreen();
});

test('the switches reach the phone and the server, and mail follows the app’s language', async () => {
  const { device, services } = await renderApp();
  const serverUser = async () =>
    (await services.auth.store.getState().account.api('get', '/me')).user;
  await press(/^Get reminders on this phone/);
  await press('Allow');
  const booking = () =>
    device.notifications.state.scheduled.filter(({ title }) => /to book/.test(title));
  expect(booking()).not.toEqual([]);
  await press(/^Time to book/, 'switch');
  expect(booking()).toEqual([]);

  await press(/^The day before a vaccination/, 'switch');
  expect(screen.getByRole('switch', { name: /^The day before/ })).not.toBeChecked();
  await press(/More/, 'tab');
  await press('日本語', 'radio');
  expect(await serverUser()).toMatchObject({ reminderMail: false, locale: 'ja' });
});
