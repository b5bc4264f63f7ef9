import { metresBetween } from '../basics/geo.js';
import { SHORTEST_STEP_M } from './distance.js';
import { straightened } from './straighten.js';

const WANDER_MS = 30_000;
const FULLY_WANDERED_MS = 4 * WANDER_MS;
const DRIFT_PER_ACCURACY = 5;
const LEAST_DRIFT_M = 30;
const MOST_DRIFT_M = 100;
const STANDSTILL_M_PER_S = 0.3;

export const samePlace = (a, b) => a.lat === b.lat && a.lng === b.lng;

/** A receiver's speed comes from Doppler shift, so it stays true while its position drifts. */
const reportsStandstill = ({ speed }) => speed !== null && speed >= 0 && speed < STANDSTILL_M_PER_S;

/** How far a still phone's position can wander: little in a second, its full error in a minute. */
function driftM(fix, ms) {
  const byAccuracy = Math.max(LEAST_DRIFT_M, DRIFT_PER_ACCURACY * (fix.accuracy ?? 0));
  const full = reportsStandstill(fix) ? MOST_DRIFT_M : Math.min(MOST_DRIFT_M, byAccuracy);
  return Math.max(SHORTEST_STEP_M, full * Math.sqrt(1 - Math.exp(-ms / WANDER_MS)));
}

/** The index at which the track reached the place of `points[index]`. A long stay is not walked whole. */
function arrivalIndex(points, index) {
  const point = points[index];
  let first = index;
  while (
    first > 0 &&
    !points[first].resumed &&
    point.t - points[first].t < FULLY_WANDERED_MS &&
    samePlace(points[first - 1], point)
  ) {
    first -= 1;
  }
  return first;
}

/**
 * The last point's final form, now that the next fix is known. It goes back to the place before it
 * if it may be mere drift, and is otherwise straightened.
 */
export function settledTip(points, fix) {
  const tip = points[points.length - 1];
  const before = points[points.length - 2];
  if (!before || tip.resumed) return tip;
  const arrival = arrivalIndex(points, points.length - 2);
  if (metresBetween(before, tip) < driftM(fix, tip.t - points[arrival].t)) {
    return { lat: before.lat, lng: before.lng, t: tip.t };
  }
  return straightened(points[arrival - 1], before, tip, fix);
}

/** The time of the last settled point from index `from` on that the car had moved to, or 0. */
export function lastMovedAt(points, from) {
  for (let index = points.length - 2; index >= Math.max(1, from); index -= 1) {
    if (!samePlace(points[index - 1], points[index])) return points[index].t;
  }
  return 0;
}
