export const supportRoutes = () => {};
