import { ConfirmEmailScreen } from './ConfirmEmailScreen.js';
import { RemindersScreen } from './RemindersScreen.js';

export { ConfirmEmailRow } from './ConfirmEmailRow.js';
export { PermissionBanner } from './PermissionBanner.js';
export { usePermissionNotices } from './usePermissionNotices.js';

export const reminderScreens = {
  inTabs: { Reminders: RemindersScreen },
  full: { ConfirmEmail: ConfirmEmailScreen },
};
