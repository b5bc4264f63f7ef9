import { metresBetween } from '../basics/geo.js';
import { SHORTEST_STEP_M } from './distance.js';

const MOST_POINTS = 600;

/** A growing track as a line that a map can redraw on every fix: its points spread out as it grows. */
export function createSketch() {
  let spacingM = SHORTEST_STEP_M;
  let line = [];
  let latest;

  function add(point) {
    if (point.resumed && latest && latest !== line.at(-1)) line.push(latest);
    if (!latest || point.resumed || metresBetween(line.at(-1), point) >= spacingM) line.push(point);
    latest = point;
  }

  return {
    push(point) {
      if (line.length > MOST_POINTS && latest === line.at(-1)) {
        const crowded = line;
        [spacingM, line, latest] = [2 * spacingM, [], undefined];
        crowded.forEach(add);
      }
      add(point);
    },
    upTo: (tip) => line.concat(tip),
  };
}
