export const growthScreens = {};
export const GrowthTile = () => null;
