import { philippineDay } from '../basics/days.js';
import { priceCrossing } from '../tolls/index.js';
import { costed, priceOf, rateFor } from './correctEnergy.js';
import { asFirstPriced, crossingAsFirstPriced } from './original.js';
import { settleDrive } from './settle.js';

const fareOf = ({ fare, basis, fareDate = null, sourceId = null, reason = null }) => ({
  fare,
  basis,
  fareDate,
  sourceId,
  reason,
});

/** The crossing at the table's fare of `day`. A typed fare stays, and so does one the tables have lost. */
export function crossingAsRepriced(crossing, tolls, day) {
  if (crossing.basis === 'user') return crossing;
  const priced = priceCrossing(crossing, tolls, day);
  if (priced.fare == null) return crossing;
  return { ...crossing, ...fareOf(priced), original: crossing.original ?? fareOf(crossing) };
}

function lineAsRepriced(line, rates) {
  const rate = line.units != null && rateFor(line, rates);
  if (!rate) return line;
  return costed({ ...line, ...priceOf(rate), original: line.original ?? priceOf(line) });
}

/** The drive at the prices in `rates` and the fares of the moment `at`. What it used does not change. */
export function repriceDrive(drive, { rates, tolls, at = Date.now() }) {
  const repriced = (crossing) => crossingAsRepriced(crossing, tolls, philippineDay(at));
  return settleDrive({
    ...drive,
    energy: drive.energy.map((line) => lineAsRepriced(line, rates)),
    crossings: drive.crossings.map(repriced),
    removedCrossings: drive.removedCrossings.map(repriced),
    repricedAt: new Date(at).toISOString(),
  });
}

export const undoReprice = (drive) =>
  settleDrive({
    ...drive,
    ...asFirstPriced(drive),
    removedCrossings: drive.removedCrossings.map(crossingAsFirstPriced),
    repricedAt: null,
  });
