import polyline from '@mapbox/polyline';
import { groupBy, metresBetween } from '#core';
import { BEST_KNOWN, TOWNS } from '../places/towns.js';

const POINTS_APART_M = 400;

const CITIES = [...new Set([...BEST_KNOWN, ...TOWNS.filter(({ kind }) => kind === 'city')])];

/** Ways that follow one another, as single lines. */
function joinWays(ways) {
  const startingAt = groupBy(ways, ({ nodeIds }) => nodeIds[0]);
  const ends = new Set(ways.map(({ nodeIds }) => nodeIds.at(-1)));
  const left = new Set([...ways.filter(({ nodeIds }) => !ends.has(nodeIds[0])), ...ways]);
  const lines = [];
  for (let way of left) {
    const line = [];
    while (left.delete(way)) {
      line.push(...way.points);
      way = startingAt.get(way.nodeIds.at(-1))?.find((next) => left.has(next));
    }
    lines.push(line);
  }
  return lines;
}

function thin(points) {
  const kept = [points[0]];
  for (const point of points.slice(1, -1))
    if (metresBetween(kept.at(-1), point) >= POINTS_APART_M) kept.push(point);
  return [...kept, points.at(-1)].map(({ lat, lng }) => [lat, lng]);
}

function drawBasemap(map) {
  const carriageways = map.expresswayWays().filter(({ tags }) => tags.highway === 'motorway');
  return {
    expressways: joinWays(carriageways).map((line) => polyline.encode(thin(line))),
    towns: CITIES.map(({ name, lat, lng }) => ({ name, lat, lng })),
  };
}

const basemaps = new WeakMap();

/** What the app's drawn map shows under a route: expressways, and cities from the best known down. */
export function basemapOf(map) {
  if (!basemaps.has(map)) basemaps.set(map, drawBasemap(map));
  return basemaps.get(map);
}
