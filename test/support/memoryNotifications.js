export const memoryNotifications = () => ({});
