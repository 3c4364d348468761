export * from './measurementInput.js';
