import { REMINDER_SOURCES, toInstant } from '@hibinoki/domain';
import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import { readPlan } from './readPlan.js';
import { reconcile } from './reconcile.js';

const HANDED_OVER = 'reminders';
const WRITTEN = 'remindersWritten';
const NOTHING = { permission: null, waiting: [], tapped: null };

/**
 * Keeps this phone's notifications in step with whoever is signed in. Its store holds the
 * `permission` ('granted', 'unasked' or 'denied'), the reminders `waiting` to show, and what a
 * `tapped` one opens.
 */
export function createReminders({ device, i18n, preferences, auth }, sources = REMINDER_SOURCES) {
  const { notifications } = device;
  const store = createStore(() => NOTHING);
  const watchedTypes = ['family', 'child', ...sources.map(({ type }) => type)];
  const signedIn = () => auth.store.getState().account;
  const queue = pLimit(1);
  // Whatever fails here is put right by the next turn, and must not fail the write that caused it.
  const inTurn = (job) => queue(job).catch(() => {});
  let nextTurn = null;

  async function readPermission() {
    const { granted, canAskAgain } = await notifications.permission();
    if (granted) return 'granted';
    return canAskAgain && !preferences.store.getState().wasAskedToNotify ? 'unasked' : 'denied';
  }

  const keep = (account, key, value) => signedIn() === account && account.folder.set(key, value);

  /** Once for each reminder, or a write that the server refuses would be made again without end. */
  async function makeWrites(account, shown) {
    const written = (await account.folder.get(WRITTEN)) ?? [];
    for (const { id, at, writesOnceShown } of shown) {
      if (!writesOnceShown || written.includes(id)) continue;
      await Promise.all(writesOnceShown(at).map((write) => account.write(write)));
      written.push(id);
      await keep(account, WRITTEN, written);
    }
  }

  async function bringUpToDate(account) {
    const { localCopy, folder } = account;
    const { language, mutedReminders } = preferences.store.getState();
    const t = i18n.getFixedT(language);
    await notifications.nameChannel(t('reminders.title'));
    const permission = await readPermission();
    const moment = {
      handedOver: (await folder.get(HANDED_OVER)) ?? {},
      now: toInstant(Date.now()),
    };
    const plan = await readPlan({
      ...moment,
      localCopy,
      t,
      language,
      sources: sources.filter(({ name }) => !mutedReminders.includes(name)),
      phoneTimeZone: notifications.timeZone(),
    });
    store.setState({ permission, waiting: plan.filter(({ wasShown }) => !wasShown) });

    const allowed = permission === 'granted' ? plan : [];
    const remember = (known) => keep(account, HANDED_OVER, known);
    await reconcile(notifications, { ...moment, plan: allowed, remember });
    const shown = allowed.filter(({ at }) => at <= moment.now);
    await makeWrites(account, shown);
  }

  /** Calls that arrive while a turn is still waiting share it. */
  const refresh = () =>
    (nextTurn ??= inTurn(() => {
      nextTurn = null;
      return signedIn() && bringUpToDate(signedIn());
    }));

  const clear = () =>
    inTurn(() => {
      store.setState(NOTHING);
      return notifications.clear();
    });

  auth.store.subscribe(({ status, account }, before) => {
    if (status === 'signedOut') clear();
    if (!account || account === before.account) return;
    account.localCopy.subscribe((types) => watchedTypes.some((one) => types.has(one)) && refresh());
    refresh();
  });
  preferences.store.subscribe((chosen, before) => {
    if (['language', 'mutedReminders'].some((name) => chosen[name] !== before[name])) refresh();
  });
  notifications.onTap(({ opens }) => store.setState({ tapped: opens }));

  return {
    store,
    refresh,
    forgetTap: () => store.setState({ tapped: null }),

    async askPermission() {
      await notifications.askPermission();
      await preferences.set({ wasAskedToNotify: true });
      await refresh();
    },

    /** For the background task: learns what the family has planned, if there is a signal. */
    async catchUp() {
      await auth.restore();
      await signedIn()?.sync().finally(refresh);
    },
  };
}
