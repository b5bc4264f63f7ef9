export * from './rates.js';
export * from './shares.js';
export * from './trip.js';
