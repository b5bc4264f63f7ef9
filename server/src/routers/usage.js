import { Router } from 'express';
import { philippineDay } from '#core';
import { checked, jsonBody } from '../middleware/input.js';
import { addUsage } from '../models/usage.js';
import { usageSchema } from '../schemas/usage.js';

export default function usageRouter({ db }) {
  return Router().post('/usage', jsonBody(), async (request, response) => {
    await addUsage(db, philippineDay(Date.now()), checked(usageSchema, request.body).counts);
    response.sendStatus(204);
  });
}
