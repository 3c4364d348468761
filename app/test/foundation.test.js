import { act, fireEvent, screen } from '@testing-library/react-native';
import { answering, only } from '../../test/memoryBackend/faults.js';
import { PASSWORD } from '../../test/support/people.js';
import { datePicker } from '../src/device/datePicker.js';
import { press, renderApp, type } from './support/renderApp.js';

test('a new person signs up, creates a family with the phone’s date picker, and reaches Home', async () => {
  await renderApp({ isSignedOut: true });
  await press('Get started');
  type('Your name', 'Mika');
  type('Email', 'mika@example.com');
  type('Password', PASSWORD);
  await press('Sign up');

  fireEvent.changeText(await screen.findByLabelText('Family name'), 'The Itos');
  await press('Next');
  await press('Mother', 'radio');
  await press('Next');
  type('Child’s name', 'Ren');
  await press('Start recording');
  expect(screen.getByRole('alert')).toHaveTextContent('Please fill this in.');

  await press(/Date of birth/);
  const picker = screen.UNSAFE_getByType('DateTimePicker');
  await act(async () => picker.props.onValueChange({}, new Date(2025, 2, 1, 7, 30)));
  if (!datePicker.hasOwnDialog) await press('Done');
  expect(screen.getByText('Sat 1 Mar 2025')).toBeOnTheScreen();

  await press('Start recording');
  expect(await screen.findByText('Ren')).toBeOnTheScreen();
});

test('a refused write is counted on Home, and listed with its content', async () => {
  const { backend } = await renderApp();
  backend.misbehave(only(({ method }) => method === 'post', answering(403, 'forbidden')));
  await press(/^Bath/);
  await press('1 could not send');
  expect(screen.getByText('Care: Bath')).toBeOnTheScreen();
  expect(screen.getByText(/No access/)).toBeOnTheScreen();
});

test('a 401 leads to Welcome, which says that unsent writes are safe', async () => {
  const { backend } = await renderApp();
  backend.misbehave(answering(401, 'signedOut'));
  await press(/^Bath/);
  expect(await screen.findByText(/Anything not yet sent is safe/)).toBeOnTheScreen();
});

test('the owner sees the invite code', async () => {
  await renderApp();
  await press(/Invite your family/);
  expect(await screen.findByTestId('invite-code')).toHaveTextContent(/^\w{5} \w{5}$/);
});
