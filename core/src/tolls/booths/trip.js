import { metresBetween } from '../../basics/geo.js';
import { alignment, apart, headingBetween, toPlace } from '../plane.js';
import { nearestPlaza, plazasBetween } from '../plazas.js';
import { openAt } from '../trips.js';

/** Nearer to a booth than this, a car may be on the ramps and streets beyond it. */
const CLEAR_OF_PLAZA_M = 1500;
const MOST_DETOUR = 1.15;
const ALONG_THE_ROAD = 0.6;
const SPARSE_STEP_M = 1000;

/** The next plaza outward from `pass`, if the track's `tip` lies straight on the way to it. */
function plazaBeyond(pass, tip, inward) {
  const metres = apart(pass, tip);
  const isDirect = Math.abs(tip.driven - pass.driven) < MOST_DETOUR * metres;
  if (metres < CLEAR_OF_PLAZA_M || !isDirect) return undefined;
  const [from, place] = [toPlace(pass), toPlace(tip)];
  return pass.plaza.neighbours.find(
    (next) =>
      metres + metresBetween(place, next) < MOST_DETOUR * metresBetween(from, next) &&
      metres < metresBetween(from, next) &&
      next !== plazasBetween(pass.plaza, inward)[1],
  );
}

function endOf(pass, tip, inward) {
  const { plaza, t } = pass;
  const next = tip && plazaBeyond(pass, tip, inward);
  if (!next) return { plaza: plaza.midway ? plaza.standIn : plaza, t };
  const place = toPlace(tip);
  const heading = tip.t < t ? headingBetween(next, plaza) : headingBetween(plaza, next);
  const nearer = nearestPlaza([plaza, next], place).plaza;
  return { plaza: nearer, t: tip.t, open: openAt({ ...place, heading }) };
}

const bearingOn = (pass, plaza) => alignment(pass.heading, headingBetween(pass.plaza, plaza));

/** A flat fare is owed for one booth, by a car that passed it along the road rather than across it. */
function endsFromOneBooth({ plaza, first }, entry, exit) {
  const other = plaza.alonePaysTo;
  const bearing = other && other !== plaza ? bearingOn(first, other) : 0;
  if (Math.abs(bearing) < ALONG_THE_ROAD) return null;
  return bearing > 0
    ? { entry, exit: { ...exit, plaza: other } }
    : { entry: { ...entry, plaza: other }, exit };
}

/**
 * The trip that passes these plazas of one system, or null. `start` and `end` are the track's. It is
 * `unseen` where lines cannot speak against it: the map lacks a plaza, or the track has few points.
 */
export function tripOfVisits(visits, { start, end }) {
  // A barrier midway stands for the road's end that lies behind the car, or ahead of it.
  const standsFor = (side) => (visit) =>
    !visit.plaza.midway || side * bearingOn(visit.first, visit.plaza.standIn) > 0;
  const [from, to] = [visits.find(standsFor(-1)), visits.findLast(standsFor(1))];
  if (!from || !to || to.last.t < from.first.t) return null;
  const [entry, exit] = [endOf(from.first, start, to.plaza), endOf(to.last, end, from.plaza)];
  const isPair = entry.plaza !== exit.plaza;
  const ends = isPair ? { entry, exit } : endsFromOneBooth(from, entry, exit);
  if (!ends || (from === to && !from.sure)) return null;
  const steps = to.last.count - from.first.count + 1;
  const isSparse = to.last.driven - from.first.driven > SPARSE_STEP_M * steps;
  return {
    expressway: from.plaza.expressway,
    ...ends,
    byBooths: true,
    unseen: isSparse || !from.plaza.mapped || !to.plaza.mapped,
    reason: isPair && from.sure && to.sure ? undefined : 'booth',
  };
}
