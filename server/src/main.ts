import { createTransport } from 'nodemailer';
import pino from 'pino';
import { SECOND } from '../../shared/durations';
import { systemClock } from './common/clock';
import { listen } from './common/listen';
import { runProgram, SetupError } from './common/setup-error';
import { createServer } from './create-server';
import { openServingDatabase } from './database/open-database';
import { trainedCurator } from './recommendations/curator';
import { checkEnvironment, MAIL_RULES, SERVER_RULES, settingsFrom } from './settings';

// nodemailer's own time-outs run to minutes, while a member is waiting for the answer.
const SMTP_TIME_OUT = 8 * SECOND;

runProgram(async () => {
  const read = checkEnvironment({ ...SERVER_RULES, ...MAIL_RULES }, process.env);
  const settings = settingsFrom(read);
  const database = await openServingDatabase(settings.databaseUrl);
  if (await database.first('SELECT marked FROM sample_data_mark')) {
    throw new SetupError(
      'This database holds sample data and test logins. Set DATABASE_URL to one that was never seeded.',
    );
  }

  const mailer = createTransport(
    {
      url: read('SMTP_URL'),
      connectionTimeout: SMTP_TIME_OUT,
      greetingTimeout: SMTP_TIME_OUT,
      socketTimeout: SMTP_TIME_OUT,
    },
    { from: read('MAIL_FROM') },
  );
  const app = await createServer(
    { settings, database, mailer, clock: systemClock, curator: trainedCurator },
    pino.destination(),
  );
  await app.enableShutdownHooks().init();
  await listen(app.getHttpServer(), { port: settings.port });
  console.log(`Scentiform API listening on port ${settings.port}`);
});
