import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import { openAccount } from './openAccount.js';

const CREDENTIALS = 'credentials';

/** Who is signed in. `status` is 'starting', 'unreadable', 'signedOut' or 'signedIn'. */
export function createAuth(shared) {
  const { device, preferences, queryClient, crashes } = shared;
  const nobody = { account: null, user: null, wasExpired: false };
  const store = createStore(() => ({ ...nobody, status: 'starting' }));
  // One account has closed completely before the next one opens.
  const inTurn = pLimit(1);

  const saveCredentials = (credentials) =>
    device.secrets.setItem(CREDENTIALS, JSON.stringify(credentials));

  async function close(account, { wasExpired }) {
    if (store.getState().account !== account) return;
    await device.secrets.removeItem(CREDENTIALS);
    store.setState({ ...nobody, status: 'signedOut', wasExpired });
    await account.close({ keepUnsent: wasExpired });
    queryClient.clear();
  }

  const restore = () =>
    inTurn(async () => {
      if (store.getState().account) return;
      try {
        await preferences.load();
        const credentials = JSON.parse(await device.secrets.getItem(CREDENTIALS));
        if (!credentials) return store.setState({ status: 'signedOut' });
        const onExpired = () => inTurn(() => close(account, { wasExpired: true }));
        const opened = await openAccount({ ...shared, ...credentials, onExpired });
        const account = { ...opened, write: crashes.watching(opened.write) };
        store.setState({ status: 'signedIn', account, user: credentials.user });
        account.start();
      } catch {
        // A failed read is no sign-out: all stays on the disk for another try.
        store.setState({ status: 'unreadable' });
      }
    });

  return {
    store,
    restore,

    async signIn({ token, user }) {
      await inTurn(() => saveCredentials({ token, user }));
      await restore();
    },

    /** Keeps what the server last said of the signed-in person, for a launch with no signal. */
    keepUser: (user) =>
      inTurn(async () => {
        if (store.getState().user?.id !== user.id || shallow(store.getState().user, user)) return;
        store.setState({ user });
        const { token } = JSON.parse(await device.secrets.getItem(CREDENTIALS));
        await saveCredentials({ token, user });
      }),

    async signOut() {
      const { account } = store.getState();
      await inTurn(() => close(account, { wasExpired: false }));
      // Without a connection the token stays valid until it expires, but no copy of it is left.
      account.api('post', '/auth/logout').catch(() => {});
    },

    // In one turn, or a poll's 401 could come first and keep the drafts for another sign-in.
    deleteAccount: (body) =>
      inTurn(async () => {
        const { account } = store.getState();
        await account.api('post', '/me/deletion', { body });
        await close(account, { wasExpired: false });
      }),
  };
}
