export const photobookScreens = {};
