export * from './age.js';
export * from './dates.js';
export * from './zone.js';
