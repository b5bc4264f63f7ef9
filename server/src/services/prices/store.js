import { mkdir, readFile, rename, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { isDeepStrictEqual } from 'node:util';
import lockfile from 'proper-lockfile';
import { ascending } from '#core';
import { bundledObservations } from './bundled.js';
import { withKnownSpellings } from './names.js';

const NOTHING_SAVED = { version: 1, observations: [], addresses: [] };
const LOCKING = {
  realpath: false,
  stale: 30_000,
  retries: { retries: 240, minTimeout: 250, factor: 1 },
};

const keyOf = ({ region, city, grade, date }) => `${date}|${region}|${grade}|${city ?? ''}`;
const byKey = (rows) => new Map(rows.map((row) => [keyOf(row), row]));
const overlaid = (older, newer) => [...byKey([...older, ...newer]).values()];

function unlessMissing(error) {
  if (error.code !== 'ENOENT') throw error;
}

/**
 * The bundled observations, with imported ones over them. Imports are a file rather than a table
 * because the embedded database admits one process, and an import runs beside the server.
 */
export function openPriceStore(dataDir) {
  const file = join(dataDir, 'prices.json');
  let loaded;

  async function readSaved() {
    const saved = await readFile(file, 'utf8').then(JSON.parse).catch(unlessMissing);
    if (saved && saved.version !== NOTHING_SAVED.version) {
      throw new Error(`${file} has format ${saved.version}, which this release cannot read.`);
    }
    return saved ?? NOTHING_SAVED;
  }

  /** Newest week first. */
  async function all() {
    const found = await stat(file).catch(unlessMissing);
    const edition = `${found?.ino} ${found?.mtimeMs}`;
    if (loaded?.edition !== edition) {
      const rows = overlaid(bundledObservations, (await readSaved()).observations);
      loaded = { edition, rows: rows.sort((a, b) => ascending(b.date, a.date)) };
    }
    return loaded.rows;
  }

  async function merge(rows, address) {
    const saved = await readSaved();
    const known = byKey([...bundledObservations, ...saved.observations]);
    const changed = withKnownSpellings(rows, known.values()).filter(
      (row) => !isDeepStrictEqual(known.get(keyOf(row)), row),
    );
    if (changed.length > 0 || address) {
      const observations = overlaid(saved.observations, changed);
      const addresses = saved.addresses.concat(address ?? []);
      const text = JSON.stringify({ ...saved, observations, addresses });
      await writeFile(`${file}.new`, text, { flush: true });
      await rename(`${file}.new`, file);
    }
    return changed.length;
  }

  /**
   * Stores all of the rows or none, with the web address that they came from if there is one.
   * Resolves to how many were new or different.
   */
  async function add(rows, address) {
    await mkdir(dataDir, { recursive: true, mode: 0o700 });
    const unlock = await lockfile.lock(file, LOCKING);
    return merge(rows, address).finally(unlock);
  }

  return { all, add, addressesRead: async () => new Set((await readSaved()).addresses) };
}
