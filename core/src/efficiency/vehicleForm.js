import Joi from 'joi';
import { field, typedUnitPrice } from '../basics/fields.js';
import { roundTo } from '../basics/numbers.js';
import { gradeOf } from '../prices/catalogue.js';
import { dashboardFigure } from './inUse.js';
import { isUnlikely } from './measure.js';
import { MOST, vehicleName } from './schemas.js';

/** The kinds of log and of dashboard figure that a type of vehicle has. */
export const kindsOfType = (type) =>
  ({ ev: ['charge'], phev: ['fuel', 'charge'] })[type] ?? ['fuel'];

/** A field that the chosen type hides cannot hold up a save. */
const shownFor = (types, schema) =>
  schema.when('type', { not: Joi.valid(...types), then: Joi.any().failover(null) });

const typedFigure = field.typedNumber
  .min(100 / MOST.kmPerUnit)
  .max(MOST.kmPerUnit)
  .label('The figure');

const evPercent = field.typedNumber.min(0).max(100).required().label('The share');

export const vehicleForm = Joi.object({
  name: vehicleName.trim().label('Name'),
  fuelFigure: shownFor(['petrol', 'diesel', 'phev'], typedFigure),
  chargeFigure: shownFor(['ev', 'phev'], typedFigure),
  elecPricePerKwh: shownFor(['ev', 'phev'], typedUnitPrice),
  evPercent: shownFor(['phev'], evPercent),
}).unknown();

function validOrNull(schema, typed) {
  const { value = null, error } = schema.validate(typed);
  return error ? null : value;
}

/** km/L to L/100 km is the same sum as the way back. */
const converted = (figure, per100) => (figure > 0 ? (per100 ? 100 / figure : figure) : null);

const asShown = (kmPerUnit, per100) => (kmPerUnit ? roundTo(converted(kmPerUnit, per100), 4) : '');

export function vehicleToForm(vehicle = { name: '', type: 'petrol' }) {
  const { fuel = false, charge = false } = vehicle.showsPer100 ?? {};
  return {
    name: vehicle.name,
    type: vehicle.type,
    grade: gradeOf(vehicle),
    effSource: vehicle.effSource ?? 'dashboard',
    fuelFigure: String(asShown(vehicle.kmPerL, fuel)),
    fuelPer100: fuel,
    chargeFigure: String(asShown(vehicle.kmPerKwh, charge)),
    chargePer100: charge,
    evPercent: String(roundTo((vehicle.evShare ?? 0.5) * 100, 4)),
    elecPricePerKwh: String(vehicle.elecPricePerKwh ?? ''),
    sharedProfile: vehicle.sharedProfile ?? null,
  };
}

/** A vehicle's fields from the form's, even while they are half typed. */
export const vehicleFromForm = (typed) => ({
  name: typed.name,
  type: typed.type,
  grade: typed.type === 'ev' ? null : gradeOf(typed),
  effSource: typed.effSource,
  kmPerL: converted(validOrNull(typedFigure, typed.fuelFigure), typed.fuelPer100),
  kmPerKwh: converted(validOrNull(typedFigure, typed.chargeFigure), typed.chargePer100),
  showsPer100: { fuel: typed.fuelPer100, charge: typed.chargePer100 },
  evShare: typed.type === 'phev' ? roundTo(validOrNull(evPercent, typed.evPercent) / 100, 6) : null,
  elecPricePerKwh: validOrNull(typedUnitPrice, typed.elecPricePerKwh),
  sharedProfile: typed.sharedProfile,
  makeModelRef: typed.sharedProfile?.id ?? null,
});

/** A dashboard figure, as `{ kind, kmPerUnit }`, that is unlikely and was not there `before`. */
export const figureToQuery = (vehicle, before = {}) =>
  kindsOfType(vehicle.type)
    .map((kind) => ({ kind, kmPerUnit: dashboardFigure(vehicle, kind) }))
    .filter(({ kind, kmPerUnit }) => kmPerUnit && kmPerUnit !== dashboardFigure(before, kind))
    .find(isUnlikely);
