import { philippineDay, shiftDay } from '#core';

export const SAMPLE_VEHICLES = [
  {
    id: 'sample-sedan',
    name: 'Sample sedan',
    type: 'petrol',
    grade: 'RON 95',
    effSource: 'measured',
    kmPerL: 14,
  },
  { id: 'sample-ev', name: 'Sample EV', type: 'ev', effSource: 'dashboard', kmPerKwh: 6.5 },
];

/** Days ago, odometer, litres and whether the tank was filled. They have no price, so DOE's is used. */
const FILLS = [
  [66, 21_040, 35.2, true],
  [55, 21_476, 35.9, true],
  [44, 21_921, 34.6, true],
  [37, 22_210, 15, false],
  [28, 22_553, 36.8, true],
  [15, 23_018, 35.1, true],
  [4, 23_452, 35.4, true],
];

export const sampleFills = (now) =>
  FILLS.map(([daysAgo, odometerKm, amount, full]) => ({
    id: `sample-fill-${odometerKm}`,
    vehicleId: SAMPLE_VEHICLES[0].id,
    kind: 'fuel',
    date: shiftDay(philippineDay(now), -daysAgo),
    odometerKm,
    amount,
    full,
  }));
