export * from './growthChart.js';
export * from './growthHistory.js';
export * from './measurementInput.js';
export * from './wording.js';
