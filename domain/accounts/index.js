export * from './credentials.js';
export * from './mailCode.js';
export * from './profile.js';
