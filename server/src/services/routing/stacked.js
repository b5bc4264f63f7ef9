import { METRES_PER_DEGREE, metresBetween, sumOf } from '#core';

// The Skyway and the road beneath it cost different fares, but the engine seldom offers both: they
// share the rest of the trip. So the other one is asked for, through a point on it.

const SIDE_BY_SIDE_M = 35;
const SHORTEST_STACK_M = 3000;
/** On a trip forty times as long as the stack, the deck is no longer a choice of route. */
const LEAST_SHARE_OF_LEG = 1 / 40;

const isCarriageway = ({ tags }) => tags.highway === 'motorway';
const segmentsOf = ({ points }) => points.slice(1).map((to, at) => [points[at], to]);
const middleOf = ([a, b]) => ({ lat: (a.lat + b.lat) / 2, lng: (a.lng + b.lng) / 2 });
const step = (a, b) => [b.lat - a.lat, b.lng - a.lng];
const dot = (u, v) => u[0] * v[0] + u[1] * v[1];

/** Whether `other` passes the middle of `segment`, close by and in the same direction. */
function runsBeside(segment, other) {
  const [own, along] = [step(...segment), step(...other)];
  const toMiddle = step(other[0], middleOf(segment));
  const share = dot(toMiddle, along) / dot(along, along);
  const apart = Math.hypot(toMiddle[0] - share * along[0], toMiddle[1] - share * along[1]);
  return (
    share >= 0 &&
    share <= 1 &&
    apart * METRES_PER_DEGREE < SIDE_BY_SIDE_M &&
    dot(own, along) > 0.95 * Math.hypot(...own) * Math.hypot(...along)
  );
}

function findStack(way, map) {
  const segments = segmentsOf(way);
  const middle = segments[Math.floor(segments.length / 2)];
  const beside = map
    .waysNear(middleOf(middle), SIDE_BY_SIDE_M)
    .filter((other) => other !== way && isCarriageway(other))
    .flatMap(segmentsOf)
    .find((other) => runsBeside(middle, other));
  const metres = sumOf(segments, (segment) => metresBetween(...segment));
  return beside ? [{ metres, otherLevel: middleOf(beside) }] : [];
}

const stacks = new WeakMap();

function stackOf(way, map) {
  if (!stacks.has(way)) stacks.set(way, isCarriageway(way) ? findStack(way, map) : []);
  return stacks.get(way);
}

/** A point on the other level, half way along the part of a leg where expressways are stacked. */
export function pointOnOtherLevel(leg, map) {
  const stacked = leg.stretches.flatMap(({ way }) => stackOf(way, map));
  const metres = sumOf(stacked, (part) => part.metres);
  if (metres < Math.max(SHORTEST_STACK_M, 1000 * leg.km * LEAST_SHARE_OF_LEG)) return null;
  let passed = 0;
  return stacked.find((part) => (passed += part.metres) >= metres / 2).otherLevel;
}
