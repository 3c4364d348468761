export const reminderScreens = {};
export const ReminderEffects = () => null;
