import Joi from 'joi';
import { GRADES, REGIONS } from '#core';
import { productNamed, regionNamed } from '../services/prices/names.js';

const name = Joi.string().trim().max(100).empty('');

const oneOf = (find, choices) =>
  name.custom((typed, helpers) => find(typed) ?? helpers.error('any.only', { valids: choices }));

export const priceQuerySchema = Joi.object({
  region: oneOf(
    regionNamed,
    REGIONS.map(({ id }) => id),
  ),
  grade: oneOf(productNamed, GRADES),
  city: name,
  weeks: Joi.number().integer().min(1),
}).unknown();
