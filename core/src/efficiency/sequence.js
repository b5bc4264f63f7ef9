import { dayOf } from '../basics/days.js';
import { ascending } from '../basics/lists.js';

/** Within a day the odometer gives the order, and at one reading the full fill comes last. */
const inDrivingOrder = (a, b) =>
  ascending(a.day, b.day) ||
  a.entry.odometerKm - b.entry.odometerKm ||
  ascending(a.entry.date, b.entry.date) ||
  ascending(a.entry.full, b.entry.full) ||
  b.entry.amount - a.entry.amount ||
  ascending(a.entry.id, b.entry.id);

const isSameFill = (a, b) =>
  a.odometerKm === b.odometerKm &&
  a.full === b.full &&
  Math.abs(a.amount - b.amount) < 0.01 &&
  dayOf(a.date) === dayOf(b.date);

const NO_RUN = { length: 0, lateness: 0 };

const better = (a = NO_RUN, b = NO_RUN) =>
  (b.length - a.length || a.lateness - b.lateness) > 0 ? b : a;

/**
 * The most entries whose odometers never go backwards, so that one typo doesn't condemn all that
 * follow it. Between equals, the entry edited last gives way. `runs` is a Fenwick tree.
 */
function longestForwardRun(entries) {
  const runs = [];
  const byOdometer = entries
    .map((entry, place) => ({ entry, place }))
    .sort((a, b) => a.entry.odometerKm - b.entry.odometerKm || a.place - b.place);
  let longest = NO_RUN;
  for (const { entry, place } of byOdometer) {
    let before = NO_RUN;
    for (let at = place; at > 0; at -= at & -at) before = better(before, runs[at]);
    const lateness = before.lateness + (Date.parse(entry.updatedAt) || 0) + place;
    const run = { entry, before, length: before.length + 1, lateness };
    for (let at = place + 1; at <= entries.length; at += at & -at) runs[at] = better(runs[at], run);
    longest = better(longest, run);
  }
  const kept = new Set();
  for (let run = longest; run.entry; run = run.before) kept.add(run.entry);
  return kept;
}

/**
 * One log's entries: all of them `ordered` oldest first, the `sound` ones among them, the `repeats`
 * of another entry, and the `clashes` whose odometer goes against the dates.
 */
export function sequenceLog(entries) {
  const ordered = entries
    .map((entry) => ({ entry, day: dayOf(entry.date) }))
    .sort(inDrivingOrder)
    .map(({ entry }) => entry);
  const distinct = [];
  const repeats = [];
  let previous = null;
  let forward = true;
  for (const entry of ordered) {
    if (previous && isSameFill(previous, entry)) {
      repeats.push(entry);
      continue;
    }
    if (previous && entry.odometerKm < previous.odometerKm) forward = false;
    distinct.push(entry);
    previous = entry;
  }
  if (forward) return { ordered, sound: distinct, repeats, clashes: [] };
  const kept = longestForwardRun(distinct);
  return {
    ordered,
    sound: distinct.filter((entry) => kept.has(entry)),
    repeats,
    clashes: distinct.filter((entry) => !kept.has(entry)),
  };
}

/** The first index of a sorted list at which `isPast` holds, or the list's length. */
export function firstWhere(sorted, isPast) {
  let [low, high] = [0, sorted.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if (isPast(sorted[middle])) high = middle;
    else low = middle + 1;
  }
  return low;
}

/** The entry among the `sound` ones that is earlier with a higher odometer, or later with a lower. */
export function clashingEntry(sound, { date, odometerKm }) {
  const day = dayOf(date);
  const earlier = sound[firstWhere(sound, (entry) => dayOf(entry.date) >= day) - 1];
  if (earlier?.odometerKm > odometerKm) return earlier;
  const later = sound[firstWhere(sound, (entry) => dayOf(entry.date) > day)];
  return later?.odometerKm < odometerKm ? later : undefined;
}

export const repeatedEntry = (sound, entry) => sound.find((other) => isSameFill(other, entry));
