export * from '../../src/tracks/simulate.js';
