import { lightFormat } from 'date-fns/lightFormat';
import { HOUR_MS, MINUTE_MS } from '../basics/days.js';
import { ascending, sumOf } from '../basics/lists.js';
import { Refusal } from '../basics/refusal.js';
import { hasEnded, spanOf } from './spans.js';

const LONGEST_GAP_MS = 2 * HOUR_MS;
const MOST_RECORDINGS = 50;
const DEEPEST_MERGE = 12;

export const plainNameOf = ({ startAt }) =>
  `the drive of ${lightFormat(new Date(startAt), 'yyyy-MM-dd, h:mm a')}`;

export const inOrderDriven = (drives) =>
  drives
    .map((drive) => ({ drive, ...spanOf(drive) }))
    .sort((a, b) => a.from - b.from || a.to - b.to || ascending(a.drive.id, b.drive.id))
    .map(({ drive }) => drive);

export const neighbours = (items) => items.slice(1).map((later, index) => [items[index], later]);

export const gapBetween = (earlier, later) => spanOf(later).from - spanOf(earlier).to;

const recordingsIn = ({ parts }) => (parts ? sumOf(parts, recordingsIn) : 1);

const mergeDepth = ({ parts }) => (parts ? 1 + Math.max(...parts.map(mergeDepth)) : 0);

function pairRefusal([earlier, later], nameOf) {
  const refuse = (code, reason) =>
    new Refusal(code, `Can’t merge ${nameOf(earlier)} with ${nameOf(later)}: ${reason}.`, {
      ids: [earlier.id, later.id],
    });
  const gap = gapBetween(earlier, later);
  if (earlier.vehicleId !== later.vehicleId) {
    return refuse('different_vehicles', 'they were not driven in the same vehicle');
  }
  if (gap < 0) return refuse('overlap', 'their times overlap. Crop one of them first');
  if (gap < LONGEST_GAP_MS) return null;
  const apart = `${Math.floor(gap / HOUR_MS)} h ${Math.floor((gap % HOUR_MS) / MINUTE_MS)} min`;
  return refuse('gap_too_long', `they are ${apart} apart, and the gap must be under 2 hours`);
}

/** Why these drives can't be merged, or null if they can. It needs no tracks. */
export function mergeRefusal(drives, nameOf = plainNameOf) {
  if (!Array.isArray(drives) || drives.length < 2) {
    return new Refusal('too_few_drives', 'Choose at least two drives to merge.');
  }
  if (drives.some((drive) => Number.isNaN(Date.parse(drive?.startAt)))) {
    return new Refusal('not_a_drive', 'A drive with no start time can’t be merged.');
  }
  const refuse = (code, drive, reason) =>
    new Refusal(code, `Can’t merge ${nameOf(drive)}: ${reason}.`, { ids: [drive.id] });
  for (const drive of drives) {
    if (!hasEnded(drive)) return refuse('still_recording', drive, 'it is still recording');
    if (drive.deletedAt) return refuse('deleted', drive, 'it has been deleted');
    if (mergeDepth(drive) >= DEEPEST_MERGE) {
      const reason = `it was merged ${DEEPEST_MERGE} times over. Unmerge it, then merge all at once`;
      return refuse('merged_too_often', drive, reason);
    }
  }
  if (sumOf(drives, recordingsIn) > MOST_RECORDINGS) {
    return new Refusal('too_many_drives', `A merge can hold at most ${MOST_RECORDINGS} drives.`);
  }
  const refusals = neighbours(inOrderDriven(drives)).map((pair) => pairRefusal(pair, nameOf));
  return refusals.find(Boolean) ?? null;
}
