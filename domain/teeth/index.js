export * from './mouth.js';
export { toothForm } from './toothInput.js';
