import { render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import * as SecureStore from 'expo-secure-store';
import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import '../index.js';
import { device } from '../src/device/index.js';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'after first unlock',
  getItemAsync: jest.fn(async () => null),
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn(), deleteDatabaseAsync: jest.fn() }));
jest.mock('expo-notifications', () => ({
  setNotificationHandler() {},
  addNotificationResponseReceivedListener() {},
  getLastNotificationResponse() {},
}));
jest.mock('expo-background-task');
jest.mock('expo-task-manager');
jest.mock('@react-native-firebase/crashlytics', () => ({ getCrashlytics() {}, setUserId() {} }));

test('the production entry starts on the real adapters, and shows Welcome', async () => {
  const [[Root]] = registerRootComponent.mock.calls;
  render(<Root />);
  expect(await screen.findByRole('button', { name: 'Get started' })).toBeOnTheScreen();
});

test('the token stays on this phone, and can be read while it is locked', async () => {
  const options = { keychainAccessible: 'after first unlock' };
  await device.secrets.setItem('name', 'value');
  await device.secrets.getItem('name');
  await device.secrets.removeItem('name');
  expect(SecureStore.setItemAsync).toHaveBeenLastCalledWith('name', 'value', options);
  expect(SecureStore.getItemAsync).toHaveBeenLastCalledWith('name', options);
  expect(SecureStore.deleteItemAsync).toHaveBeenLastCalledWith('name', options);
});

test('the local copy is opened and erased by its name', async () => {
  await device.databases.open('records.db');
  await device.databases.remove('records.db');
  expect([openDatabaseAsync.mock.calls, deleteDatabaseAsync.mock.calls]).toEqual([
    [['records.db']],
    [['records.db']],
  ]);
});
