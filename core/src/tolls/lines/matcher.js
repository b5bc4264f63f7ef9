import { apart } from '../plane.js';
import { gapToStreet, spotsNear } from './nearby.js';
import { ON_LINE_M } from './network.js';
import { followed, gateMark, linesOf, looseMark, ridesOf } from './trail.js';

// Map matching by the Viterbi method. Each account of the track has a cost, and the cheapest wins.
// One unit is a metre driven 30 m from the road that the account puts the car on.

const UNIT_GAP = 30 * 30;
const GATE_COST = 300;
const PLANNED_GATE_COST = -150;
/** For a track that begins or ends on a line. */
const TIP_COST = 450;
/** For joining or leaving where the map has no ramp. */
const STRAY_COST = 1500;
const DETOUR_COST = 0.5;
/** One sample says no more about a long step than about one of this length. */
const MOST_WEIGHT_M = 300;

const reachOf = (metres) => 1.6 * metres + 100;

const detourCost = (driven, step) =>
  DETOUR_COST * Math.abs(driven - step) * (step > MOST_WEIGHT_M ? MOST_WEIGHT_M / step : 1);

/**
 * Follows one unbroken stretch of a track along the lines, and calls `onRide` with each ride once no
 * other account is left. `isPlanned(gate, side)` favours the ramps of the driver's plan.
 */
export function createMatcher(network, { isPlanned, onRide }) {
  let off = { cost: 0, trail: null };
  let on = [];

  /** The cheapest gate between a spot and a sample off the lines: behind it at 'start', else ahead. */
  function gateFor(spot, sample, side) {
    const step = apart(spot.sample, sample);
    const reach = reachOf(step);
    const toTip = side === 'start' ? spot.offset : spot.line.length - spot.offset;
    if (toTip > reach) return null;
    let best = null;
    function consider(gate, along, way) {
      if (!gate.isGate || along > reach || apart(gate, sample) > reach) return;
      // Streets are slower, so across a gap in the signal the car stays on for as long as it can.
      const detour = detourCost(along + 1.5 * apart(gate, sample), step);
      const cost = detour + (isPlanned(gate, side) ? PLANNED_GATE_COST : GATE_COST);
      if (!(best?.cost <= cost)) best = { cost, gate, way };
    }
    consider(spot.line[side], toTip, null);
    network[side === 'start' ? 'behind' : 'ahead'](spot.line, reach).forEach((way) =>
      consider(way.line[side], toTip + way.metres + way.line.length, way),
    );
    return best;
  }

  function driveOn(spot) {
    let [best, bestWay] = [null, null];
    for (let index = 0; index < on.length; index += 1) {
      const from = on[index];
      if (from.cost >= spot.cost) continue;
      const step = spot.sample.driven - from.sample.driven;
      const isSame = from.line === spot.line;
      const way = isSame ? null : network.ahead(from.line, reachOf(step)).get(spot.line);
      if (!isSame && !way) continue;
      const driven = spot.offset - from.offset + (way ? from.line.length + way.metres : 0);
      const cost = from.cost + detourCost(driven, step);
      if (driven > reachOf(step) || cost >= spot.cost) continue;
      spot.cost = cost;
      best = from;
      bestWay = way;
    }
    spot.trail = bestWay
      ? followed(best.trail, [best.line, ...linesOf(bestWay).reverse()], spot.sample.t)
      : best?.trail;
  }

  function join(spot, previous) {
    const looseCost = off.cost + (previous === spot.sample ? TIP_COST : STRAY_COST);
    if (looseCost < spot.cost) {
      spot.cost = looseCost;
      spot.trail = looseMark(off.trail, spot, spot.line.road);
    }
    if (previous === spot.sample || off.cost + PLANNED_GATE_COST >= spot.cost) return;
    const entry = gateFor(spot, previous, 'start');
    if (!entry || off.cost + entry.cost >= spot.cost) return;
    const lines = [...linesOf(entry.way), spot.line];
    const joined = gateMark(off.trail, entry.gate, previous.t, lines[0].road);
    spot.cost = off.cost + entry.cost;
    spot.trail = followed(joined, lines, spot.sample.t);
  }

  function leave(spot, sample) {
    if (spot.cost + STRAY_COST < off.cost) {
      off = { cost: spot.cost + STRAY_COST, trail: looseMark(spot.trail, spot) };
    }
    const exit = spot.cost + PLANNED_GATE_COST < off.cost && gateFor(spot, sample, 'end');
    if (!exit || spot.cost + exit.cost >= off.cost) return;
    const trail = followed(spot.trail, [spot.line, ...linesOf(exit.way).reverse()], spot.sample.t);
    off = { cost: spot.cost + exit.cost, trail: gateMark(trail, exit.gate, sample.t) };
  }

  const cheapest = () => on.reduce((a, b) => (a?.cost <= b.cost ? a : b), null);

  function take(sample, previous) {
    const spots = spotsNear(network, sample, previous);
    if (spots.length === 0 && on.length === 0) {
      if (off.trail) ridesOf(off.trail).forEach(onRide);
      off.trail = null;
      return;
    }
    const weight = Math.min(sample.step || ON_LINE_M, MOST_WEIGHT_M) / UNIT_GAP;
    let least = Infinity;
    for (const spot of spots) {
      driveOn(spot);
      join(spot, previous);
      spot.cost += weight * spot.gap;
      least = Math.min(least, spot.cost);
    }
    for (const spot of on) leave(spot, sample);
    off.cost += weight * gapToStreet(network, sample);

    // The best account outlives a few wild fixes.
    const best = cheapest();
    const waited = best && best.cost + weight * ON_LINE_M * ON_LINE_M;
    if (best && waited < Math.min(least, off.cost + GATE_COST))
      spots.push({ ...best, cost: waited });
    on = spots;
  }

  /** The rides not yet given to `onRide`, were the stretch to stop here. */
  function rides() {
    const best = cheapest();
    return ridesOf(
      best?.cost + TIP_COST - GATE_COST < off.cost ? looseMark(best.trail, best) : off.trail,
    );
  }

  return { take, rides };
}
