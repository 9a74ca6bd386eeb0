import pino from 'pino';
import { systemClock } from '../../server/src/common/clock';
import { listen } from '../../server/src/common/listen';
import { runProgram } from '../../server/src/common/setup-error';
import { databaseNameOf, openServingDatabase } from '../../server/src/database/open-database';
import { trainedCurator } from '../../server/src/recommendations/curator';
import { createDatabaseIfMissing } from './databases';
import { devSettings, LOOPBACK } from './dev-environment';
import { createDevServer } from './dev-server';
import { Mailbox } from './mailbox';

runProgram(async () => {
  const settings = devSettings();
  await createDatabaseIfMissing(settings.databaseUrl);
  const database = await openServingDatabase(settings.databaseUrl);

  const mailer = new Mailbox(({ to, subject, text }) =>
    console.log(`\nMail to ${to}: ${subject}\n${text}`),
  );
  const problemsOnly = pino.multistream({ level: 'warn', stream: process.stderr });
  const app = await createDevServer(
    { settings, database, mailer, clock: systemClock, curator: trainedCurator },
    problemsOnly,
  );
  await app.enableShutdownHooks().init();
  await listen(app.getHttpServer(), { port: settings.port, host: LOOPBACK });
  console.log(
    `API: http://${LOOPBACK}:${settings.port} (database ${databaseNameOf(settings.databaseUrl)})`,
  );
});
