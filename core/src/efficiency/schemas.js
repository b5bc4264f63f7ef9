import Joi from 'joi';
import { isDay } from '../basics/days.js';
import { field, recordSchema } from '../basics/fields.js';

export const VEHICLE_TYPES = ['petrol', 'diesel', 'ev', 'phev'];
export const EFF_SOURCES = ['dashboard', 'measured', 'shared'];

/** A plug-in hybrid's km/L depends on how often it is charged, and a profile holds no km/kWh. */
export const PROFILE_TYPES = ['petrol', 'diesel'];

export const MOST = { amount: 1000, pricePerUnit: 1000, odometerKm: 9_999_999, kmPerUnit: 1000 };

const kmPerUnit = Joi.number().positive().max(MOST.kmPerUnit);
const unitPrice = Joi.number().min(0).max(MOST.pricePerUnit).allow(null);
const share = Joi.number().min(0).max(1);

export const vehicleName = Joi.string().max(40).required();

export const entryDate = field.datetime
  .custom((date, helpers) => (isDay(date.slice(0, 10)) ? date : helpers.error('string.isoDate')))
  .strict()
  .required();

/** `kmPerL` and `kmPerKwh` are the dashboard's figures, whichever source is chosen. */
export const vehicleSchema = recordSchema({
  name: vehicleName,
  type: Joi.valid(...VEHICLE_TYPES).required(),
  grade: Joi.string().max(40).allow(null),
  effSource: Joi.valid(...EFF_SOURCES),
  kmPerL: kmPerUnit.allow(null),
  kmPerKwh: kmPerUnit.allow(null),
  showsPer100: Joi.object({ fuel: Joi.boolean(), charge: Joi.boolean() }),
  evShare: Joi.when('type', { is: 'phev', then: share.required(), otherwise: share.allow(null) }),
  elecPricePerKwh: unitPrice,
  makeModelRef: Joi.string().max(100).allow(null),
  sharedProfile: Joi.object({
    id: Joi.string().max(100).required(),
    makeModel: Joi.string().max(100).required(),
    type: Joi.valid(...PROFILE_TYPES).required(),
    kmPerL: kmPerUnit.required(),
    low: kmPerUnit.required(),
    high: kmPerUnit.required(),
    samples: Joi.number().integer().min(1).required(),
  })
    .unknown()
    .allow(null),
});

export const logSchema = recordSchema({
  vehicleId: field.id.required(),
  kind: Joi.valid('fuel', 'charge'),
  date: entryDate,
  odometerKm: Joi.number().integer().min(0).max(MOST.odometerKm).required(),
  amount: Joi.number().positive().max(MOST.amount).required(),
  pricePerUnit: unitPrice,
  total: field.pesos.allow(null),
  full: Joi.boolean().required(),
  missedBefore: Joi.boolean(),
  vouchedFor: Joi.number().allow(null),
});
