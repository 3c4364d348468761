import { Appearance } from 'react-native';

/** Has the phone's own pickers, sheets and keyboard follow the choice made in the app. */
export const setAppearance = (choice) =>
  Appearance.setColorScheme(choice === 'system' ? 'unspecified' : choice);
