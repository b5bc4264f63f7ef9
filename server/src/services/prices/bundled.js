import { createRequire } from 'node:module';
import { observationsOf } from '#core';

export const bundledObservations = observationsOf(
  createRequire(import.meta.url)('../../../../data/prices.json'),
);
