import polyline from '@mapbox/polyline';
import { plane } from '#core';

const TOLERANCE_M = 2;

/** Douglas and Peucker's method. */
function simplified(points) {
  const [chord] = plane.segmentsAlong([points[0], points.at(-1)]);
  const gaps = points.map((point) => plane.squaredGap(chord, plane.toPlane(point)));
  const widest = gaps.indexOf(Math.max(...gaps));
  if (gaps[widest] <= TOLERANCE_M ** 2) return [points[0], points.at(-1)];
  return [...simplified(points.slice(0, widest + 1)), ...simplified(points.slice(widest)).slice(1)];
}

export const encodePath = (points) =>
  polyline.encode(simplified(points).map(({ lat, lng }) => [lat, lng]));
