export const seedVisits = () => {};
