import { metresAlong, squaredGap } from '../plane.js';
import { ON_LINE_M, UNKNOWN_STREET_M } from './network.js';

/** Over a longer step, the line between two samples no longer shows which way the car faces. */
const LONGEST_STRAIGHT_STEP_M = 300;

/** The nearest spot on each line that the car may be on. `gap` is in square metres. */
export function spotsNear(network, sample, previous) {
  const segments = network.linesNear(sample);
  const spots = [];
  const isStraight = sample.step < LONGEST_STRAIGHT_STEP_M;
  const east = isStraight ? sample.x - previous.x : 0;
  const north = isStraight ? sample.y - previous.y : 0;
  let last = null;
  for (let index = 0; index < segments.length; index += 1) {
    const segment = segments[index];
    const { line } = segment;
    // A ramp can turn right round within one step, so only a carriageway must face the car's way.
    if (line.road.expressway && segment.east * east + segment.north * north < 0) continue;
    const along = metresAlong(segment, sample);
    const gap = squaredGap(segment, sample, along);
    if (gap > ON_LINE_M * ON_LINE_M) continue;
    if (last?.line === line) {
      if (last.gap <= gap) continue;
      spots.pop();
    }
    const offset = segment.offset + along;
    last = { line, segment, offset, gap, sample, cost: Infinity, trail: null };
    spots.push(last);
  }
  return spots;
}

/** In square metres. */
export function gapToStreet(network, sample) {
  const segments = network.streetsNear(sample);
  let least = UNKNOWN_STREET_M * UNKNOWN_STREET_M;
  for (let index = 0; index < segments.length; index += 1) {
    const gap = squaredGap(segments[index], sample);
    if (gap < least) least = gap;
  }
  return least;
}
