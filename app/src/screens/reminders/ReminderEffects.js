import { useProfileSync } from '../../hooks/useProfile.js';
import { useReminderRefresh } from '../../hooks/useReminders.js';
import { useTappedReminder } from '../../hooks/useTappedReminder.js';

export const ReminderEffects = () => {
  useReminderRefresh();
  useTappedReminder();
  useProfileSync();
  return null;
};
