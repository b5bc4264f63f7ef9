import { readFileSync } from 'node:fs';
import { assembleTolls } from '#core';
import { checkTollFiles } from './check.js';

const FILES = ['systems', 'plazas', 'fares', 'sources'];

const readTable = (name) =>
  JSON.parse(readFileSync(new URL(`../../../../data/tolls/${name}.json`, import.meta.url), 'utf8'));

export const readTollFiles = () => Object.fromEntries(FILES.map((name) => [name, readTable(name)]));

let tables;

/** The body of `GET /tolls` without lines. */
export function loadTollTables() {
  tables ??= assembleTolls(checkTollFiles(readTollFiles()));
  return tables;
}
