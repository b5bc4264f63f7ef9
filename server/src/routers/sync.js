import { Router } from 'express';
import { checked, jsonBody } from '../middleware/input.js';
import { requireUser } from '../middleware/requireUser.js';
import { syncRequestSchema } from '../schemas/sync.js';
import { exchange } from '../services/sync/exchange.js';

export default function syncRouter(context) {
  return Router().post(
    '/sync',
    requireUser(context),
    jsonBody('16mb'),
    async (request, response) => {
      response.json(
        await exchange(context.db, request.user.id, checked(syncRequestSchema, request.body)),
      );
    },
  );
}
