import { plusDays } from '@hibinoki/domain';
import { fireEvent, screen } from '@testing-library/react-native';
import { only } from '../../test/memoryBackend/faults.js';
import { PASSWORD } from '../../test/support/people.js';
import { press, renderApp, settle, type } from './support/renderApp.js';

const sees = async (text) => expect(await screen.findByText(text)).toBeOnTheScreen();
const spyReporter = () => ({ record: jest.fn(), identify: jest.fn(), filterUncaught: jest.fn() });

/** Presses a button, then the one of the same name in the question that it asks. */
async function pressAndAgree(name) {
  await press(name);
  fireEvent.press(screen.getAllByRole('button', { name }).at(-1));
  await settle();
}

async function openInMore(row) {
  await press(/^More/, 'tab');
  await press(row);
}

test('an expected child’s Home counts the weeks, until the birth brings the care bar', async () => {
  await renderApp({
    seed: ({ create, family, today }) =>
      create('/children', {
        familyId: family.id,
        name: 'Bean',
        status: 'expected',
        dueDate: plusDays(today, 145),
      }),
  });
  await press(/Switch child/);
  await press(/^Bean/, 'radio');
  expect(screen.getByTestId('pregnancy-weeks')).toHaveTextContent(/^19w2d/);
  expect(screen.queryByRole('button', { name: /^Feed/ })).toBeNull();

  await press('Baby is here');
  await press('Record the birth');
  await sees('0 days old');
  expect(screen.getByRole('button', { name: /^Feed/ })).toBeOnTheScreen();
});

test('a child is archived, brought back and deleted', async () => {
  await renderApp();
  await openInMore(/^Hana/);
  await pressAndAgree('Archive');
  await press('Back');
  await press(/^Home/, 'tab');
  await sees('All the records are kept');
  expect(screen.queryByText(/month|day|vaccin/i)).toBeNull();

  await openInMore(/^Hana/);
  await pressAndAgree('Unarchive');
  await sees('Archive');
  await press('Delete this child’s record');
  await press('Delete');
  await sees('No child here yet');
});

test('the owner edits the family, then deletes it', async () => {
  await renderApp();
  await openInMore(/^Family settings/);
  await sees('Owner · Mother');
  await press(/^The Satos/);
  type('Family name', 'The Itos');
  await press(/^Time zone/);
  await press(/^Hawaii/, 'radio');
  await press('Save');
  await sees(/^Hawaii/);

  await press('Delete the family');
  type('Password', PASSWORD);
  await press('Delete the family');
  await press('Delete');
  await sees(/no longer in The Itos/);
  await sees('Create your family');
});

test('More changes the name, the password and the theme, writes to support and shows About', async () => {
  const setAppearance = jest.fn();
  await renderApp({ device: { setAppearance } });
  await openInMore(/^Aya/);
  type('Your name', 'Mama');
  await press('Save');
  await sees('Mama');

  await press('Dark', 'radio');
  expect(setAppearance.mock.calls).toEqual([['dark']]);

  await press('Change password');
  type('Current password', 'a guess');
  type('New password', 'a newer password');
  await press('Save');
  await sees(/not your password/);
  type('Current password', PASSWORD);
  await press('Save');
  await sees('Your password has been changed.');

  await press('Contact support');
  type('Your message', 'Hello');
  await press('Send');
  await sees(/message has been sent/);

  await press('About Hibinoki');
  await sees('Version 1.2.3');
  await sees(/No specialist has reviewed/);
});

test('a forgotten password is reset with the mailed code', async () => {
  const { backend, owner } = await renderApp({ isSignedOut: true });
  await press('Sign in');
  type('Email', ` ${owner.user.email.toUpperCase()}`);
  await press('I forgot my password');
  await press('Send the code');
  await sees(owner.user.email);
  type('Code', '123');
  await press('Save and sign in');
  await sees('Enter the 6 digits from the email.');

  type('Code', backend.inbox.mails[0].text);
  type('New password', 'a newer password');
  await press('Save and sign in');
  await sees('Hana');
});

test('a deleted account leaves no draft, though a poll hears of it before the reply comes', async () => {
  const { backend, device } = await renderApp();
  await press(/^Diary/, 'tab');
  await press('Write an entry');
  fireEvent.changeText(screen.getByPlaceholderText(/like to remember/), 'Half a thought');
  await press('Back');
  const onDisk = () => [...device.storage.items.values()].join();
  expect(onDisk()).toContain('Half a thought');

  await openInMore('Delete account');
  await press('Delete the family', 'radio');
  type('Password', PASSWORD);
  const late = (reply) => new Promise((resolve) => setTimeout(resolve, 10_000, reply));
  backend.misbehave(
    only(
      ({ url }) => url === '/me/deletion',
      (_request, answer) => answer().then(late),
    ),
  );
  await press('Delete account');
  await press('Delete');
  await settle(10_000);
  await sees(/account has been deleted/);
  expect(onDisk()).not.toContain('Half a thought');
});

test('the crash report from a failed diary save holds none of its text', async () => {
  const crashReporter = spyReporter();
  const { device, owner } = await renderApp({ device: { crashReporter } });
  await press(/^Diary/, 'tab');
  await press('Write an entry');
  const text = 'Hana had a rash\n    at Grandma’s (10:30:15)';
  fireEvent.changeText(screen.getByPlaceholderText(/like to remember/), text);
  await settle();
  device.storage.setItem = async (_key, value) => {
    throw Object.assign(new RangeError(`No room for ${text}`, { cause: value }), { code: value });
  };
  await press('Save');
  await sees(/That did not work/);

  const [[report], ...others] = crashReporter.record.mock.calls;
  expect([report.message, others]).toEqual(['RangeError', []]);
  expect(report.stack).toContain('outboxStore.js');
  expect(JSON.stringify(report, Object.getOwnPropertyNames(report))).not.toMatch(/Hana|Grandma/);
  expect(crashReporter.identify).toHaveBeenLastCalledWith(owner.user.id);
});

test('a screen that cannot be drawn is reported, and leads back to Home', async () => {
  const crashReporter = spyReporter();
  const { device } = await renderApp({ device: { crashReporter } });
  Object.defineProperty(device, 'appVersion', { get: () => JSON.parse('Hana') });
  const reactLog = jest.spyOn(console, 'error').mockImplementation(() => {});
  await openInMore('About Hibinoki');
  reactLog.mockRestore();
  expect(crashReporter.record.mock.calls).toEqual([[new Error('SyntaxError')]]);

  await press('Back to Home');
  await sees('Hana');
});
