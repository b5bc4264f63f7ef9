import { roundTo, sumOf } from '#core';
import { kindOf, namesOf } from '../places/kinds.js';
import { firstIndex } from '../places/sorted.js';
import { isExpresswayWay } from '../tolls/lines.js';
import { badExtract, readBackwards } from './pbfReader.js';

const MAIN_ROAD = /^(motorway|trunk|primary|secondary|tertiary)$/;
const CORNERS_OF_AN_AREA = 8;

/** Positions for a known set of nodes, in typed arrays: a country has millions. */
function positionStore(nodeIds) {
  const ids = Float64Array.from(nodeIds).sort();
  const [lats, lngs] = [0, 1].map(() => new Float64Array(ids.length).fill(NaN));
  return {
    offer({ id, lat, lon }) {
      const at = firstIndex(ids, id);
      if (ids[at] === id) [lats[at], lngs[at]] = [lat, lon];
    },
    /** An extract may lack the nodes of a way that leaves it. */
    locate(way) {
      const found = way.map((id) => firstIndex(ids, id)).filter((at) => !Number.isNaN(lats[at]));
      return {
        nodeIds: found.map((at) => ids[at]),
        points: found.map((at) => ({ lat: lats[at], lng: lngs[at] })),
      };
    },
  };
}

const cornersOf = (refs) =>
  refs.slice(1).filter((_, index) => index % Math.ceil(refs.length / CORNERS_OF_AN_AREA) === 0);

const middleOf = (points) => ({
  lat: roundTo(sumOf(points, ({ lat }) => lat) / points.length, 6),
  lng: roundTo(sumOf(points, ({ lng }) => lng) / points.length, 6),
});

/** What the server needs of an extract beside the engine's tiles. */
export async function readExtract(file, onProgress) {
  const [places, areas, roads, expressways, ferries] = [[], [], [], [], []];
  const areaOfWay = new Map();
  let hasRoads = false;
  let positions;

  const placeOf = (tags) => kindOf(tags) && { names: namesOf(tags), kind: kindOf(tags) };
  const readers = {
    relation({ members, tags = {} }) {
      const place = tags.type === 'multipolygon' && placeOf(tags);
      if (!place) return;
      areas.push({ place, refs: [] });
      for (const { type, ref } of members) if (type === 'way') areaOfWay.set(ref, areas.at(-1));
    },
    way({ id, refs, tags = {} }) {
      if (positions) throw new Error('it is not sorted (osmium sort mends that)');
      const place = placeOf(tags);
      if (place) areas.push({ place, refs: cornersOf(refs) });
      areaOfWay.get(id)?.refs.push(...cornersOf(refs));
      if (tags.highway) hasRoads = true;
      if (tags.name && MAIN_ROAD.test(tags.highway)) roads.push({ name: tags.name, refs });
      if (isExpresswayWay(tags)) expressways.push({ id, tags, refs });
      if (tags.route === 'ferry') ferries.push({ tags, refs });
    },
    node(node) {
      positions ??= positionStore(
        [areas, roads, expressways, ferries].flat().flatMap(({ refs }) => refs),
      );
      positions.offer(node);
      const place = node.tags && placeOf(node.tags);
      if (place) places.push({ ...place, ...middleOf([{ lat: node.lat, lng: node.lon }]) });
    },
  };

  await readBackwards(file, (elements, shareDone) => {
    for (const element of elements) readers[element.type](element);
    onProgress(shareDone);
  });
  if (!hasRoads || !positions) throw badExtract(file, 'it holds no roads');

  for (const { place, refs } of areas) {
    const { points } = positions.locate(refs);
    if (points.length > 0) places.push({ ...place, ...middleOf(points) });
  }
  const located = (ways) =>
    ways
      .map(({ refs, ...way }) => ({ ...way, ...positions.locate(refs) }))
      .filter(({ points }) => points.length > 1);
  return {
    places,
    roads: located(roads),
    expressways: located(expressways),
    ferries: located(ferries),
  };
}
