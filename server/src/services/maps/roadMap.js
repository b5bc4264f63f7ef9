import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { access, open, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { deserialize, serialize } from 'node:v8';
import { Refusal } from '#core';
import { mapEntries } from '../places/entries.js';
import { buildGazetteer } from '../places/gazetteer.js';
import { openEngine } from '../routing/engine.js';
import { indexExpressways } from '../routing/expressways.js';
import { indexRoadNames } from '../routing/mainRoads.js';
import { segmentFinder } from '../routing/segments.js';
import { readExtract } from './extract.js';
import { readTable } from './tables.js';
import { buildTiles, tilesIn } from './tiles.js';

/** Raised when a map built by the release before would be misread. */
const FORMAT = 1;

const indexIn = (folder) => join(folder, 'index.bin');

/** The same for as long as building this extract would give the same map. */
export async function mapIdOf(file) {
  const hash = createHash('sha256').update(JSON.stringify([FORMAT, readTable('roadSpeeds')]));
  for await (const chunk of createReadStream(file)) hash.update(chunk);
  return hash.digest('hex').slice(0, 16);
}

export async function writeIndex(folder, id, { places, roads, expressways }) {
  const index = {
    format: FORMAT,
    id,
    expressways,
    roads: indexRoadNames(roads),
    places: buildGazetteer(mapEntries(places)),
  };
  await writeFile(indexIn(folder), serialize(index), { flush: true });
}

/** Fills an empty folder from an extract. `onProgress` gets the share done, from 0 to 1. */
export async function buildRoadMap({ file, id, folder }, { signal, onProgress }) {
  const failure = new AbortController();
  const shares = [0, 0];
  const watch = (job) => ({
    signal: AbortSignal.any([failure.signal, signal].filter(Boolean)),
    onProgress(share) {
      shares[job] = share;
      onProgress?.(0.2 * shares[0] + 0.8 * shares[1]);
    },
  });
  const jobs = [
    readExtract(file, watch(0)).then((extract) => writeIndex(folder, id, extract)),
    buildTiles(file, folder, watch(1)),
  ];
  // The reader names a fault better than the tile builder can, so it alone stops the other.
  jobs[0].catch(() => failure.abort());
  const failed = (await Promise.allSettled(jobs)).find(({ reason }) => reason);
  if (failed) throw failed.reason;
  const tiles = await open(tilesIn(folder), 'r+');
  await tiles.sync().finally(() => tiles.close());
}

/** A map as the rest of the server sees it. */
export const describeMap = ({ expressways, roads, ...facts }) => ({
  ...facts,
  ...indexExpressways(expressways),
  expresswayWays: () => expressways,
  roadNameOf: segmentFinder(roads.segments, roads.names),
});

export async function loadRoadMap(folder) {
  const { format, ...index } = await access(tilesIn(folder))
    .then(() => readFile(indexIn(folder)))
    .then(deserialize)
    .catch(() => ({}));
  if (format !== FORMAT) {
    const message = `${folder} holds no road map that this release can read. Install the map again.`;
    throw new Refusal('bad_map', message);
  }
  const engine = await openEngine(tilesIn(folder));
  return describeMap({ kind: 'osm', folder, ...index, engine: async () => engine });
}
