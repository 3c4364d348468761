export const teethScreens = {};
export const TeethTile = () => null;
