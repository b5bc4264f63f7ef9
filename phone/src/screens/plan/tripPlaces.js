export const MARKER_KINDS = { origin: 'start', stop: 'stop', dest: 'end' };

/** The places that a trip has, in the order driven, each with its `role` and its marker's `kind`. */
export const tripPlaces = (trip) =>
  Object.entries(MARKER_KINDS)
    .filter(([role]) => trip[role])
    .map(([role, kind]) => ({ ...trip[role], role, kind }));
