import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { deserialize, serialize } from 'node:v8';
import { mapEntries } from '../places/entries.js';
import { buildGazetteer } from '../places/gazetteer.js';
import { indexRoadNames } from '../routing/mainRoads.js';

/** Raised when a map built by the release before would be misread. */
export const MAP_FORMAT = 1;

const indexIn = (folder) => join(folder, 'index.bin');

export async function writeIndex(folder, id, { places, boundaries, roads, ...ways }) {
  const index = {
    id,
    ...ways,
    roads: indexRoadNames(roads),
    places: buildGazetteer(mapEntries(places, boundaries)),
  };
  await writeFile(indexIn(folder), serialize({ format: MAP_FORMAT, ...index }), { flush: true });
}

export async function readIndex(folder) {
  const { format, ...index } = deserialize(await readFile(indexIn(folder)));
  if (format !== MAP_FORMAT) throw new Error('another release built it');
  return index;
}
