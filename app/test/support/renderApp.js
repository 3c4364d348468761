import { randomUUID } from 'node:crypto';
import { dateIn, plusDays } from '@hibinoki/domain';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import axios from 'axios';
import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';
import { createMemoryBackend } from '../../../test/memoryBackend/createMemoryBackend.js';
import { memoryDevice } from '../../../test/support/memoryDevice.js';
import { PASSWORD, familyDetails, newEmail } from '../../../test/support/people.js';
import { App } from '../../App.js';
import { datePicker } from '../../src/device/datePicker.js';
import { createServices } from '../../src/services/createServices.js';

function connectTo(backend) {
  axios.defaults.adapter = async ({ method, url, params, headers, data }) => {
    const { status, body } = await backend.handle({
      method,
      url: axios.getUri({ url, params }),
      token: headers.Authorization?.replace('Bearer ', ''),
      key: headers['Idempotency-Key'],
      body: data && JSON.parse(data),
    });
    return { status, data: body };
  };
}

async function signUpWithFamily(backend, childDetails) {
  const call = async (url, body, token) =>
    (await backend.handle({ method: 'post', url, body, token })).body;
  const owner = await call('/auth/signup', {
    email: newEmail(),
    password: PASSWORD,
    displayName: 'Aya',
    locale: 'en',
  });
  const today = dateIn(Date.now(), familyDetails().timeZone);
  const details = familyDetails({ child: { birthDate: plusDays(today, -90), ...childDetails } });
  const create = async (path, fields) =>
    (await call(path, { id: randomUUID(), ...fields }, owner.token)).changes[0].record;
  const { family, child } = await call('/families', details, owner.token);
  const addPhoto = async () => {
    const upload = { familyId: family.id, key: randomUUID(), purpose: 'diary' };
    const file = { width: 1600, height: 1200 };
    return (await call('/media', { ...upload, file }, owner.token)).key;
  };
  return { owner, family, child, today, create, addPhoto };
}

/** Lets what is under way finish: reads, writes, transitions. */
export const settle = (ms = 1000) => act(() => jest.advanceTimersByTimeAsync(ms));

export async function press(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
  await settle();
}

export const type = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);

export const layOut = (element, layout) =>
  fireEvent(element, 'layout', { nativeEvent: { layout } });

/**
 * The whole app on the memory backend, signed in as the owner of a 90-day-old unless `isSignedOut`.
 * `seed({ create, addPhoto, family, child, today })` adds records first, and what it gives is `seeded`.
 */
export async function renderApp({ isSignedOut, child, seed, device: adapters } = {}) {
  const backend = createMemoryBackend();
  connectTo(backend);
  const { Database } = await initSqlJs();
  const device = memoryDevice({ Database, newId: randomUUID, datePicker, ...adapters });
  const services = createServices(device);

  const people = await signUpWithFamily(backend, child);
  const seeded = await seed?.(people);
  await (isSignedOut ? services.started : services.auth.signIn(people.owner));
  render(<App services={services} />);
  await screen.findByRole('button', { name: isSignedOut ? 'Sign in' : /Switch child/ });
  await settle();
  return { ...people, seeded, backend, device, services };
}
