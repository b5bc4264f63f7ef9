import { rateLimit } from 'express-rate-limit';
import { MINUTE_MS, Refusal } from '#core';

export const limitRequests = ({ config }) =>
  rateLimit({
    windowMs: MINUTE_MS,
    limit: config.requestsPerMinute,
    standardHeaders: true,
    legacyHeaders: false,
    validate: false,
    handler: (_request, _response, next) =>
      next(
        new Refusal('too_many_requests', 'Too many requests. Try again in a minute.', {
          status: 429,
        }),
      ),
  });
