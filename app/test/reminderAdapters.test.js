import * as BackgroundTask from 'expo-background-task';
import * as Notifications from 'expo-notifications';
import * as TaskManager from 'expo-task-manager';
import { notifications } from '../src/device/notifications.js';
import { runInBackground } from '../src/device/runInBackground.js';

jest.mock('expo-background-task');
jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/src/Notifications.types'),
  ...jest.requireActual('expo-notifications/src/NotificationChannelManager.types'),
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));
jest.mock('expo-task-manager');

const notice = {
  id: 'hana/appointmentEve/2025-06-10',
  at: '2025-06-09T00:00:00.000Z',
  title: 'Title',
  body: 'Body',
  opens: { childId: 'hana', screen: 'Appointment', params: { date: '2025-06-10' } },
};
const request = {
  identifier: notice.id,
  content: { title: 'Title', body: 'Body', sound: true, data: { notice } },
};

test('a notification shows while the app is open', async () => {
  const [[{ handleNotification }]] = Notifications.setNotificationHandler.mock.calls;
  expect(await handleNotification()).toEqual({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  });
});

test('a notice is scheduled for its instant, or shown at once, on the named channel', async () => {
  await notifications.nameChannel('お知らせ');
  await notifications.schedule(notice);
  await notifications.show(notice);
  expect(Notifications.setNotificationChannelAsync.mock.calls).toEqual([
    ['reminders', { name: 'お知らせ', importance: 6 }],
  ]);
  expect(Notifications.scheduleNotificationAsync.mock.calls).toEqual([
    [{ ...request, trigger: { type: 'date', date: new Date(notice.at), channelId: 'reminders' } }],
    [{ ...request, trigger: { channelId: 'reminders' } }],
  ]);
});

test('scheduled notices are listed as they were given, and cancelled one by one or all together', async () => {
  Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([
    request,
    { identifier: 'stray', content: {} },
  ]);
  expect(await notifications.scheduled()).toEqual([notice, { id: 'stray' }]);
  await notifications.cancel(notice.id);
  await notifications.clear();
  expect(Notifications.cancelScheduledNotificationAsync.mock.calls).toEqual([[notice.id]]);
  expect(Notifications.cancelAllScheduledNotificationsAsync.mock.calls).toEqual([[]]);
  expect(Notifications.dismissAllNotificationsAsync.mock.calls).toEqual([[]]);
});

test('permission is read without asking, and asked for on request', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });
  expect(await notifications.permission()).toEqual({ granted: false, canAskAgain: true });
  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
  await notifications.askPermission();
  expect(Notifications.requestPermissionsAsync.mock.calls).toEqual([[]]);
});

test('the tap that launched the app is reported and cleared, and so is each later one', () => {
  const response = { notification: { request } };
  const listener = jest.fn();
  Notifications.getLastNotificationResponse.mockReturnValue(response);
  notifications.onTap(listener);
  Notifications.addNotificationResponseReceivedListener.mock.lastCall[0](response);
  expect(listener.mock.calls).toEqual([[notice], [notice]]);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(2);
});

test('the background task is registered, and reports how its work went', async () => {
  const work = jest.fn().mockResolvedValueOnce().mockRejectedValueOnce(new Error('No signal'));
  await runInBackground(work);
  const [[name, task]] = TaskManager.defineTask.mock.calls;
  expect(BackgroundTask.registerTaskAsync.mock.calls).toEqual([[name, { minimumInterval: 180 }]]);
  const results = [await task(), await task()];
  expect(results.map((result) => BackgroundTask.BackgroundTaskResult[result])).toEqual([
    'Success',
    'Failed',
  ]);
});
