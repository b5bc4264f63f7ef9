import { crossingsOfRoute } from '#core';
import { roadsOf } from './roads.js';
import { loadTollTables } from './tables.js';

/** `stretches` are the leg's parts on the map's expressway ways, as `{ from, to, way }`. */
export function crossingsOfLeg({ points, stretches }, map, day) {
  const roads = roadsOf(map);
  const onRoads = stretches
    .map(({ from, to, way }) => ({ from, to, road: roads.get(way) }))
    .filter(({ road }) => road);
  return crossingsOfRoute({ points, stretches: onRoads }, loadTollTables(), day);
}
