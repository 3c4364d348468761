export const handbookScreens = {};
export const useHandbookNotices = () => [];
export const HandbookTile = () => null;
