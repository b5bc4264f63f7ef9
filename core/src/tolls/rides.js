import { metresBetween } from '../basics/geo.js';
import { alignment } from './plane.js';
import { linked, nearestPlaza, plazasOnLevel } from './plazas.js';
import { billedParts, openAt, withinOnePlaza } from './trips.js';

// A ride is one unbroken stay on expressways, planned or recorded, as runs `{ road, start, end }`.
// A road is `{ expressway, deck }`, and a ramp has neither. An end is `{ lat, lng, t, heading }`,
// with `loose` where a track begins, ends or strays there.

const AT_PLAZA_M = 400;
const TURNED_BACK = -0.7;
/** The toll-free lead up to a barrier, as from the Balintawak cloverleaf, is shorter than this. */
const LONGEST_FREE_M = 2000;

const turnsBack = (before, after) =>
  alignment(before.end.heading, after.start.heading) < TURNED_BACK;

/** The indexes of the first and last run of each trip: it keeps to one system, and never turns back. */
function spansOf(runs) {
  const spans = [];
  runs.forEach((run, index) => {
    if (!run.road.expressway) return;
    const before = runs[spans.at(-1)?.last];
    const goesOn = before?.road.expressway === run.road.expressway && !turnsBack(before, run);
    if (goesOn) spans.at(-1).last = index;
    else spans.push({ first: index, last: index });
  });
  return spans;
}

/** `side` is 'start' or 'end'. `isChange` says that another trip of the ride lies beyond the ramp. */
function endOf({ main, ramp, side, isChange }, system, timePassed) {
  const outer = (ramp ?? main)[side];
  const t = isChange ? main[side].t : outer.t;
  const open = openAt(main[side]);
  if (!system) return { t, open: outer.loose && open };
  const plazas = plazasOnLevel(system, main.road.deck);
  const { plaza, metres } = nearestPlaza(plazas, outer);
  if (isChange) {
    const inner = nearestPlaza(plazas, main[side]);
    return { plaza: inner.metres < metres ? inner.plaza : plaza, t };
  }
  const isAtPlaza =
    (!outer.loose && metres <= AT_PLAZA_M) ||
    (ramp && timePassed(plaza, ramp.start.t, ramp.end.t) != null);
  return { plaza, t, open: !isAtPlaza && open };
}

/**
 * The trips that a ride pays for. `timePassed(plaza, from, to)` says when, between those times, the
 * car was within reach of the plaza's booths.
 */
export function tripsOfRide(runs, tolls, timePassed) {
  const rampAt = (index) => (runs[index]?.road.expressway ? undefined : runs[index]);
  return spansOf(runs).flatMap(({ first, last }, index, spans) => {
    const { expressway } = runs[first].road;
    const system = linked(tolls).systems.get(expressway);
    const ends = [
      { main: runs[first], ramp: rampAt(first - 1), side: 'start', isChange: index > 0 },
      { main: runs[last], ramp: rampAt(last + 1), side: 'end', isChange: index < spans.length - 1 },
    ].map((end) => endOf(end, system, timePassed));
    const passed = (plaza) => timePassed(plaza, ends[0].t, ends[1].t) != null;
    const trip = { expressway, entry: ends[0], exit: ends[1] };
    if (!system) return trip;
    if (ends[0].plaza === ends[1].plaza) {
      const { plaza } = ends[0];
      const isLong = metresBetween(runs[first].start, runs[last].end) > LONGEST_FREE_M;
      return ((passed(plaza) || (isLong && plaza.alonePaysTo)) && withinOnePlaza(trip)) || [];
    }
    // No plaza lies beyond a road's last barrier, so passing that settles the end.
    for (const end of ends)
      if (end.open && end.plaza.endsRoad && passed(end.plaza)) end.open = false;
    return billedParts(trip, timePassed);
  });
}
