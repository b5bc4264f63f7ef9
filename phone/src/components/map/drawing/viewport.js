import { METRES_PER_DEGREE, RADIANS_PER_DEGREE } from '@fueltoll/core';

const MAP_MARGIN = 30;

/** Fits bounds into a box. This near the equator, a flat projection is true enough. */
export function viewportFor({ south, west, north, east }, width, height) {
  const middleLat = (south + north) / 2;
  const middleLng = (west + east) / 2;
  const squeeze = Math.cos(middleLat * RADIANS_PER_DEGREE);
  const room = (side) => Math.max(side - 2 * MAP_MARGIN, side / 2);
  const perLat = Math.min(room(height) / (north - south), room(width) / ((east - west) * squeeze));
  const perLng = perLat * squeeze;
  return {
    width,
    height,
    perLat,
    perLng,
    metresPerPixel: METRES_PER_DEGREE / perLat,
    left: middleLng - width / 2 / perLng,
    top: middleLat + height / 2 / perLat,
  };
}

export const project = (viewport, { lat, lng }) => ({
  x: (lng - viewport.left) * viewport.perLng,
  y: (viewport.top - lat) * viewport.perLat,
});
