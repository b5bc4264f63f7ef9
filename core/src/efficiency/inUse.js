import { measureVehicle } from './measure.js';

/** Round stand-ins for a vehicle with no figure of its own. Costs that use one say so. */
const TYPICAL = { fuel: 12, charge: 6 };

const FALLBACKS = ['measured', 'dashboard', 'shared', 'typical'];

export const dashboardFigure = ({ kmPerL, kmPerKwh }, kind) =>
  kind === 'fuel' ? kmPerL : kmPerKwh;

/** A profile adopted for another fuel stays with the vehicle, unused. */
export const adoptedProfile = ({ type, sharedProfile }) =>
  sharedProfile?.type === type ? sharedProfile : null;

function figureFrom(source, vehicle, kind, measure) {
  if (source === 'measured') return measure().recent;
  if (source === 'shared') return adoptedProfile(vehicle)?.kmPerL;
  return source === 'typical' ? TYPICAL[kind] : dashboardFigure(vehicle, kind);
}

/** `measure` is called only if the log is needed. */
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
