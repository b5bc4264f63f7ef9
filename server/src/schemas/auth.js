import Joi from 'joi';

export const linkSchema = Joi.object({ token: Joi.string().max(200).required() }).unknown();

export const googleSchema = Joi.object({ idToken: Joi.string().max(8000).required() }).unknown();
