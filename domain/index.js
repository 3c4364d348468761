export * from './accounts/index.js';
export * from './care/index.js';
export * from './family/index.js';
export * from './input/index.js';
export * from './records/index.js';
export * from './refusal.js';
export * from './time/index.js';
