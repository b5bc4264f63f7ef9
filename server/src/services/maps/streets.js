import { plane } from '#core';
import { isExpresswayWay } from '../tolls/roads.js';
import { readForwards } from './pbfReader.js';

const NEAR_M = 150;
const STREET =
  /^((trunk|primary|secondary|tertiary)(_link)?|unclassified|residential|living_street|service)$/;

function partsOf({ refs, tags: { highway, name } }, positions) {
  const parts = [];
  refs.forEach((id, index) => {
    if (!positions.has(id)) return;
    if (!positions.has(refs[index - 1])) parts.push([]);
    parts.at(-1).push(id);
  });
  return parts.map((nodeIds) => ({
    tags: { highway, name },
    nodeIds,
    points: nodeIds.map((id) => positions.get(id)),
  }));
}

/** The parts of ordinary roads near these expressways. It takes a second pass to know which they are. */
export async function readStreetsNear(file, expressways) {
  const segments = expressways.flatMap(({ points }) => plane.segmentsAlong(points));
  const near = plane.gridOf(segments, NEAR_M);
  const isNear = (spot) => near(spot).some((each) => plane.squaredGap(each, spot) < NEAR_M ** 2);
  const positions = new Map();
  const streets = [];
  await readForwards(file, (elements) => {
    for (const element of elements) {
      const { type, id, lat, lon: lng, tags } = element;
      if (type === 'node' && isNear(plane.toPlane({ lat, lng }))) positions.set(id, { lat, lng });
      if (type === 'way' && STREET.test(tags?.highway) && !isExpresswayWay(tags)) {
        streets.push(...partsOf(element, positions));
      }
    }
  });
  return streets;
}
