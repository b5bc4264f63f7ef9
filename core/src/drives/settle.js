import { sumOf } from '../basics/lists.js';
import { roundPesos } from '../basics/money.js';
import { totalsOf } from '../costs/trip.js';
import { asFirstPriced } from './original.js';
import { fittedSplit, typedWeights } from './split.js';

/** The lines that `fuelUnits` and `unitPrice` speak for: fuel if any was burnt, else electricity. */
function leadingLines(energy) {
  const fuel = energy.filter(({ kind }) => kind === 'fuel');
  return fuel.length ? fuel : energy;
}

/** The litres or kWh of several lines of one kind, and their mean price. */
function unitsAndPriceOf(lines) {
  const measured = lines.filter(({ units }) => units != null);
  const priced = lines.filter(({ unitPrice }) => unitPrice != null);
  const pricedUnits = sumOf(priced, ({ units }) => units ?? 0);
  const varies = pricedUnits > 0 && priced.some((line) => line.unitPrice !== priced[0].unitPrice);
  return {
    units: measured.length ? sumOf(measured, ({ units }) => units) : null,
    unitPrice: varies
      ? roundPesos(sumOf(priced, (line) => line.units * line.unitPrice) / pricedUnits)
      : (priced[0]?.unitPrice ?? null),
  };
}

function originalFigures(drive) {
  const first = asFirstPriced(drive);
  const { fuelCost, tollTotal, total } = totalsOf(first);
  const priceDate = leadingLines(first.energy)[0]?.priceDate ?? null;
  return { fuelCost, tollTotal, total, priceDate };
}

/** Derives all of a drive's sums from its `energy` and `crossings`. Every change ends here. */
export function settleDrive(drive) {
  const { original: _stale, repricedAt, ...rest } = drive;
  const { fuelCost, tollTotal, total, incomplete } = totalsOf(drive);
  const { units, unitPrice } = unitsAndPriceOf(leadingLines(drive.energy));
  return {
    ...rest,
    fuelUnits: units,
    unitPrice,
    fuelCost,
    tollTotal,
    total,
    incomplete,
    split: fittedSplit(drive, total),
    ...(repricedAt && { repricedAt, original: originalFigures(drive) }),
  };
}

/** A confirmation vouches for the figures that were shown, so a correction to them asks for another. */
export function correctDrive(drive, changes) {
  const corrected = settleDrive({ ...drive, ...changes });
  return corrected.total === drive.total ? corrected : { ...corrected, status: 'ended' };
}

/** `rows` are `{ label, amount }`. Unless the split is `custom`, their amounts are not read. */
export const splitDrive = (drive, { rows, custom }) =>
  settleDrive({
    ...drive,
    passengers: rows.length,
    split: rows,
    splitWeights: custom ? typedWeights(rows, drive.total) : null,
  });
