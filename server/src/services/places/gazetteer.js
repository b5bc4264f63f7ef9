import { KINDS } from './kinds.js';
import { wordsOf } from './words.js';

/** A row's words come in three runs: its name; its kind, town and province; neighbouring towns. */
export const RUNS = 3;

const KIND_NAMES = Object.keys(KINDS);

/** Lists of numbers as one array, `items`, with list `n` from `starts[n]` up to `starts[n + 1]`. */
function pack(lists) {
  const starts = new Uint32Array(lists.length + 1);
  lists.forEach((list, index) => (starts[index + 1] = starts[index] + list.length));
  const items = new Uint32Array(starts.at(-1));
  lists.forEach((list, index) => items.set(list, starts[index]));
  return { starts, items };
}

function runsOf({ foundAs, kind, detail, neighbours = '' }) {
  const seen = new Set();
  const setting = `${KINDS[kind].words} ${detail.replace(/^\d+ km \w+ of/, 'near')}`;
  return [foundAs, setting, `${neighbours} ${detail}`].map((text) =>
    wordsOf(text).filter((word) => !seen.has(word) && seen.add(word)),
  );
}

/**
 * A word index of entries, one row for each name, weightiest first. It is flat arrays, so that a
 * country's is built once with its map, loads in a moment and takes little memory.
 */
export function buildGazetteer(entries) {
  const rows = entries
    .flatMap((entry) => entry.names.map((foundAs) => ({ ...entry, foundAs })))
    .sort((a, b) => b.weight - a.weight);
  const runs = rows.flatMap(runsOf);
  const words = [...new Set(runs.flat())].sort();
  const wordIds = new Map(words.map((word, id) => [word, id]));
  const numbered = runs.map((run) => run.map((word) => wordIds.get(word)));
  const rowsByWord = words.map(() => []);
  numbered.forEach((run, at) => run.forEach((id) => rowsByWord[id].push(Math.floor(at / RUNS))));
  const details = [...new Set(rows.map(({ detail }) => detail))];
  const detailIds = new Map(details.map((detail, id) => [detail, id]));
  return {
    words,
    wordIds,
    runs: pack(numbered),
    rowsByWord: pack(rowsByWord),
    names: rows.map(({ name }) => name),
    details,
    detailIds: Uint32Array.from(rows, ({ detail }) => detailIds.get(detail)),
    kinds: Uint8Array.from(rows, ({ kind }) => KIND_NAMES.indexOf(kind)),
    weights: Float32Array.from(rows, ({ weight }) => weight),
    lats: Float64Array.from(rows, ({ lat }) => lat),
    lngs: Float64Array.from(rows, ({ lng }) => lng),
  };
}

export function placeAt({ names, details, detailIds, kinds, lats, lngs }, row) {
  const [name, detail] = [names[row], details[detailIds[row]]];
  const label = detail ? `${name}, ${detail}` : name;
  return { label, lat: lats[row], lng: lngs[row], name, detail, kind: KIND_NAMES[kinds[row]] };
}
