/** The plazas of these crossings as a map's markers, each once. An open end reached no plaza. */
export function tollMarkers(crossings, tolls) {
  const ids = crossings.flatMap((crossing) => [
    !crossing.openEntry && crossing.entryPlazaId,
    !crossing.openExit && crossing.exitPlazaId,
  ]);
  return tolls.plazas
    .filter(({ id, lat }) => lat !== null && ids.includes(id))
    .map(({ id, lat, lng, name }) => ({ id, lat, lng, kind: 'toll', label: name }));
}
