import { metresBetween } from '../basics/geo.js';
import { LONGEST_STEP_MS, stepVariance } from './receiver.js';

// Fitted by least squares to simulated drives on real roads.
const CORNER_PER_DETOUR = 0.5;
const ZIGZAG_PER_DETOUR = 5;
const ZIGZAG_PER_VARIANCE = 1.25;

const STRAIGHT = { extraM: 0, asideM: 0 };

/**
 * What a track's turn at `point` says of the road. Straight steps cut a corner short, so a real turn
 * has a positive `extraM`. One that the receiver's error can explain is a zigzag, and has a negative
 * one. `asideM` is about how far the point lies from the line between its neighbours.
 */
export function bendAt(before, point, fix, { inM, outM }) {
  const outMs = fix.t - point.t;
  if (point.t - before.t > LONGEST_STEP_MS || outMs > LONGEST_STEP_MS) return STRAIGHT;
  const detourM = inM + outM - metresBetween(before, fix);
  if (detourM <= 0) return STRAIGHT;
  const meanM = (inM + outM) / 2;
  const zigzagM = Math.min(
    ZIGZAG_PER_DETOUR * detourM,
    (ZIGZAG_PER_VARIANCE * stepVariance(fix, outMs)) / meanM,
  );
  return {
    extraM: CORNER_PER_DETOUR * detourM - zigzagM,
    asideM: Math.sqrt((detourM * inM * outM) / meanM),
  };
}
