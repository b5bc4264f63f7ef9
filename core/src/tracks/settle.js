import { METRES_PER_DEGREE, metresBetween, RADIANS_PER_DEGREE } from '../basics/geo.js';
import { roundTo } from '../basics/numbers.js';
import { SHORTEST_STEP_M } from './distance.js';

const WANDER_MS = 30_000;
const FULLY_WANDERED_MS = 4 * WANDER_MS;
const DRIFT_PER_ACCURACY = 5;
const LEAST_DRIFT_M = 50;
const MOST_DRIFT_M = 100;
const SHIFT_PER_ACCURACY = 0.6;
const LONGEST_STRAIGHTENED_M = 300;

export const samePlace = (a, b) => a.lat === b.lat && a.lng === b.lng;

/** The furthest that straightening moves a point. */
export const mostShiftM = ({ accuracy }) => SHIFT_PER_ACCURACY * (accuracy ?? 0);

/** How far a still phone's position can wander: little in a second, its full error in a minute. */
function driftM({ accuracy }, ms) {
  const full = Math.max(LEAST_DRIFT_M, DRIFT_PER_ACCURACY * (accuracy ?? 0));
  const grown = Math.sqrt(1 - Math.exp(-ms / WANDER_MS));
  return Math.max(SHORTEST_STEP_M, Math.min(MOST_DRIFT_M, full) * grown);
}

/** When the track reached the place of `points[index]`, looking back no further than `withinMs`. */
export function arrivedAt(points, index, withinMs) {
  const point = points[index];
  let first = index;
  while (
    first > 0 &&
    !points[first].resumed &&
    point.t - points[first].t < withinMs &&
    samePlace(points[first - 1], point)
  ) {
    first -= 1;
  }
  return points[first].t;
}

/** `point`, moved at most `mostM` towards the line between its neighbours. */
function straightened(before, point, after, mostM) {
  const squeeze = Math.cos(point.lat * RADIANS_PER_DEGREE) ** 2;
  const north = after.lat - before.lat;
  const east = after.lng - before.lng;
  const chord = north * north + east * east * squeeze;
  const along =
    ((point.lat - before.lat) * north + (point.lng - before.lng) * east * squeeze) / chord;
  const between = along > 0 && along < 1;
  if (!between || Math.sqrt(chord) * METRES_PER_DEGREE > LONGEST_STRAIGHTENED_M) return point;

  const foot = { lat: before.lat + north * along, lng: before.lng + east * along };
  const offset = metresBetween(point, foot);
  const shift = Math.min(offset, mostM);
  if (shift < 0.5) return point;
  const towards = (axis) => roundTo(point[axis] + ((foot[axis] - point[axis]) * shift) / offset, 6);
  const moved = { lat: towards('lat'), lng: towards('lng'), t: point.t };
  return metresBetween(before, moved) >= SHORTEST_STEP_M ? moved : heldAt(before, point);
}

const heldAt = ({ lat, lng }, { t }) => ({ lat, lng, t });

/**
 * The last point's final form, now that the next fix is known. It goes back to the place before it
 * if it may be mere drift. Otherwise it loses its sideways error, which would lengthen the track.
 */
export function settledTip(points, fix) {
  const tip = points[points.length - 1];
  const before = points[points.length - 2];
  if (!before || tip.resumed) return tip;
  const waited = tip.t - arrivedAt(points, points.length - 2, FULLY_WANDERED_MS);
  if (metresBetween(before, tip) < driftM(fix, waited)) return heldAt(before, tip);
  return straightened(before, tip, fix, mostShiftM(fix));
}
