export const toTenths = (value) => Math.round(value * 10) / 10;
