import { QueryClient, notifyManager } from '@tanstack/react-query';
import { createApi } from '../api/createApi.js';
import { createI18n } from '../locales/createI18n.js';
import { folderIn } from '../stores/folderIn.js';
import { createPromptStore } from '../stores/promptStore.js';
import { createSavedStore } from '../stores/savedStore.js';
import { createAuth } from './createAuth.js';
import { createCrashReports } from './createCrashReports.js';
import { createReminders } from './reminders/createReminders.js';

/** All that the app does besides drawing. Built outside React: a background launch mounts none. */
export function createServices(device) {
  const crashes = createCrashReports(device.crashReporter);
  const language = device.language === 'ja' ? 'ja' : 'en';
  const i18n = createI18n(language);
  const preferences = createSavedStore(folderIn(device.storage, 'phone'), 'preferences', {
    language,
    appearance: 'system',
    familyId: null,
    childId: null,
    inviteCode: null,
    mutedReminders: [],
    wasAskedToNotify: false,
  });
  preferences.store.subscribe((chosen, before) => {
    if (chosen.language !== i18n.language) i18n.changeLanguage(chosen.language);
    if (chosen.appearance !== before.appearance) device.setAppearance(chosen.appearance);
  });

  // By default screens hear of new data on a timer, which shows a tap's result a frame late.
  notifyManager.setScheduler(queueMicrotask);
  // A request is its own test of the connection, and the local copy needs none.
  const options = { networkMode: 'always', retry: false };
  const queryClient = new QueryClient({ defaultOptions: { queries: options, mutations: options } });

  const shared = { device, i18n, preferences, queryClient, crashes, prompts: createPromptStore() };
  const auth = createAuth(shared);
  auth.store.subscribe(({ user }) => crashes.identify(user));
  const reminders = createReminders({ ...shared, auth });
  return { ...shared, auth, reminders, publicApi: createApi(device), started: auth.restore() };
}
