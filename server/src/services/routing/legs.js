import { metresBetween } from '#core';
import { crossingsOfLeg } from '../tolls/legs.js';
import { explainNoRoute, WELL_JOINED } from './reach.js';
import { searchLegs } from './search.js';
import { pointsOf } from './shape.js';
import { pointOnOtherLevel } from './stacked.js';

const TOLLS_WITHIN_M = 15_000;
const MOST_SHARED = 0.8;
const TIE = { minutes: 2, share: 0.03 };
const OTHER_LEVEL_MOST_EXTRA = { minutes: 15, km: 5 };

export const isTollFree = ({ crossings }) => crossings.length === 0;

const byMinutes = (a, b) => a.minutes - b.minutes;

const crossingsOf = ({ shape, stretches }, map, day) =>
  stretches.length > 0 ? crossingsOfLeg({ points: pointsOf(shape), stretches }, map, day) : [];

const plazasOf = ({ crossings }) =>
  crossings.map(({ entryPlazaId, exitPlazaId }) => [entryPlazaId, exitPlazaId]).join();

/** The share of `leg`'s length that `other` also drives. */
function sharedWith(leg, other) {
  const keyAt = (shape, at) => (Math.imul(shape[at], 40_503) ^ shape[at + 1]) >> 1;
  const sampled = leg.samples.map((segment) => keyAt(leg.shape, 2 * segment + 2));
  const unseen = new Set(sampled);
  for (let at = 0; at < other.shape.length; at += 2) unseen.delete(keyAt(other.shape, at));
  return 1 - sampled.filter((key) => unseen.has(key)).length / sampled.length;
}

/**
 * The engine's first choice allows for ramps, merges and crowded streets, which its clock leaves out.
 * Another way that is ahead on the clock by a hair is therefore given the same time.
 */
function settleTie(leg, firstChoice) {
  const ahead = firstChoice.minutes - leg.minutes;
  const isTie = ahead > 0 && ahead < Math.max(TIE.minutes, TIE.share * leg.minutes);
  return isTie ? firstChoice.minutes : leg.minutes;
}

function mayPassTolls(map, [from, to]) {
  const middle = { lat: (from.lat + to.lat) / 2, lng: (from.lng + to.lng) / 2 };
  return map.waysNear(middle, metresBetween(from, to) / 2 + TOLLS_WITHIN_M).length > 0;
}

/** An end that lies on a toll road is moved to the nearest road that is free. */
function searchTollFree(map, ends) {
  const offTolls = { exclude_toll: true, max_road_class: 'trunk' };
  return searchLegs(
    map,
    ends.map((end) => ({ ...end, search_filter: offTolls })),
    { costing_options: { auto: { exclude_tolls: true } } },
  );
}

async function searchOtherLevel(map, [from, to], fastest) {
  const point = pointOnOtherLevel(fastest, map);
  const through = { ...point, type: 'through', node_snap_tolerance: 0 };
  const legs = point ? await searchLegs(map, [from, through, to]) : [];
  return legs.filter(
    ({ minutes, km }) =>
      minutes < fastest.minutes + OTHER_LEVEL_MOST_EXTRA.minutes &&
      km < fastest.km + OTHER_LEVEL_MOST_EXTRA.km,
  );
}

async function searchChoices(map, ends, day) {
  const searching = searchLegs(map, ends, { alternates: 2 });
  // Begun before it is known to be needed, so that the two searches run side by side.
  const earlyTollFree = mayPassTolls(map, ends) ? searchTollFree(map, ends) : null;
  earlyTollFree?.catch(() => {});
  const found = await searching;
  if (found.length === 0) return [];

  const priced = (legs) =>
    legs.map((leg) => ({
      ...leg,
      minutes: settleTie(leg, found[0]),
      crossings: crossingsOf(leg, map, day),
    }));
  const [fastest, ...alternates] = priced(found).sort(byMinutes);
  const chosen = [fastest];
  if (!isTollFree(fastest)) {
    const [untolled, otherLevel] = await Promise.all([
      earlyTollFree ?? searchTollFree(map, ends),
      searchOtherLevel(map, ends, fastest),
    ]);
    const tollFree = [...priced(untolled), ...alternates].filter(isTollFree).sort(byMinutes);
    const otherFare = priced(otherLevel).filter((leg) => plazasOf(leg) !== plazasOf(fastest));
    chosen.push(...tollFree.slice(0, 1), ...otherFare);
  }
  for (const leg of alternates)
    if (chosen.every((other) => sharedWith(leg, other) <= MOST_SHARED)) chosen.push(leg);
  return chosen;
}

/**
 * The really different ways between two points, priced, in the order in which they earn a place: the
 * fastest, the toll-free one, the other level of a stacked expressway, then other roads.
 */
export async function findLegs(map, ends, day) {
  const legs = await searchChoices(map, ends, day);
  if (legs.length > 0) return legs;
  const moved = ends.map((end) => ({ ...end, ...WELL_JOINED }));
  const fromJoinedRoads = await searchChoices(map, moved, day);
  if (fromJoinedRoads.length > 0) return fromJoinedRoads;
  throw await explainNoRoute(map, ends);
}
