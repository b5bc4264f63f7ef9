export * from './inUse.js';
