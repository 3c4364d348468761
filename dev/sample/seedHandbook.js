export const seedHandbook = () => {};
