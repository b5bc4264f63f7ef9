import { measureVehicle } from './measure.js';

/** Round stand-ins for a vehicle with no figure of its own. Costs that use one say so. */
const TYPICAL = { fuel: 12, charge: 6 };

const FALLBACKS = ['measured', 'dashboard', 'shared', 'typical'];

/** One source's km per litre or kWh, or null. `measure` is called only if the log is needed. */
export function figureFrom(source, { type, kmPerL, kmPerKwh, sharedProfile }, kind, measure) {
  if (source === 'measured') return measure().recent;
  if (source === 'typical') return TYPICAL[kind];
  if (source === 'shared')
    return sharedProfile && sharedProfile.type === type ? sharedProfile.kmPerL : null;
  return (kind === 'fuel' ? kmPerL : kmPerKwh) ?? null;
}

export function firstFigure(vehicle, kind, measure) {
  for (const effSource of new Set([vehicle.effSource ?? 'dashboard', ...FALLBACKS])) {
    const kmPerUnit = figureFrom(effSource, vehicle, kind, measure);
    if (kmPerUnit > 0) return { kmPerUnit, effSource };
  }
}

/**
 * The km per litre (`kind` fuel) or per kWh (`kind` charge) that costs use, and its source: the
 * chosen one, or while that has no figure, the best one that has.
 */
export const efficiencyInUse = (vehicle, logs, kind) =>
  firstFigure(vehicle, kind, () => measureVehicle(vehicle, logs, kind));
