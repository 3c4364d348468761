import { notificationCentre } from '@hibinoki/dev/browser/notificationCentre.js';

/** A phone in Tokyo whose owner agrees to notifications when asked, unless `agrees` is false. */
export const memoryNotifications = ({ agrees = true } = {}) => ({
  ...notificationCentre({ answer: () => agrees }),
  timeZone: () => 'Asia/Tokyo',
});
