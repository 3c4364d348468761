import { recordError, setUserId } from '@react-native-firebase/crashlytics';
import { Appearance } from 'react-native';
import configure from '../app.config.js';
import { crashReporter } from '../src/device/crashReporter.js';
import { notifications } from '../src/device/notifications.js';
import { setAppearance } from '../src/device/setAppearance.js';
import { createCrashReports } from '../src/services/createCrashReports.js';

jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: () => 'crashlytics',
  recordError: jest.fn(),
  setUserId: jest.fn(),
}));
jest.mock('expo-notifications', () => ({
  getDevicePushTokenAsync: async () => ({ type: 'ios', data: 'a native token' }),
  setNotificationHandler: jest.fn(),
}));

afterEach(() => jest.restoreAllMocks());

test('Crashlytics gets an id and kinds of error, also through its own handler', () => {
  const ownHandler = jest.fn();
  global.ErrorUtils.setGlobalHandler(ownHandler);
  const crashes = createCrashReports(crashReporter);

  crashes.identify({ id: 'an id', displayName: 'Aya' });
  crashes.identify(null);
  crashes.report(new TypeError('Hana'));
  global.ErrorUtils.reportFatalError(new RangeError('Hana'));
  global.ErrorUtils.reportError('Hana');

  expect(setUserId.mock.calls.flat()).toEqual(['crashlytics', 'an id', 'crashlytics', '']);
  expect(recordError.mock.calls).toEqual([['crashlytics', new Error('TypeError')]]);
  expect(ownHandler.mock.calls).toEqual([
    [new Error('RangeError'), true],
    [new Error('Unknown'), false],
  ]);
});

test('the push token is the phone’s native one', async () => {
  expect(await notifications.pushToken()).toBe('a native token');
});

test('the theme is handed to the phone, and handed back', () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  setAppearance('dark');
  setAppearance('system');
  expect(setColorScheme.mock.calls).toEqual([['dark'], ['unspecified']]);
});

test('only a production build insists on an https address for the API', () => {
  const building = (EAS_BUILD_PROFILE, EXPO_PUBLIC_API_URL) => () => {
    jest.replaceProperty(process, 'env', { EAS_BUILD_PROFILE, EXPO_PUBLIC_API_URL });
    return configure({ config: {} });
  };
  for (const address of [undefined, '', 'https://', 'http://api.hibinoki.test']) {
    expect(building('production', address)).toThrow('EXPO_PUBLIC_API_URL');
  }
  expect(building('production', 'https://api.hibinoki.test')).not.toThrow();
  expect(building('development', 'http://api.hibinoki.test')).not.toThrow();
});
