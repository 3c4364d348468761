import { getCalendars } from 'expo-localization';
import * as Notifications from 'expo-notifications';

const channelId = 'reminders';

// Without a handler, nothing shows while the app is open.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    // Android shows no banner for a silent one.
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

const present = (notice, trigger) =>
  Notifications.scheduleNotificationAsync({
    identifier: notice.id,
    content: { title: notice.title, body: notice.body, sound: true, data: { notice } },
    trigger: { ...trigger, channelId },
  });

/** A notice is `{ id, at, title, body, opens }`. */
export const notifications = {
  timeZone: () => getCalendars()[0].timeZone,

  /** `{ granted, canAskAgain }`. Its `status` is no use: Android says "denied" before asking. */
  permission: () => Notifications.getPermissionsAsync(),
  askPermission: () => Notifications.requestPermissionsAsync(),
  pushToken: async () => (await Notifications.getDevicePushTokenAsync()).data,

  nameChannel: (name) =>
    Notifications.setNotificationChannelAsync(channelId, {
      name,
      importance: Notifications.AndroidImportance.HIGH,
    }),

  show: (notice) => present(notice),
  schedule: (notice) =>
    present(notice, {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: new Date(notice.at),
    }),

  async scheduled() {
    const requests = await Notifications.getAllScheduledNotificationsAsync();
    return requests.map(({ identifier, content }) => ({ ...content.data?.notice, id: identifier }));
  },

  cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),

  async clear() {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  },

  /** `listener` gets each notice that is tapped, starting with one that launched the app. */
  onTap(listener) {
    const report = (response) => {
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      listener(response.notification.request.content.data.notice);
    };
    Notifications.addNotificationResponseReceivedListener(report);
    report(Notifications.getLastNotificationResponse());
  },
};
