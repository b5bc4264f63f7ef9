import { readFileSync } from 'node:fs';
import Papa from 'papaparse';
import { sharedPath } from './shared.js';

/** Two years of DOE's figures, each with its `source_id`. A test that calls this is `needsShared`. */
export const publishedObservations = () =>
  Papa.parse(readFileSync(sharedPath('prices/observations.csv'), 'utf8'), {
    header: true,
    dynamicTyping: true,
    skipEmptyLines: true,
  }).data;

/** Rows as sorted lines, for comparing two sets of them. */
export const asLines = (rows) =>
  rows
    .map(({ region, city, grade, date, low, high, common }) =>
      [region, city, grade, date, low, high, common].join(),
    )
    .sort();
