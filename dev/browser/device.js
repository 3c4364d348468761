import manifest from '@hibinoki/app/app.json';
import { databases } from './databases.js';
import { datePicker } from './datePicker.js';
import { dialer } from './dialer.js';
import { files } from './files.js';
import { notifications, openSettings } from './notifications.js';
import { sharing } from './sharing.js';
import { tabStorage } from './tabStorage.js';

/** A browser tab as a phone: the stand-in for app/src/device. */
export const device = {
  // The journeys point one exported build at a server of their own.
  apiUrl: sessionStorage.apiUrl ?? process.env.EXPO_PUBLIC_API_URL,
  appVersion: manifest.expo.version,
  language: navigator.language.slice(0, 2),
  newId: () => crypto.randomUUID(),
  storage: tabStorage('storage'),
  secrets: tabStorage('secrets'),
  databases,
  files,
  sharing,
  openSettings,
  datePicker,
  dialer,
  notifications,
  setAppearance(choice) {
    document.documentElement.style.colorScheme = choice === 'system' ? 'light dark' : choice;
  },
  // The browser's console shows uncaught errors by itself.
  crashReporter: { record: console.error, identify: () => {}, filterUncaught: () => {} },
};
