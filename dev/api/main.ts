import { mkdir } from 'node:fs/promises';
import pino from 'pino';
import { systemClock } from '../../server/src/common/clock';
import { listen } from '../../server/src/common/listen';
import { runProgram } from '../../server/src/common/setup-error';
import { databaseNameOf, openServingDatabase } from '../../server/src/database/open-database';
import { trainedCurator } from '../../server/src/recommendations/curator';
import { sampleAddress } from '../seed/sample-members';
import { seedIfEmpty } from '../seed/seed';
import { createDatabaseIfMissing } from './databases';
import { devSettings, LOOPBACK } from './dev-environment';
import { createDevServer } from './dev-server';
import { Mailbox } from './mailbox';

runProgram(async () => {
  const settings = devSettings();
  await createDatabaseIfMissing(settings.databaseUrl);
  if (!process.env.DELETION_LEDGER_DIR) {
    // The default directory is in the working tree, so a new clone lacks it for an existing database.
    await mkdir(settings.deletionLedgerDir, { recursive: true });
  }
  const database = await openServingDatabase(settings.databaseUrl);

  const mailer = new Mailbox(({ to, subject, text }) =>
    console.log(`\nMail to ${to}: ${subject}\n${text}`),
  );
  const options = { settings, database, mailer, clock: systemClock, curator: trainedCurator };
  await seedIfEmpty(options);

  const warningStream = pino.multistream({ level: 'warn', stream: process.stderr });
  const app = await createDevServer(options, warningStream);
  await app.enableShutdownHooks().init();
  await listen(app.getHttpServer(), { port: settings.port, host: LOOPBACK });
  console.log(
    `API: http://${LOOPBACK}:${settings.port} (database ${databaseNameOf(settings.databaseUrl)})`,
  );
  console.log(
    'Sign in with any address: its code is printed here and shown beside the app.\n' +
      `A seeded database also has ${sampleAddress('amber_hours')} and ${sampleAddress('moderator')}.`,
  );
});
