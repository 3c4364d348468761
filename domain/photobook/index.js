export * from './book.js';
export * from './orderStatus.js';
