import KDBush from 'kdbush';
import { sumOf } from '#core';
import { shapeOf } from './shape.js';

// The engine's shapes run through the map's own nodes, so the sum of a segment's two ends finds its
// way again. That spares a second call to the engine for every route.

/** The engine and this code may round either end differently. */
const SLACK = 2;
const NODE_SIZE = 16;

const sumAt = (shape, segment, axis) => shape[2 * segment + axis] + shape[2 * segment + 2 + axis];

/** An index from each segment of some ways to `numberOf(way, index)`, in a form that can be stored. */
export function indexSegments(ways, numberOf) {
  const numbers = new Uint32Array(sumOf(ways, ({ points }) => points.length - 1));
  const tree = new KDBush(numbers.length, NODE_SIZE, Int32Array);
  ways.forEach((way, index) => {
    const [shape, number] = [shapeOf(way.points), numberOf(way, index)];
    for (let segment = 0; segment < way.points.length - 1; segment += 1)
      numbers[tree.add(sumAt(shape, segment, 0), sumAt(shape, segment, 1))] = number;
  });
  return { tree: tree.finish().data, numbers };
}

/** Gives `find(shape, segment)`: the items whose numbers the index holds for it. */
export function segmentFinder({ tree, numbers }, items) {
  const segments = KDBush.from(tree);
  return (shape, segment) => {
    const [lat, lng] = [sumAt(shape, segment, 0), sumAt(shape, segment, 1)];
    const found = segments.range(lat - SLACK, lng - SLACK, lat + SLACK, lng + SLACK);
    return found.map((at) => items[numbers[at]]);
  };
}
