const distinct = (names) => [...new Set(names)].filter(Boolean).sort();

/** What a plan keeps of the route that its driver chose. It is enough to know that route again. */
export const choiceOf = ({ crossings, mainRoads, distanceKm }) => ({
  tollRoads: distinct(crossings.map(({ expressway }) => expressway)),
  plazas: distinct(
    crossings.flatMap(({ entryPlazaId, exitPlazaId }) => [entryPlazaId, exitPlazaId]),
  ),
  mainRoads: distinct(mainRoads),
  distanceKm,
});

const countUnshared = (some, others) =>
  2 * new Set([...some, ...others]).size - some.length - others.length;

function departure(route, choice) {
  const offered = choiceOf(route);
  return {
    route,
    tollRoads: countUnshared(offered.tollRoads, choice.tollRoads),
    plazas: countUnshared(offered.plazas, choice.plazas),
    mainRoads: countUnshared(offered.mainRoads, choice.mainRoads),
    km: Math.abs(offered.distanceKm - choice.distanceKm),
  };
}

/**
 * The fresh `route` most like a choice, or the first with no choice made. It has `kept` the choice
 * if it takes the same toll roads. The Skyway and the road beneath are one toll system, so either
 * its plazas or its road names must be the same too.
 */
export function followChoice(routes, choice) {
  if (!choice) return { route: routes[0], kept: true };
  const [{ route, tollRoads, plazas, mainRoads }] = routes
    .map((offered) => departure(offered, choice))
    .sort(
      (a, b) =>
        a.tollRoads - b.tollRoads ||
        a.plazas - b.plazas ||
        a.mainRoads - b.mainRoads ||
        a.km - b.km,
    );
  return { route, kept: tollRoads === 0 && (plazas === 0 || mainRoads === 0) };
}
