export * from './csv.js';
export * from './digest.js';
export * from './summary.js';
export * from './usage.js';
