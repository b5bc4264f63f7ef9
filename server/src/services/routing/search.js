import { metresBetween, sumOf } from '#core';
import { segmentsOf } from './lines.js';
import { decodeShape, pointsOf, sampleSegments } from './shape.js';

/** How far from a road a point may be. The outline's roads are few, and only roughly placed. */
export const ROAD_WITHIN_M = { osm: 3000, outline: 6000 };

const SAMPLES_OF_A_LEG = 100;
const NO_ANSWER = [171, 442];

/** Detail for every edge, which takes the engine a fifth of its time and is never sent on. */
const UNUSED_DETAIL = [
  'edge.names',
  'edge.begin_heading',
  'edge.end_heading',
  'edge.tagged_values',
  'edge.speeds_faded',
  'edge.speeds_non_faded',
  'edge.levels',
  'edge.landmarks',
  'edge.conditional_speed_limits',
  'edge.lane_connectivity',
  'node.admin_index',
  'node.time_zone',
  'node.transition_time',
];

/** A point as the engine takes it. Left alone, it would put a point at sea on a passing ferry. */
export const locationOf = (map, { lat, lng, search_filter, ...options }) => ({
  lat,
  lon: lng,
  search_cutoff: ROAD_WITHIN_M[map.kind],
  search_filter: { exclude_ferry: true, ...search_filter },
  ...options,
});

function kmAfloat(map, shape) {
  const segments = map.ferries
    .stretchesOf(shape)
    .flatMap(({ from, to }) =>
      segmentsOf({ points: pointsOf(shape.subarray(2 * from, 2 * to + 2)) }),
    );
  return sumOf(segments, (segment) => metresBetween(...segment)) / 1000;
}

function readLeg(map, { summary, legs }) {
  const shape = decodeShape(legs[0].shape);
  const samples = sampleSegments(shape, SAMPLES_OF_A_LEG);
  return {
    km: summary.length,
    minutes: summary.time / 60,
    hasFerry: summary.has_ferry,
    ferryKm: summary.has_ferry ? kmAfloat(map, shape) : 0,
    shape,
    samples,
    sampledRoads: samples.map((segment) => map.roadNamesOf(shape, segment)[0]),
    stretches: map.expressways.stretchesOf(shape),
  };
}

/** One call to the engine. Resolves to its ways through `points`, or to none if it finds none. */
export async function searchLegs(map, points, options) {
  const engine = await map.engine();
  try {
    const { trip, alternates = [] } = await engine.route({
      locations: points.map((point) => locationOf(map, point)),
      directions_type: 'none',
      filters: { action: 'exclude', attributes: UNUSED_DETAIL },
      ...options,
    });
    return [{ trip }, ...alternates].map((answer) => readLeg(map, answer.trip));
  } catch (error) {
    if (NO_ANSWER.includes(error.code)) return [];
    throw error;
  }
}
