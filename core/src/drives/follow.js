import { createCrossingReader } from '../tolls/index.js';
import { countUpTo } from '../tracks/accept.js';
import { createOdometer } from '../tracks/distance.js';
import { createSketch } from '../tracks/sketch.js';

function startReading(tolls, options) {
  const odometer = createOdometer();
  const tollReader = createCrossingReader(tolls, options);
  const sketch = createSketch();
  let readUntil = -Infinity;
  let distanceKm = 0;

  return function read(points) {
    // The last point waits, since the next fix can still move it.
    for (let index = countUpTo(points, readUntil); index < points.length - 1; index += 1) {
      const point = points[index];
      distanceKm = odometer(point);
      tollReader.push(point);
      sketch.push(point);
      readUntil = point.t;
    }
    return { distanceKm, crossings: tollReader.crossings(), line: sketch.upTo(points.slice(-1)) };
  };
}

/**
 * Makes a function that gives `{ distanceKm, crossings, line }` of a growing track, reading only
 * its new points. A fix that comes late is passed over here, and counts on the receipt.
 */
export function followTrack(tolls, options) {
  let read;
  let startedAt;
  return (points) => {
    if (!read || points[0]?.t !== startedAt) read = startReading(tolls, options);
    startedAt = points[0]?.t;
    return read(points);
  };
}
