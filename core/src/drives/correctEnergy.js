import { roundTo } from '../basics/numbers.js';
import { costOfUnits } from '../costs/trip.js';
import { correctDrive } from './settle.js';

/** A line's figures as a form shows them. One that comes back the same was not corrected. */
export const shownFigures = ({ units, kmPerUnit, unitPrice }) => ({
  units: units && roundTo(units, 2),
  kmPerUnit: kmPerUnit && roundTo(kmPerUnit, 1),
  unitPrice: unitPrice && roundTo(unitPrice, 2),
});

export const priceOf = ({ unitPrice, priceBasis, priceDate }) => ({
  unitPrice,
  priceBasis,
  priceDate,
});

/** A line that came with a cost and nothing else keeps it until both figures are known. */
export const costed = (line) => ({
  ...line,
  cost: costOfUnits(line.units, line.unitPrice) ?? line.cost,
});

/** The rate among `rates` that has a price for this line. */
export const rateFor = (line, rates) =>
  rates?.find(({ kind, unitPrice }) => kind === line.kind && unitPrice != null);

function correctLine(line, driveKm, typed = {}) {
  const km = (line.distanceKm ?? driveKm) * (line.share ?? 1);
  const shown = shownFigures(line);
  const changed = (name) => typed[name] != null && typed[name] !== shown[name];
  const { units, kmPerUnit, unitPrice } = typed;
  return costed({
    ...line,
    ...(changed('kmPerUnit') && { kmPerUnit, units: km / kmPerUnit, effSource: 'typed' }),
    ...(changed('units') && {
      units,
      kmPerUnit: km && units ? km / units : null,
      effSource: 'typedUnits',
    }),
    ...(changed('unitPrice') && {
      unitPrice,
      priceBasis: 'typed',
      priceDate: null,
    }),
  });
}

/** `typed` holds `{ units?, kmPerUnit?, unitPrice? }` for each of the drive's energy lines. */
export const correctEnergy = (drive, typed) =>
  correctDrive(drive, {
    energy: drive.energy.map((line, index) => correctLine(line, drive.distanceKm, typed[index])),
  });

/** Prices the lines that had no price when the drive ended. */
export function fillMissingPrices(drive, rates) {
  const energy = drive.energy.map((line) => {
    const rate = line.cost == null && rateFor(line, rates);
    return rate ? costed({ ...line, ...priceOf(rate) }) : line;
  });
  return correctDrive(drive, { energy });
}
