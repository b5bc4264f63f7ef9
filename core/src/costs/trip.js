import { roundPesos, sumPesos } from '../basics/money.js';

/** The cost of some litres or kWh, or null while either figure is unknown. */
export const costOfUnits = (units, unitPrice) =>
  units == null || unitPrice == null ? null : roundPesos(units * unitPrice);

/** Each rate with the `units` that a distance takes and their `cost`, rounded once. */
export const energyLines = (distanceKm, rates) =>
  rates.map((rate) => {
    const units = rate.kmPerUnit ? (distanceKm * rate.share) / rate.kmPerUnit : null;
    return { ...rate, units, cost: costOfUnits(units, rate.unitPrice) };
  });

/** The known fares. A crossing whose `fare` is null adds nothing and leaves the total incomplete. */
export const tollTotalOf = (crossings) => sumPesos(crossings.map(({ fare }) => fare ?? 0));

export const hasUnknownFare = (crossings) => crossings.some(({ fare }) => fare == null);

export const tollSumOf = (crossings) => ({
  tollTotal: tollTotalOf(crossings),
  lacksFare: hasUnknownFare(crossings),
});

/** The sums of the lines that a screen shows. `fuelCost` is null, never zero, when no line has a cost. */
export function totalsOf({ energy, crossings, tollSum = tollSumOf(crossings), passengers = 1 }) {
  const costs = energy.map(({ cost }) => cost).filter((cost) => cost != null);
  const fuelCost = costs.length ? sumPesos(costs) : null;
  const { tollTotal, lacksFare } = tollSum;
  const total = sumPesos([fuelCost ?? 0, tollTotal]);
  return {
    fuelCost,
    tollTotal,
    total,
    perPassenger: roundPesos(total / passengers),
    incomplete: fuelCost == null || costs.length < energy.length || lacksFare,
  };
}

/** A caller that costs the same crossings over and over can give their `tollSum` instead. */
export function costTrip({ distanceKm, crossings = [], tollSum, rates, passengers }) {
  const energy = energyLines(distanceKm, rates);
  return { energy, ...totalsOf({ energy, crossings, tollSum, passengers }) };
}
