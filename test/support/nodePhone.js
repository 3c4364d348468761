import { randomUUID } from 'node:crypto';
import { createServices } from '@hibinoki/app/src/services/createServices.js';
import initSqlJs from 'sql.js';
import { memoryDevice } from './memoryDevice.js';

const { Database } = await initSqlJs();

/** The app's real services with no screens, on a disk of their own that survives `restart`. */
export async function nodePhone(t, apiUrl, person) {
  const device = memoryDevice({ apiUrl, Database, newId: randomUUID });
  let services;

  const phone = {
    device,
    get services() {
      return services;
    },
    get auth() {
      return services.auth.store.getState();
    },
    get account() {
      return services?.auth.store.getState().account;
    },
    list: (filter) => phone.account.localCopy.read((records) => records.list(filter)),
    entries: () => phone.account.outbox.store.getState().entries,

    async restart() {
      phone.account?.stop();
      services = createServices(device);
      await services.started;
    },

    async signIn({ token, user }) {
      await services.auth.signIn({ token, user });
      await phone.sync();
    },

    sync: () => phone.account.sync(),
  };

  t.after(() => phone.account?.stop());
  await phone.restart();
  await phone.signIn(person);
  return phone;
}

export async function until(isReached) {
  const deadline = Date.now() + 20_000;
  while (!(await isReached())) {
    if (Date.now() > deadline) throw new Error(`Never happened: ${isReached}`);
    await new Promise((resolve) => setTimeout(resolve, 10));
  }
}
