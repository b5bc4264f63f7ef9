import { groupBy } from '#core';
import { encodePath } from './paths.js';

const reversed = ({ nodeIds, points, road }) => ({
  nodeIds: nodeIds.toReversed(),
  points: points.toReversed(),
  road,
});

/** OpenStreetMap takes a motorway as one-way unless it says otherwise. */
function directionsOf([{ tags, nodeIds, points }, road]) {
  const way = { nodeIds, points, road };
  const { oneway = tags.highway === 'motorway' || tags.junction ? 'yes' : 'no' } = tags;
  if (oneway === '-1') return [reversed(way)];
  return oneway === 'yes' ? [way] : [way, reversed(way)];
}

function edgesOf({ nodeIds, points, road }) {
  return nodeIds.slice(1).map((to, index) => ({
    from: nodeIds[index],
    to,
    points: points.slice(index, index + 2),
    road,
  }));
}

/**
 * The ways of `roads` as one-way `lines` from junction to junction, and the junctions that are
 * `gates`: those on a street, and those where a line begins or ends with no other to join.
 */
export function drawLines(roads, streets) {
  const edges = [...roads].flatMap(directionsOf).flatMap(edgesOf);
  const leaving = groupBy(edges, ({ from }) => from);
  const arriving = groupBy(edges, ({ to }) => to);
  const onStreets = new Set(streets.flatMap(({ nodeIds }) => nodeIds));
  const isGate = (node) => onStreets.has(node) || !leaving.has(node) || !arriving.has(node);
  const isJunction = (node) => {
    if (isGate(node)) return true;
    const [before, after, third] = [...arriving.get(node), ...leaving.get(node)];
    return Boolean(third) || before.road !== after.road || before.from === after.to;
  };

  const junctions = [...new Set([...leaving.keys(), ...arriving.keys()])].filter(isJunction);
  const numbers = new Map(junctions.map((node, index) => [node, index]));
  function lineFrom(first) {
    const points = [...first.points];
    let edge = first;
    while (!numbers.has(edge.to)) {
      [edge] = leaving.get(edge.to);
      points.push(edge.points[1]);
    }
    const [from, to] = [numbers.get(first.from), numbers.get(edge.to)];
    return { from, to, ...first.road, path: encodePath(points) };
  }
  return {
    lines: edges.filter(({ from }) => numbers.has(from)).map(lineFrom),
    gates: junctions.filter(isGate).map((node) => numbers.get(node)),
  };
}
