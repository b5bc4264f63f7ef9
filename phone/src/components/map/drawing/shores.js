import { pointsOfPolyline } from '@fueltoll/core';
import coast from '../../../../../data/coast.json';

let decoded;

/** Every shore as a closed ring of points, decoded when the first map is drawn. */
export const shores = () =>
  (decoded ??= coast.shores.map((ring) => pointsOfPolyline(ring, coast.precision)));
