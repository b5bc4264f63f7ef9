import { recordSchema } from '../basics/fields.js';

export const vehicleSchema = recordSchema({});

export const logSchema = recordSchema({});
