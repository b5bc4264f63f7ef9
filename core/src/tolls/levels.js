import { linked } from './plazas.js';

function counterpartOf(plaza) {
  const deck = plaza?.system.deck;
  if (!deck) return undefined;
  if (plaza === deck.plaza) return deck.over[0];
  return deck.over.includes(plaza) ? deck.plaza : undefined;
}

/** The plazas of the same trip on the Skyway if it was beneath, or the other way round. Else null. */
export function otherLevelOf({ entryPlazaId, exitPlazaId }, tolls) {
  const { plazas } = linked(tolls);
  const ends = [plazas.get(entryPlazaId), plazas.get(exitPlazaId)];
  if (!ends.every(Boolean) || ends.filter(counterpartOf).length !== 1) return null;
  const [entry, exit] = ends.map((plaza) => counterpartOf(plaza) ?? plaza);
  return {
    entryPlazaId: entry.id,
    exitPlazaId: exit.id,
    entryName: entry.name,
    exitName: exit.name,
  };
}

/**
 * A position does not show height, so a recorded trip on a stacked road is in doubt unless the plan
 * agrees with it. Where no ramp was seen, the plan also chooses the level.
 */
export function withLevel(trip, plannedCrossings) {
  const planned = plannedCrossings.filter(({ expressway }) => expressway === trip.expressway);
  const isPlanned = (plaza) =>
    plaza && planned.some((each) => [each.entryPlazaId, each.exitPlazaId].includes(plaza.id));
  const [entry, exit] = [trip.entry, trip.exit].map((end) => {
    const other = counterpartOf(end.plaza);
    const isGuess = (end.open || trip.byBooths) && !isPlanned(end.plaza);
    return isGuess && isPlanned(other) ? { ...end, plaza: other } : end;
  });
  const inDoubt = entry.plaza?.system.elevated
    ? planned.length === 0
    : [entry, exit].some(({ plaza, open }) => !open && counterpartOf(plaza) && !isPlanned(plaza));
  return { ...trip, entry, exit, reason: trip.reason ?? (inDoubt ? 'level' : undefined) };
}
