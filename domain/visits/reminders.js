export const visitReminderSources = [];
