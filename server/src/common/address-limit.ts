import { rateLimit } from 'express-rate-limit';
import { MINUTE } from '../../../shared/durations';
import { refusalFor } from './rolling-limit';

/** Middleware that limits the requests of one network address, within this process. */
export const limitPerAddress = (perMinute: number) =>
  rateLimit({
    windowMs: MINUTE,
    limit: Math.ceil(perMinute),
    legacyHeaders: false,
    validate: false,
    handler: (_request, _response, next) =>
      next(refusalFor({ code: 'rate_limited', message: 'Too many requests.' }, MINUTE)),
  });
