import { metresBetween } from '../basics/geo.js';
import { canReach, isDrivable, isPosition } from './plausible.js';

export const SHORTEST_STEP_M = 20;

/**
 * Makes a function that takes each point in turn, with the one after it, and gives the km so far.
 * A recorded track's steps are nil or at least `SHORTEST_STEP_M`, so for it this is their plain sum.
 * In unfiltered points, shorter steps are measured as one, and a stray point is passed over.
 */
export function createOdometer() {
  let anchor = null;
  let previous = null;
  let toAnchor = 0;
  let beyond = 0;

  function restartAt(point) {
    toAnchor += beyond;
    beyond = 0;
    anchor = point;
  }

  function advance(point, next) {
    if (point.resumed) previous = null;
    if (!isPosition(point)) return;
    if (previous) {
      const step = metresBetween(previous, point);
      if (isDrivable(step, point.t - previous.t)) {
        beyond = Math.max(beyond, previous === anchor ? step : metresBetween(anchor, point));
        if (beyond >= SHORTEST_STEP_M) restartAt(point);
      } else if (next && canReach(previous, next)) return;
      else restartAt(point);
    } else restartAt(point);
    previous = point;
  }

  return (point, next) => {
    advance(point, next);
    return (toAnchor + beyond) / 1000;
  };
}

/** The km driven on reaching each point. */
export function cumulativeKm(points) {
  const odometer = createOdometer();
  return points.map((point, index) => odometer(point, points[index + 1]));
}

export const trackDistanceKm = (points) => cumulativeKm(points).at(-1) ?? 0;
