import { ascending } from '../basics/lists.js';
import { roundTo } from '../basics/numbers.js';
import { alignment, headingBetween } from './plane.js';
import { plazasBetween } from './plazas.js';

// A trip is `{ expressway, entry, exit, reason? }`, and each end `{ plaza, t, open? }`.

/** Where and which way the car was going at an end that is at no plaza. The seam rule reads it. */
export const openAt = ({ lat, lng, heading }) => ({
  lat: roundTo(lat, 5),
  lng: roundTo(lng, 5),
  heading: Math.round(heading + 360) % 360,
});

/** The trip with its open end on this `side` moved to the next plaza that way, or null. */
function widened(trip, side) {
  const { plaza, open } = trip[side];
  const sign = side === 'exit' ? 1 : -1;
  const liesThatWay = (next) => sign * alignment(open.heading, headingBetween(plaza, next)) > 0;
  const next = open && plaza.neighbours.find(liesThatWay);
  return next ? { ...trip, [side]: { ...trip[side], plaza: next } } : null;
}

/**
 * A trip with one plaza nearest to both ends, or null if nothing is owed. Outside a flat zone, a car
 * that is still on the road must go on to the next plaza, or have come from the one before.
 */
export function withinOnePlaza(trip) {
  const { plaza, open } = trip.exit;
  if (plaza.alonePaysTo) return trip;
  const isPast = open && alignment(open.heading, headingBetween(plaza, open)) > 0;
  const [first, second] = isPast ? ['exit', 'entry'] : ['entry', 'exit'];
  return widened(trip, first) ?? widened(trip, second);
}

/** The trip as its system bills it: in two, where it passes a plaza at which one fare ends. */
export function billedParts(trip, timePassed) {
  const { entry, exit } = trip;
  const plaza = entry.plaza?.system.billedApartAt;
  if (!plaza || !plazasBetween(entry.plaza, exit.plaza).slice(1, -1).includes(plaza)) return [trip];
  const t = timePassed(plaza, entry.t, exit.t) ?? Math.round((entry.t + exit.t) / 2);
  return [
    { ...trip, exit: { plaza, t } },
    { ...trip, entry: { plaza, t } },
  ];
}

/** The trip as a crossing that is yet to be priced. */
export const crossingOf = ({ expressway, entry, exit, reason }) => ({
  id: `${entry.plaza?.id ?? 'road'}-${Math.round(entry.t).toString(36)}`,
  expressway,
  entryPlazaId: entry.plaza?.id ?? null,
  exitPlazaId: exit.plaza?.id ?? null,
  entryAt: entry.t,
  exitAt: exit.t,
  ...(entry.open && { openEntry: entry.open }),
  ...(exit.open && { openExit: exit.open }),
  ...(reason && { reason }),
});

/** Crossings with no times, as when added by hand, come last. */
export const inOrderPassed = (crossings) =>
  [...crossings].sort((a, b) => ascending(a.entryAt ?? Infinity, b.entryAt ?? Infinity));
