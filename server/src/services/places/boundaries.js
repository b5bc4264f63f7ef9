import { TOWNS } from './towns.js';

/** In the Philippines, level 6 is a city or a municipality. */
export const isTownBoundary = (tags) =>
  tags.boundary === 'administrative' && tags.admin_level === '6';

/** Whether a line drawn east from a point crosses the boundary's lines an odd number of times. */
function enclosure(lines) {
  const box = { south: 90, north: -90, west: 180, east: -180 };
  for (const { lat, lng } of lines.flat()) {
    [box.south, box.north] = [Math.min(box.south, lat), Math.max(box.north, lat)];
    [box.west, box.east] = [Math.min(box.west, lng), Math.max(box.east, lng)];
  }
  return ({ lat, lng }) => {
    if (lat < box.south || lat > box.north || lng < box.west || lng > box.east) return false;
    let isInside = false;
    for (const points of lines) {
      for (let at = 1; at < points.length; at += 1) {
        const a = points[at - 1];
        const b = points[at];
        if (a.lat > lat === b.lat > lat) continue;
        if (lng < a.lng + ((b.lng - a.lng) * (lat - a.lat)) / (b.lat - a.lat)) isInside = !isInside;
      }
    }
    return isInside;
  };
}

/**
 * Gives the town that a point lies in, if the boundaries say. Each boundary is a list of lines in any
 * order, and belongs to the one town whose centre it encloses.
 */
export function townFinder(boundaries) {
  const known = boundaries
    .map(enclosure)
    .map((encloses) => ({ encloses, towns: TOWNS.filter(encloses) }))
    .filter(({ towns }) => towns.length === 1);
  return (point) => known.find(({ encloses }) => encloses(point))?.towns[0];
}
