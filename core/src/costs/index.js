export * from './rates.js';
export * from './trip.js';
