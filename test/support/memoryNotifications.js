import { notificationCentre } from '@hibinoki/dev/browser/notificationCentre.js';

/** A phone in Tokyo whose owner agrees to notifications when asked, unless `agrees` is false. */
export const memoryNotifications = ({ agrees = true } = {}) => ({
  ...notificationCentre({ answer: () => agrees }),
  pushToken: async () => 'a phone in memory',
  timeZone: () => 'Asia/Tokyo',
});
