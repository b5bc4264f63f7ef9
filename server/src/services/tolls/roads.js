import { foldText, groupBy, metresBetween, placesOfPlaza, plane, remembered, sumOf } from '#core';
import { loadTollTables } from './tables.js';

/** Both carriageways counted. A bridge or a spur with a name of its own is shorter. */
const SHORTEST_ROAD_M = 6000;
const AT_PLAZA_M = 150;

/** A ramp, or any other short way that belongs to the roads that it joins. */
const RAMP = {};

export const isExpresswayWay = ({ highway, toll }) =>
  highway === 'motorway' || highway === 'motorway_link' || (Boolean(highway) && toll === 'yes');

const isNamed = (roads, name) => Boolean(roads) && new RegExp(roads).test(foldText(name));

export function plazasBeside(ways) {
  const segments = ways.flatMap(({ points }) => plane.segmentsAlong(points));
  const near = plane.gridOf(segments, AT_PLAZA_M);
  const isBeside = (spot) =>
    near(spot).some((segment) => plane.squaredGap(segment, spot) < AT_PLAZA_M ** 2);
  return loadTollTables().plazas.filter((plaza) =>
    placesOfPlaza(plaza).map(plane.toPlane).some(isBeside),
  );
}

/** "Skyway" names two systems, which meet between their nearest plazas. */
function nearestSystem(systems, { points }) {
  if (systems.length === 1) return systems[0];
  const middle = points[points.length >> 1];
  const metresTo = ({ id }) =>
    Math.min(
      ...loadTollTables()
        .plazas.filter(({ expressway }) => expressway === id)
        .flatMap(placesOfPlaza)
        .map((place) => metresBetween(place, middle)),
    );
  return systems.reduce((a, b) => (metresTo(b) < metresTo(a) ? b : a));
}

/** For a long road that no system names: the system whose plazas it joins, or else its own name. */
function unlistedRoad(name, ways) {
  const plazas = groupBy(plazasBeside(ways), ({ expressway }) => expressway);
  const joined = [...plazas.keys()].filter((id) => plazas.get(id).length > 1);
  if (joined.length === 1) return () => ({ expressway: joined[0] });
  return ({ tags }) => (tags.toll === 'yes' ? { expressway: name || 'Toll road' } : undefined);
}

function labellerFor(name, ways) {
  const systems = loadTollTables().systems.filter(({ roads }) => isNamed(roads, name));
  if (systems.length > 0) {
    return (way) => {
      const { id, deck } = nearestSystem(systems, way);
      return { expressway: id, deck: isNamed(deck?.roads, name) || undefined };
    };
  }
  const segments = ways.flatMap(({ points }) => plane.segmentsAlong(points));
  const isRoad = sumOf(segments, ({ length }) => length) >= SHORTEST_ROAD_M;
  return isRoad ? unlistedRoad(name, ways) : () => RAMP;
}

function labelRealWays(ways) {
  const nameOf = ({ tags }) =>
    tags.highway.endsWith('_link') ? null : (tags.name ?? tags.ref ?? '');
  return [...groupBy(ways, nameOf)].flatMap(([name, named]) => {
    const label = name === null ? () => RAMP : labellerFor(name, named);
    return named.map((way) => [way, label(way)]);
  });
}

function labelOutlineWay(way) {
  const { expressway, deck } = way.tags;
  return [way, { expressway, deck: Boolean(deck) || undefined }];
}

/** A Map from each way to its `{ expressway, deck }`, the same object for a road. Free roads have none. */
export const roadsOf = remembered((map) => {
  const ways = map.expresswayWays();
  const labels = map.kind === 'outline' ? ways.map(labelOutlineWay) : labelRealWays(ways);
  const roads = {};
  return new Map(
    labels
      .filter(([, road]) => road)
      .map(([way, road]) => [way, (roads[[road.expressway, road.deck]] ??= road)]),
  );
});
