export { acceptFixes } from './accept.js';
export { cumulativeKm, trackDistanceKm } from './distance.js';
