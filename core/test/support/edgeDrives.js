export const inManila = (time) => Date.parse(`${time}+08:00`);

export const VIOS = { id: 'vios', name: 'Niño’s Vios', type: 'petrol', kmPerL: 12 };

/** An hour's drive of 10 km, with ₱50 of its total in tolls. */
export const driveAt = (time, total, more) => ({
  id: `drive-${inManila(time)}`,
  vehicleId: VIOS.id,
  status: 'ended',
  startAt: new Date(inManila(time)).toISOString(),
  endAt: new Date(inManila(time) + 3_600_000).toISOString(),
  distanceKm: 10,
  fuelCost: Number((total - 50).toFixed(2)),
  tollTotal: 50,
  total,
  crossings: [{ id: 'toll', expressway: 'NLEX', fare: 50, basis: 'user' }],
  ...more,
});

/** A Sunday whose week began on Monday 31 March. */
export const EDGE_NOW = inManila('2025-04-06T12:00:00');

/** A drive on each side of that week's edges and of the month's. No two sets of them have one sum. */
export const EDGE_DRIVES = [
  driveAt('2025-03-30T23:59:59.999', 100.01),
  driveAt('2025-03-31T00:00:00', 200.02, { work: true }),
  driveAt('2025-03-31T23:59:59.999', 400.04),
  driveAt('2025-04-01T00:00:00', 800.08, { work: true }),
  driveAt('2025-04-06T23:59:59.999', 1600.16),
  driveAt('2025-04-07T00:00:00', 3200.32),
];
