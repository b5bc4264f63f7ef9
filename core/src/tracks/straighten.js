import { METRES_PER_DEGREE, metresBetween, RADIANS_PER_DEGREE } from '../basics/geo.js';
import { roundTo } from '../basics/numbers.js';
import { SHORTEST_STEP_M } from './distance.js';

const SHIFT_PER_ACCURACY = 0.5;
const LEAST_SHIFT_M = 0.5;
/** Over a longer chord, sideways error adds less than cut corners take away. */
const LONGEST_CHORD_M = 110;
/** An offset above either of these is a corner. */
const WIGGLE_PER_CHORD = 0.35;
const WIGGLE_PER_ACCURACY = 1.5;
/** Two turns to the same side are a bend in the road, if the first is at least this sharp. */
const GENTLEST_BEND = 0.025;

/** The furthest that straightening moves a point. */
export const mostShiftM = ({ accuracy }) => SHIFT_PER_ACCURACY * (accuracy ?? 0);

/** How far `along` the chord from `before` to `after` a point lies, and how far `aside`, as shares of it. */
function placeOnChord(before, point, after) {
  const squeeze = Math.cos(point.lat * RADIANS_PER_DEGREE);
  const [north, east] = [after.lat - before.lat, (after.lng - before.lng) * squeeze];
  const [up, across] = [point.lat - before.lat, (point.lng - before.lng) * squeeze];
  const squared = north * north + east * east;
  return {
    along: (up * north + across * east) / squared,
    aside: (across * north - up * east) / squared,
    chordM: Math.sqrt(squared) * METRES_PER_DEGREE,
  };
}

/** `point` without the sideways error that would lengthen the track. Corners and bends stay. */
export function straightened(earlier, before, point, fix) {
  const { along, aside, chordM } = placeOnChord(before, point, fix);
  const offsetM = Math.abs(aside) * chordM;
  const widestM = Math.min(WIGGLE_PER_CHORD * chordM, WIGGLE_PER_ACCURACY * fix.accuracy);
  const isWiggle = along > 0 && along < 1 && chordM <= LONGEST_CHORD_M && offsetM <= widestM;
  const shiftM = Math.min(offsetM, mostShiftM(fix));
  if (!isWiggle || shiftM < LEAST_SHIFT_M) return point;
  if (earlier && placeOnChord(earlier, before, point).aside * Math.sign(aside) > GENTLEST_BEND) {
    return point;
  }

  function shifted(axis) {
    const foot = before[axis] + (fix[axis] - before[axis]) * along;
    return roundTo(point[axis] + ((foot - point[axis]) * shiftM) / offsetM, 6);
  }
  const moved = { lat: shifted('lat'), lng: shifted('lng'), t: point.t };
  return metresBetween(before, moved) >= SHORTEST_STEP_M ? moved : point;
}
