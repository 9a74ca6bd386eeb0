import { NestFactory } from '@nestjs/core';
import type { NestExpressApplication } from '@nestjs/platform-express';
import type { RequestHandler } from 'express';
import helmet from 'helmet';
import type { Server } from 'node:http';
import type { DestinationStream } from 'pino';
import { AppModule } from './app.module';
import { createLogging } from './common/logging';
import type { ServerOptions } from './core.module';

// Otherwise a phone's HTTP cache keeps answers on disk, where signing out cannot clear them.
const forbidStoring: RequestHandler = (_request, response, next) => {
  response.set('Cache-Control', 'no-store');
  next();
};

// `server.close()` waits for active keep-alive connections, so a proxy could block the shutdown.
const disableKeepAliveOnShutdown =
  (server: Server): RequestHandler =>
  (_request, response, next) => {
    if (!server.listening) {
      response.set('Connection', 'close');
    }
    next();
  };

export async function createServer(options: ServerOptions, logs: DestinationStream) {
  const { logger, logRequests } = createLogging(logs);
  const app = await NestFactory.create<NestExpressApplication>(AppModule.with(options), {
    logger,
    bodyParser: false,
    abortOnError: false,
  });
  app.set('trust proxy', options.settings.trustProxy);
  app.disable('etag');
  app.use(logRequests, helmet(), forbidStoring, disableKeepAliveOnShutdown(app.getHttpServer()));
  return app;
}
