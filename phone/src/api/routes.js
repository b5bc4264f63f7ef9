import client from './client';

/** `path` is core's `routesPath` of the trip. */
export const fetchRoutes = async (path, signal) =>
  (await client.get(path, { signal, anonymous: true })).data.routes;

export const fetchBasemap = async () => (await client.get('/basemap')).data;
