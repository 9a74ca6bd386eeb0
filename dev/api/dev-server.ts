import { Router } from 'express';
import type { DestinationStream } from 'pino';
import type { ServerOptions } from '../../server/src/core.module';
import { createServer } from '../../server/src/create-server';
import type { Mailbox } from './mailbox';

const LOOPBACK_PAGE = /^http:\/\/(127\.0\.0\.1|localhost):\d+$/;

/** The real server, plus what the dev page needs: the mailbox's route, and CORS. */
export async function createDevServer(
  options: ServerOptions & { mailer: Mailbox },
  logs: DestinationStream,
) {
  const app = await createServer(options, logs);
  app.enableCors({ origin: LOOPBACK_PAGE, maxAge: 600 });
  app.use(
    Router().get('/dev/mail', (request, response) => {
      response.json(options.mailer.read(request.query.to?.toString()));
    }),
  );
  return app;
}
