import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { openSettings } from 'expo-linking';
import { getLocales } from 'expo-localization';
import { crashReporter } from './crashReporter.js';
import { databases } from './databases.js';
import { datePicker } from './datePicker.js';
import { dialer } from './dialer.js';
import { files } from './files.js';
import { notifications } from './notifications.js';
import { secrets } from './secrets.js';
import { setAppearance } from './setAppearance.js';
import { sharing } from './sharing.js';

/** Everything that the app asks of the phone itself. */
export const device = {
  apiUrl: process.env.EXPO_PUBLIC_API_URL,
  appVersion: Constants.expoConfig.version,
  language: getLocales()[0].languageCode,
  newId: randomUUID,
  storage: AsyncStorage,
  secrets,
  databases,
  files,
  sharing,
  openSettings,
  datePicker,
  dialer,
  notifications,
  setAppearance,
  crashReporter,
};
