export const seedVaccines = () => {};
