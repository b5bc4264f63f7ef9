import { firstIndex } from '../places/sorted.js';

/** Positions for a known set of nodes, in typed arrays: a country has millions. */
export function positionStore(nodeIds) {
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
