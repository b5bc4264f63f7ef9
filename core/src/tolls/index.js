export { assembleTolls, plazaIdOf, TOLLS_VERSION } from './tables.js';
