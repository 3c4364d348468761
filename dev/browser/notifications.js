import { notificationCentre } from './notificationCentre.js';
import { addNotificationShade } from './notificationShade.js';

const draw = addNotificationShade({ onTap: (notice) => notifications.tap(notice) });

export const notifications = notificationCentre({
  saved: JSON.parse(sessionStorage.getItem('notifications')),
  answer: () => window.confirm('Allow Hibinoki to send you notifications?'),
  onChange(state) {
    sessionStorage.setItem('notifications', JSON.stringify(state));
    draw(state);
  },
});

draw(notifications.state);
setInterval(notifications.deliverDue, 1000);
