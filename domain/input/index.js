export * as field from './fields.js';
export * from './parseInput.js';
export * from './search.js';
export * from './typing.js';
