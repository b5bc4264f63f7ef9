import { philippineDay } from '../basics/days.js';
import { metresBetween } from '../basics/geo.js';
import { detectCrossings } from './detect.js';
import { doubtOf, priceCrossing } from './fares.js';
import { headingBetween } from './plane.js';
import { linked, nearestPlaza, plazasOnLevel } from './plazas.js';
import { crossingOf, openAt, withinOnePlaza } from './trips.js';

const HEADING_OVER_M = 300;

/** The nearest point that is well away from `points[index]`, in strides that double past a long stop. */
function pointAway(points, index, direction) {
  let stride = direction;
  const isNear = (other) => other && metresBetween(points[index], other) < HEADING_OVER_M;
  while (isNear(points[index + stride])) stride *= 2;
  return points[index + stride] ?? points.at(direction > 0 ? -1 : 0);
}

function cutEnd(points, index, plazas) {
  const point = points[index];
  const heading = headingBetween(pointAway(points, index, -1), pointAway(points, index, 1));
  const { plaza } = nearestPlaza(plazas, point);
  return { plaza, t: point.t, open: openAt({ ...point, heading }) };
}

/**
 * Reads a track once, and makes a function that gives the crossings between any two of its indexes
 * at once. One that is cut through has an open end there, at the nearest plaza.
 */
export function prepareCrossings(points, tolls, options) {
  const crossings = detectCrossings(points, tolls, options);
  const { plazas, systems } = linked(tolls);

  function pieceOf(crossing, first, last) {
    const { expressway, entryAt, exitAt, openEntry, openExit } = crossing;
    const [from, to] = [plazas.get(crossing.entryPlazaId), plazas.get(crossing.exitPlazaId)];
    const system = systems.get(expressway);
    const choices = system ? plazasOnLevel(system, [from, to].includes(system.deck?.plaza)) : [];
    const cutAt = (index) => cutEnd(points, index, choices);
    const entry =
      entryAt < points[first].t ? cutAt(first) : { plaza: from, t: entryAt, open: openEntry };
    const exit = points[last].t < exitAt ? cutAt(last) : { plaza: to, t: exitAt, open: openExit };
    const trip = { expressway, entry, exit, reason: doubtOf(crossing) };
    const piece = system && entry.plaza === exit.plaza ? withinOnePlaza(trip) : trip;
    return piece ? priceCrossing(crossingOf(piece), tolls, philippineDay(points[0].t)) : [];
  }

  return (first, last) =>
    crossings.flatMap((crossing) => {
      const [from, to] = [points[first].t, points[last].t];
      if (from <= crossing.entryAt && crossing.exitAt <= to) return crossing;
      return from < crossing.exitAt && crossing.entryAt < to ? pieceOf(crossing, first, last) : [];
    });
}
