import { once } from 'node:events';
import { Agent } from 'node:http';
import { text } from 'node:stream/consumers';
import { Client } from 'pg';
import { SMTPServer } from 'smtp-server';
import { dropDatabase, siblingDatabaseUrl } from '../../dev/api/databases';
import { waitUntil } from '../../test/server/wait-until';
import { freePort } from '../../test/server/free-port';
import { runProgram } from '../../test/server/run-program';
import { createTestDatabase } from '../../test/server/test-database';
import { visitorsOf } from '../../test/server/visitors';
import { databaseNameOf } from './database/open-database';

let testDatabase, smtp, env, guest, programs;

beforeEach(async () => {
  testDatabase = await createTestDatabase();
  smtp = new SMTPServer({
    disabledCommands: ['STARTTLS', 'AUTH'],
    disableReverseLookup: true,
    onData: async (stream, _session, accept) => smtp.emit('mail', await text(stream), accept),
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  env = {
    ...testDatabase.env,
    PORT: await freePort(),
    PUBLIC_URL: 'https://api.scentiform.test',
    JWT_SECRET: 'x'.repeat(32),
    SMTP_URL: `smtp://127.0.0.1:${smtp.server.address().port}`,
    MAIL_FROM: 'Scentiform <hello@scentiform.test>',
  };
  ({ guest } = visitorsOf(`http://127.0.0.1:${env.PORT}`));
  programs = [];
});

afterEach(async () => {
  await Promise.all(programs.map(program => program.stop('SIGKILL')));
  await new Promise(resolve => smtp.close(resolve));
  await testDatabase.drop();
});

function run(entry, options = {}) {
  programs.push(runProgram(entry, { env, ...options }));
  return programs.at(-1);
}

async function startServer() {
  const server = run('server/src/main.ts');
  await server.printed('listening');
  return server;
}

const email = 'iris@scentiform.test';

/** Sends `POST /auth/code`. Its `response` stays pending until `acceptMail` is called. */
async function requestCode(agent?) {
  const response = Promise.resolve(guest.post('/auth/code').agent(agent).send({ email }));
  const [mail, acceptMail] = await once(smtp, 'mail');
  return { response, mail, acceptMail };
}

async function signIn() {
  const { response, mail, acceptMail } = await requestCode();
  acceptMail();
  await response;
  const [, code] = mail.match(/code is (\d{6})/);
  const { accessToken } = (await guest.post('/auth/signin').send({ email, code }).expect(200)).body;
  return { mail, code, accessToken };
}

describe('the production server', () => {
  let server;
  beforeEach(async () => {
    server = await startServer();
  });

  const runModeratorCommand = action =>
    run('server/src/commands/moderator.ts', { args: [action, email.toUpperCase()] }).ended;

  const getReports = accessToken =>
    guest.get('/admin/reports').auth(accessToken, { type: 'bearer' });

  async function beginShutdown() {
    server.stop('SIGTERM');
    await waitUntil(() => expect(guest.get('/health')).rejects.toThrow('ECONNREFUSED'));
  }

  test('sends the sign-in code by SMTP', async () => {
    const { mail } = await signIn();
    expect(mail).toContain(`From: Scentiform <hello@scentiform.test>\r\nTo: ${email}`);
  });

  test('logs a sign-in without the email, code or token', async () => {
    const { code, accessToken } = await signIn();
    await getReports(accessToken);
    const { output } = await server.stop();
    expect(output).toContain('"route":"/auth/signin"');
    expect(output).not.toMatch(new RegExp(`iris|\\b${code}\\b|${accessToken}`));
  });

  test('has no dev mailbox route', async () => {
    await guest.get(`/dev/mail?to=${email}`).expect(404);
  });

  test('applies `moderator grant` to an existing token', async () => {
    const { accessToken } = await signIn();
    await runModeratorCommand('grant');
    await getReports(accessToken).expect(200);
  });

  test('applies `moderator revoke` to an existing token', async () => {
    const { accessToken } = await signIn();
    await runModeratorCommand('grant');
    await runModeratorCommand('revoke');
    await getReports(accessToken).expect(403);
  });

  test('finishes a request in flight on SIGTERM', async () => {
    const { response, acceptMail } = await requestCode();
    await beginShutdown();
    acceptMail();
    expect((await response).status).toBe(204);
  });

  test('closes an active keep-alive connection on SIGTERM', async () => {
    const agent = new Agent({ keepAlive: true });
    const { response, acceptMail } = await requestCode(agent);
    await beginShutdown();
    acceptMail();
    await response;
    await guest.get('/health').agent(agent).expect('Connection', 'close');
    await server.ended;
  });
});

test('with the mail server down, asking for a code says so', async () => {
  env.SMTP_URL = `smtp://127.0.0.1:${await freePort()}`;
  await startServer();
  const { status, body } = await guest.post('/auth/code').send({ email });
  expect([status, body.code]).toEqual([503, 'mail_unavailable']);
});

describe('the server refuses to start', () => {
  const refusal = async () => {
    const { exitCode, output } = await run('server/src/main.ts').ended;
    expect(exitCode).toBe(1);
    return output.trim().split('\n');
  };

  test('naming each missing or invalid setting', async () => {
    env = { JWT_SECRET: 'short', PORT: 'http' };
    expect((await refusal()).map(line => line.split(':')[0])).toEqual([
      'DATABASE_URL is missing',
      'PORT is invalid',
      'PUBLIC_URL is missing',
      'JWT_SECRET is invalid',
      'DELETION_LEDGER_DIR is missing',
      'SMTP_URL is missing',
      'MAIL_FROM is missing',
    ]);
  });

  test('in one line, without the password, when PostgreSQL is unreachable', async () => {
    env.DATABASE_URL = `postgres://me:hush@127.0.0.1:${await freePort()}/scentiform`;
    expect(await refusal()).toEqual([
      expect.stringMatching(/^Cannot use PostgreSQL(?!.*hush).*DATABASE_URL/),
    ]);
  });

  test('in one line when the port is taken', async () => {
    env.PORT = smtp.server.address().port;
    expect(await refusal()).toEqual([`Port ${env.PORT} is taken. Set PORT to a free port.`]);
  });

  test('on a database whose encoding is not UTF8', async () => {
    const name = `${databaseNameOf(testDatabase.url)}_ascii`;
    const client = new Client(testDatabase.url);
    await client.connect();
    await client.query(`CREATE DATABASE ${name} ENCODING SQL_ASCII LOCALE 'C' TEMPLATE template0`);
    await client.end();
    env.DATABASE_URL = siblingDatabaseUrl(testDatabase.url, name);
    const output = await refusal().finally(() => dropDatabase(env.DATABASE_URL));
    expect(output).toEqual([expect.stringContaining('The database encoding is SQL_ASCII')]);
  });

  test('on a database that the dev entry has seeded', async () => {
    const devApi = run('dev/api/main.ts');
    await devApi.printed('API: ');
    await devApi.stop();
    expect(await refusal()).toEqual([expect.stringContaining('sample data and test logins')]);
  });
});
