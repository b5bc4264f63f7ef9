import Joi from 'joi';

const DECIMAL = /^[+-]?(\d+(\.\d*)?|\.\d+)(e-\d+)?$/;
const AXES = [
  { name: 'latitude', limit: 90 },
  { name: 'longitude', limit: 180 },
];

function readPoint(text, helpers) {
  const parts = text.split(',').map((part) => part.trim());
  if (parts.length !== 2 || !parts.every((part) => DECIMAL.test(part)))
    return helpers.message(
      '{{#label}} must be two numbers, a latitude and a longitude, as 14.65,121.03',
    );
  const [lat, lng] = parts.map(Number);
  const axis = AXES.find(({ limit }, at) => Math.abs(parts[at]) > limit);
  return axis
    ? helpers.message(
        `The ${axis.name} of {{#label}} must be between -${axis.limit} and ${axis.limit}`,
      )
    : { lat, lng };
}

const point = Joi.string().max(100).empty('').custom(readPoint);

/** `vehicleId` is accepted and unused: every vehicle is Class 1, and the app costs the fuel. */
export const routeQuerySchema = Joi.object({
  origin: point.required(),
  stop: point,
  dest: point.required(),
  roundTrip: Joi.boolean().truthy('1').falsy('0').empty('').default(false),
}).unknown();

export const placeQuerySchema = Joi.object({
  q: Joi.string().max(300).allow('').required(),
}).unknown();

export const nearestQuerySchema = Joi.object({ at: point.required() }).unknown();
