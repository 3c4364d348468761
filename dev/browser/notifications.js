import { notificationCentre } from './notificationCentre.js';
import { addNotificationShade } from './notificationShade.js';
import { phoneId } from './tabStorage.js';

const draw = addNotificationShade({ onTap: (notice) => centre.tap(notice) });

const centre = notificationCentre({
  saved: JSON.parse(sessionStorage.getItem('notifications')),
  answer: () => window.confirm('Allow Hibinoki to send you notifications?'),
  onChange(state) {
    sessionStorage.setItem('notifications', JSON.stringify(state));
    draw(state);
  },
});

draw(centre.state);
setInterval(centre.deliverDue, 1000);

export const notifications = { ...centre, pushToken: async () => `tab-${phoneId}` };

/** Stands in for the Settings app, where notifications can be allowed after all. */
export const openSettings = () =>
  // On a phone, the app comes back to the front after Settings.
  centre.openSettings().then(() => document.dispatchEvent(new Event('visibilitychange')));
