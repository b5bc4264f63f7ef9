import { splitEvenly, toCentavos } from '../basics/money.js';
import { costOfUnits } from '../costs/trip.js';

/** The price that gives this cost, which is the stated one unless the two disagree. */
const priceGiving = (cost, units, stated = null) =>
  cost == null || !units || costOfUnits(units, stated) === cost ? stated : cost / units;

function wholeLine({ distanceKm, fuelUnits, unitPrice = null, fuelCost = null, original }, kind) {
  const units = fuelUnits ?? (fuelCost != null && unitPrice ? fuelCost / unitPrice : null);
  const price = { unitPrice, priceBasis: 'recorded', priceDate: null };
  return {
    kind,
    share: 1,
    kmPerUnit: units ? distanceKm / units : null,
    effSource: 'recorded',
    ...price,
    units,
    cost: fuelCost,
    ...(original && {
      original: {
        ...price,
        unitPrice: priceGiving(original.fuelCost, units, unitPrice),
        priceDate: original.priceDate ?? null,
      },
    }),
  };
}

function wholeTolls({ tollTotal, original }) {
  if (!tollTotal) return [];
  const before = original && { original: { fare: original.tollTotal } };
  return [{ id: 'all', expressway: null, fare: tollTotal, basis: 'user', ...before }];
}

function weightsOf(split, total) {
  if (split.length < 2) return null;
  const even = splitEvenly(total, split.length);
  const isEven = split.every(({ amount }, index) => amount === even[index]);
  return isEven ? null : split.map(({ amount }) => toCentavos(amount));
}

/** The sync API takes drives that have sums and no lines. This gives one the lines that add up to them. */
export function itemiseDrive(drive, vehicle) {
  const split = drive.split ?? [];
  return {
    ...drive,
    energy: drive.energy ?? [wholeLine(drive, vehicle?.type === 'ev' ? 'charge' : 'fuel')],
    crossings: drive.crossings?.length ? drive.crossings : wholeTolls(drive),
    removedCrossings: drive.removedCrossings ?? [],
    passengers: split.length > 1 ? split.length : (drive.passengers ?? 1),
    split,
    splitWeights: drive.splitWeights ?? weightsOf(split, drive.total),
  };
}
