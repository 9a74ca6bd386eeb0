import type { LoggerService } from '@nestjs/common';
import type { Request, Response } from 'express';
import { isNativeError } from 'node:util/types';
import pino, { type DestinationStream, type Level } from 'pino';
import { pinoHttp } from 'pino-http';
import { codeOf } from './error-code';

// A database error also carries the query's values, which may be anybody's words.
const withoutValues = (error: Error) => ({ code: codeOf(error), stack: error.stack });

// The route's pattern, never the URL: a path or query can hold a receipt key or typed text.
const summarise = (request: Request, response: Response, milliseconds: number) => ({
  method: request.method,
  route: request.route?.path,
  status: response.statusCode,
  milliseconds,
});

export function createLogging(destination: DestinationStream) {
  const log = pino({ serializers: { err: withoutValues } }, destination);
  const writer =
    (level: Level) =>
    (message: unknown, ...details: unknown[]) =>
      log[level](
        { context: details.at(-1), err: [message, ...details].find(isNativeError) },
        String(message),
      );

  const logger: LoggerService = {
    log: writer('debug'),
    warn: writer('warn'),
    error: writer('error'),
  };
  const logRequests = pinoHttp<Request, Response>({
    logger: log,
    quietReqLogger: true,
    quietResLogger: true,
    customSuccessObject: (request, response, { responseTime }) =>
      summarise(request, response, responseTime),
    customErrorObject: (request, response, _error, { responseTime }) =>
      summarise(request, response, responseTime),
  });
  return { logger, logRequests };
}
