export const visitScreens = {};
export const useVisitNotices = () => [];
export const VisitsTile = () => null;
