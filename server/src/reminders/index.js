export const reminderRoutes = () => {};
export const reminderJobs = [];
