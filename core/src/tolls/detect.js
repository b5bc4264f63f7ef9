import { philippineDay } from '../basics/days.js';
import { METRES_PER_DEGREE, metresBetween } from '../basics/geo.js';
import { remembered } from '../basics/remember.js';
import { isPosition } from '../tracks/plausible.js';
import { priceCrossing } from './fares.js';
import { withLevel } from './levels.js';
import { joinOpenCrossings } from './seams.js';
import { readStretch } from './stretch.js';
import { crossingOf } from './trips.js';

/** Points are read about 60 m apart: nearer ones add work, and repeat the same error. */
const SAMPLE_DEGREES = 60 / METRES_PER_DEGREE;
const SAMPLES_PER_UPDATE = 4;
/** A break that the car did not move in hides no road. */
const UNMOVED_M = 30;

/** Booths that are in doubt, and have no fare between them, are no sign of a trip. */
const isCredible = ({ reason, fare }) => reason !== 'booth' || fare !== null;

/**
 * Reads a track point by point, at a cost that does not grow with it. `crossings()` may lag a few
 * hundred metres behind; `finish()` gives those of the whole track.
 */
export function createCrossingReader(tolls, options) {
  const planned = options?.plannedCrossings ?? [];
  const earlier = [];
  let day, stretch, sampled, latest;
  let shown = [];
  let unshown = 0;

  const priced = remembered((trip) =>
    priceCrossing(crossingOf(withLevel(trip, planned)), tolls, day),
  );

  function sample(point) {
    stretch.take(point);
    sampled = point;
    unshown += 1;
  }

  function endStretch() {
    if (latest !== sampled) sample(latest);
    earlier.push(...stretch.trips());
    stretch = null;
  }

  function push(point) {
    if (!isPosition(point)) return;
    if (point.resumed && stretch && metresBetween(latest, point) > UNMOVED_M) endStretch();
    latest = point;
    if (stretch) {
      const north = point.lat - sampled.lat;
      const east = point.lng - sampled.lng;
      if (north * north + east * east >= SAMPLE_DEGREES * SAMPLE_DEGREES) sample(point);
    } else {
      day ??= philippineDay(point.t);
      stretch = readStretch(point, tolls, planned);
      sampled = point;
    }
  }

  function update() {
    const trips = [...earlier, ...(stretch?.trips() ?? [])];
    shown = joinOpenCrossings(trips.map(priced).filter(isCredible), tolls, day);
    unshown = 0;
    return shown;
  }

  function finish() {
    if (stretch) endStretch();
    return update();
  }

  return { push, crossings: () => (unshown < SAMPLES_PER_UPDATE ? shown : update()), finish };
}

/** A track's crossings, priced on its date. `plannedCrossings` settle a doubt about stacked roads. */
export function detectCrossings(points, tolls, options) {
  const reader = createCrossingReader(tolls, options);
  points.forEach(reader.push);
  return reader.finish();
}
