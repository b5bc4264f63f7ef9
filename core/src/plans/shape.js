import polyline from '@mapbox/polyline';

/** The `{ lat, lng }` points of an encoded polyline. */
export const pointsOfPolyline = (encoded, precision = 5) =>
  polyline.decode(encoded, precision).map(([lat, lng]) => ({ lat, lng }));
