import { readFileSync } from 'node:fs';
import { assembleTolls, METRES_PER_DEGREE, plazaIdOf } from '../../src/index.js';
import { simulateDrive } from '../../src/tracks/simulate.js';

export const CAR = { id: 'car', name: 'Vios', type: 'petrol', kmPerL: 12 };

const table = (name) => [
  name,
  JSON.parse(readFileSync(new URL(`../../../data/tolls/${name}.json`, import.meta.url))),
];

export const TOLLS = assembleTolls(
  Object.fromEntries(['systems', 'plazas', 'fares', 'sources'].map(table)),
);

const EXACT = { errorM: 0, jitterM: 0, stops: 0, crawls: 0, everySeconds: 10 };

/** A track that passes no toll road. */
export const northFor = (km) =>
  simulateDrive(
    [0, km].map((along) => ({ lat: 16 + (1000 * along) / METRES_PER_DEGREE, lng: 121.3 })),
    EXACT,
  );

export const plazaOf = (expressway, name) =>
  TOLLS.plazas.find(({ id }) => id === plazaIdOf(expressway, name));

export const pastPlazas = (expressway, ...names) =>
  simulateDrive(
    names.map((name) => plazaOf(expressway, name)),
    EXACT,
  );
