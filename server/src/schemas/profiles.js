import Joi from 'joi';
import { field, modelForm, PROFILE_TYPES } from '#core';

export const profileSearchSchema = Joi.object({
  q: Joi.string().allow('').max(100).default(''),
  type: Joi.valid(...PROFILE_TYPES),
});

export const sampleAddressSchema = Joi.object({ vehicleId: field.id });

export const publicationSchema = modelForm.keys({ kmPerL: Joi.number().required() });
