import { philippineDay } from '../basics/days.js';
import { priceCrossing } from '../tolls/index.js';
import { inOrderPassed } from '../tolls/trips.js';
import { crossingAsRepriced } from './reprice.js';
import { correctDrive } from './settle.js';

const without = (crossings, id) => crossings.filter((crossing) => crossing.id !== id);

/**
 * A trip between two plazas as the driver states it, at the fare they typed or else the table's for
 * the drive's day. They have vouched for both ends, so neither is open or in doubt any more.
 */
export function statedCrossing(drive, { id, entryPlazaId, exitPlazaId, fare }, tolls) {
  const priced = priceCrossing(
    { id, entryPlazaId, exitPlazaId },
    tolls,
    philippineDay(drive.startAt),
  );
  if (fare != null) {
    return { ...priced, fare, basis: 'user', fareDate: null, sourceId: null, reason: null };
  }
  const { repricedAt } = drive;
  return repricedAt ? crossingAsRepriced(priced, tolls, philippineDay(repricedAt)) : priced;
}

/** Changes the crossing with the id of `stated`, or adds one if there is none. */
export function correctCrossing(drive, stated, tolls) {
  const found = drive.crossings.find(({ id }) => id === stated.id);
  const { openEntry, openExit, reason, original, ...kept } = found ?? { added: true };
  const crossing = { ...kept, ...statedCrossing(drive, stated, tolls), corrected: true };
  return correctDrive(drive, {
    crossings: found
      ? drive.crossings.map((each) => (each === found ? crossing : each))
      : [...drive.crossings, crossing],
  });
}

/** One that was found on the track is remembered, so that a crop does not find it again. */
export const removeCrossing = (drive, id) =>
  correctDrive(drive, {
    crossings: without(drive.crossings, id),
    removedCrossings: [
      ...drive.removedCrossings,
      ...drive.crossings.filter((crossing) => crossing.id === id && !crossing.added),
    ],
  });

export const putBackCrossing = (drive, id) =>
  correctDrive(drive, {
    crossings: inOrderPassed([
      ...drive.crossings,
      ...drive.removedCrossings.filter((crossing) => crossing.id === id),
    ]),
    removedCrossings: without(drive.removedCrossings, id),
  });
