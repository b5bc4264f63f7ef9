import { Refusal } from '#core';
import { locationOf, ROAD_WITHIN_M } from './search.js';

/** Roads with fewer junctions than this in reach are an island, or a scrap that the map leaves unjoined. */
export const WELL_JOINED = { minimum_reachability: 2000 };

async function reachOf(map, point) {
  const engine = await map.engine();
  const locations = [locationOf(map, { ...point, ...WELL_JOINED })];
  const [{ edges }] = await engine.locate({ locations, verbose: true });
  return (edges ?? []).map((edge) => Math.min(edge.inbound_reach, edge.outbound_reach));
}

const refuse = (code, message) => new Refusal(code, message, { status: 422 });

function refuseOnOutline(roadless) {
  const cause = roadless
    ? `There is no road near the ${roadless.role} on the outline map: it is at sea, or far from the expressways.`
    : 'The outline map has no road between these places.';
  return refuse('map_not_installed', `${cause} The road map is not installed yet.`);
}

/** Why the engine found no way between two points, each with its `role` in the trip. */
export async function explainNoRoute(map, ends) {
  const reaches = await Promise.all(ends.map((end) => reachOf(map, end)));
  const roadless = ends.find((_, at) => reaches[at].length === 0);
  if (map.kind === 'outline') return refuseOnOutline(roadless);
  if (roadless) {
    const near = `within ${ROAD_WITHIN_M.osm / 1000} km of the ${roadless.role}`;
    return refuse('no_road_nearby', `There is no road ${near}. It may be at sea or off the map.`);
  }
  const [from, to] = reaches.map((reach) => Math.max(...reach));
  if (Math.min(from, to) >= WELL_JOINED.minimum_reachability)
    return refuse(
      'no_route',
      `No road or car ferry leads from the ${ends[0].role} to the ${ends[1].role}.`,
    );
  const { role } = ends[from <= to ? 0 : 1];
  return refuse(
    'no_route',
    `No road or car ferry on the map joins the ${role} to the rest of the trip.`,
  );
}
