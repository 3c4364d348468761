export * from './credentials.js';
export * from './deletion.js';
export * from './mailCode.js';
export * from './profile.js';
export * from './support.js';
