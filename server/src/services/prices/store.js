import { mkdir, readFile, rename, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { isDeepStrictEqual } from 'node:util';
import lockfile from 'proper-lockfile';
import { ascending } from '#core';
import { bundledObservations } from './bundled.js';

const FORMAT_VERSION = 1;

const keyOf = ({ region, city, grade, date }) => JSON.stringify([region, city, grade, date]);
const byKey = (rows) => new Map(rows.map((row) => [keyOf(row), row]));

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

  async function readImported() {
    const saved = await readFile(file, 'utf8').catch(unlessMissing);
    return saved ? JSON.parse(saved).observations : [];
  }

  async function readAll() {
    const rows = byKey([...bundledObservations, ...(await readImported())]).values();
    return [...rows].sort((a, b) => ascending(b.date, a.date));
  }

  /** Newest week first. */
  async function all() {
    const found = await stat(file).catch(unlessMissing);
    const edition = `${found?.ino} ${found?.mtimeMs}`;
    if (loaded?.edition !== edition) loaded = { edition, rows: await readAll() };
    return loaded.rows;
  }

  /** Stores all of the rows or none, and resolves to how many were new or different. */
  async function add(rows) {
    await mkdir(dataDir, { recursive: true });
    const unlock = await lockfile.lock(file, { realpath: false, retries: 5 });
    try {
      const known = byKey(await all());
      const changed = [...byKey(rows).values()].filter(
        (row) => !isDeepStrictEqual(known.get(keyOf(row)), row),
      );
      if (changed.length > 0) {
        const observations = [...byKey([...(await readImported()), ...changed]).values()];
        await writeFile(`${file}.new`, JSON.stringify({ version: FORMAT_VERSION, observations }), {
          flush: true,
        });
        await rename(`${file}.new`, file);
      }
      return changed.length;
    } finally {
      await unlock();
    }
  }

  return { all, add };
}
