export const seedGrowth = () => {};
