import { randomUUID } from 'node:crypto';
import { screen } from '@testing-library/react-native';
import { PASSWORD, newEmail } from '../../test/support/people.js';
import { layOut, press, renderApp, settle, type } from './support/renderApp.js';

async function openTile(name, options) {
  const app = await renderApp(options);
  await press(/Health/, 'tab');
  await press(name);
  return app;
}

const layOutChart = () => layOut(screen.getByLabelText(/^Chart of/), { width: 300 });

test('the birth goes on the chart, and a pale stool says to see a doctor', async () => {
  await openTile(/^Handbook/, { child: { sex: 'm' } });
  await press(/^Birth and first weeks/);
  await press('The birth');
  type(/^Weeks of pregnancy/, '３９週');
  type(/^And days/, '9');
  type(/^Weight/, '3024');
  await press('Save');
  expect(screen.getByRole('alert')).toHaveTextContent('Enter a number from 0 to 6.');
  type(/^And days/, '0');
  await press('Save');

  await press('Stool colour at 2 weeks');
  await press('2', 'radio');
  expect(screen.getByRole('alert')).toHaveTextContent(/need a doctor promptly/);
  await press('Save');
  expect(screen.getByText('No. 2')).toBeOnTheScreen();

  await press('Back');
  await press('Back');
  await press(/^3\.024\skg/);
  layOutChart();
  expect(screen.getByTestId('growth-band')).toBeOnTheScreen();
  expect(screen.getByTestId('measurement')).toHaveTextContent(/3\.024\skg.*The birth/);
});

test('a measurement is added, corrected and deleted, with no band for a child of no recorded sex', async () => {
  await openTile(/^Growth/);
  await press('Add the first measurement');
  await press('Save');
  expect(screen.getByRole('alert')).toHaveTextContent(/at least one/);
  type('Weight', '5800g');
  await press('Save');
  layOutChart();
  expect(screen.queryByTestId('growth-band')).toBeNull();
  expect(screen.getByText(/add your child’s sex/)).toBeOnTheScreen();

  await press('Head', 'radio');
  expect(screen.getByText('Not measured yet')).toBeOnTheScreen();
  await press(/^5\.8\skg/);
  type('Head', '４０．５cm');
  await press('Save');
  expect(screen.getByLabelText(/^Chart of Head.*40\.5/)).toBeOnTheScreen();

  await press(/^5\.8\skg/);
  await press('Delete this measurement');
  await press('Delete');
  expect(screen.getByText('No measurements yet')).toBeOnTheScreen();
});

test('the owner may delete, but not edit, what another member measured', async () => {
  const { backend, owner, family, child, today } = await openTile(/^Growth/);
  const call = async (method, url, { token }, body) =>
    (await backend.handle({ method, url, token, body })).body;
  const details = { email: newEmail(), password: PASSWORD, displayName: 'Ken', locale: 'en' };
  const ken = await call('post', '/auth/signup', {}, details);
  const { code } = await call('get', `/families/${family.id}/invite`, owner);
  await call('post', '/families/join', ken, { code, relation: 'father' });
  await call('post', '/measurements', ken, {
    id: randomUUID(),
    childId: child.id,
    date: today,
    heightCm: 60,
  });
  await settle(4000);

  await press(/^60\scm/);
  expect(screen.getByText(/^Only Ken/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
  await press('Delete this measurement');
  await press('Delete');
  expect(screen.getByText('No measurements yet')).toBeOnTheScreen();
});

test('a replaced tooth keeps its first date until the second is cleared', async () => {
  await openTile('1 replaced', {
    seed: ({ create, child, today }) =>
      create('/teeth', {
        childId: child.id,
        position: 5,
        eruptedOn: child.birthDate,
        replacedOn: today,
      }),
  });
  await press(/^Upper right A was replaced/);
  expect(screen.getByText(/Often comes in at 7–11 months/)).toBeOnTheScreen();
  await press(/^Clear Came in on/);
  await press('Save');
  expect(screen.getByRole('alert')).toHaveTextContent(/^First choose the day/);
  await press(/^Clear Replaced on/);
  await press('Save');
  expect(screen.getAllByLabelText(/Not in yet$/)).toHaveLength(20);
});

test('an expected child has the pregnancy’s pages on Home, and nothing else to fill in', async () => {
  await renderApp({ child: { status: 'expected', birthDate: null, dueDate: '2026-04-23' } });
  await press(/^Handbook: Pregnancy/);
  await press(/^Month 5/);
  type(/^Note/, 'Kicks after dinner');
  await press('Save');
  expect(screen.getByText('Kicks after dinner')).toBeOnTheScreen();

  await press('Log', 'tab');
  expect(screen.getByText('The log starts at birth')).toBeOnTheScreen();
  await press(/Health/, 'tab');
  expect(screen.queryByText('Show the doctor')).toBeNull();
  for (const tile of [/^1\srecorded/, /^Growth/, /^Teeth/]) {
    await press(tile);
    expect(screen.getByText(/once your baby is born/i)).toBeOnTheScreen();
    await press('Back');
  }
});

test('an archived pregnancy is never told of a birth to come', async () => {
  const { create, child } = await renderApp({
    child: { status: 'expected', birthDate: null, dueDate: '2026-04-23' },
  });
  await create(`/children/${child.id}/archive`);
  await settle(3000);
  await screen.findByText('All the records are kept');
  await press('Log', 'tab');
  expect(screen.queryByText(/birth|born/i)).toBeNull();
  await press(/Health/, 'tab');
  for (const tile of [/^Handbook/, /^Growth/, /^Teeth/, /^Vaccinations/]) {
    await press(tile);
    expect(screen.queryByText(/birth|born/i)).toBeNull();
    await press('Back');
  }
});
