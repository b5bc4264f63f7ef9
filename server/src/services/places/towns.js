import { readTable } from '../maps/tables.js';

export function readPosition(written) {
  const [lat, lng] = written.split(',').map(Number);
  return { lat, lng };
}

const readGroup = (positions = {}, facts) =>
  Object.entries(positions).map(([name, at]) => ({ name, ...readPosition(at), ...facts }));

/** Every city and municipality: `{ name, lat, lng, kind: 'city' | 'town', province, region }`. */
export const TOWNS = Object.entries(readTable('towns').regions).flatMap(([region, provinces]) =>
  Object.entries(provinces).flatMap(([province, { cities, municipalities }]) => [
    ...readGroup(cities, { kind: 'city', province, region }),
    ...readGroup(municipalities, { kind: 'town', province, region }),
  ]),
);
