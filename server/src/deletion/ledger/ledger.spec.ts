import { randomUUID } from 'node:crypto';
import { mkdir, readdir, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { MINUTE } from '../../../../shared/durations';
import {
  catchUp,
  deleteAccount,
  errorsIn,
  newReceiptKey,
  stateOf,
} from '../../../../test/server/deletion';
import { runProgram } from '../../../../test/server/run-program';
import { freePort } from '../../../../test/server/free-port';
import { startApi } from '../../../../test/server/test-api';
import { receiptHashOf } from './ledger-entry';

let api, folder, member;
beforeEach(async () => {
  api = await startApi();
  folder = api.settings.deletionLedgerDir;
  member = await api.signUp();
});
afterEach(() => api.stop());

const entryFor = userId => JSON.stringify({ userId, at: new Date(), erasePostsNow: false });

async function addFile(content) {
  const receiptKey = newReceiptKey();
  const name = `${receiptHashOf(receiptKey)}.json`;
  await writeFile(join(folder, name), content);
  return { receiptKey, name };
}

async function nextReplay() {
  api.clock.advance(MINUTE);
  await catchUp(api);
}

async function errorsOfAStart(env = {}) {
  const second = await startApi({ env: { ...api.env, ...env } });
  await second.stop();
  return errorsIn(second.logs);
}

test('a running server carries out the entries of a process that died, however many', async () => {
  const strangers = [];
  while (strangers.length < 600) {
    strangers.push(await addFile(entryFor(randomUUID())));
  }
  await addFile(entryFor(member.id));
  await nextReplay();
  await member.get('/me').expect(401);
  expect(await stateOf(api, strangers[0])).toBe('purged');
  expect(await api.database.rows('SELECT FROM deletions')).toHaveLength(601);
});

test('a torn entry is logged by name and holds up no other, and foreign files are ignored', async () => {
  const torn = await Promise.all(['', '{"userId":"', 'null', entryFor('me')].map(addFile));
  await writeFile(join(folder, '.left-over.draft'), entryFor(member.id));
  await writeFile(join(folder, 'notes.json'), entryFor(member.id));
  await mkdir(join(folder, 'lost+found'));
  const leaving = await api.signUp();
  await addFile(entryFor(leaving.id));

  expect((await errorsOfAStart()).sort()).toEqual(
    torn.map(({ name }) => `The ledger entry ${name} could not be read`).sort(),
  );
  await leaving.get('/me').expect(401);
  await member.get('/me').expect(200);
  await api.guest.get(`/deletions/${torn[0].receiptKey}`).expect(503);
});

test('while the folder is gone nothing is deleted, and no receipt is denied', async () => {
  const receiptKey = newReceiptKey();
  await rename(folder, `${folder}-away`);
  await member.delete('/me').send({ receiptKey }).expect(503);
  await api.guest.get(`/deletions/${receiptKey}`).expect(503);
  await nextReplay();
  expect(errorsIn(api.logs)).toContain('The ledger’s replay failed and will be retried');

  await rename(`${folder}-away`, folder);
  await nextReplay();
  await api.guest.get(`/deletions/${receiptKey}`).expect(404);
  await deleteAccount(member, { receiptKey });
  expect(await readdir(folder)).toEqual([`${receiptHashOf(receiptKey)}.json`]);
});

test('the folder is made at a start before any deletion', async () => {
  expect(await errorsOfAStart({ DELETION_LEDGER_DIR: join(folder, 'a/b') })).toEqual([]);
  expect(await readdir(join(folder, 'a/b'))).toEqual([]);
});

test('an emptied folder is logged at the start, and frees no receipt key', async () => {
  const { receiptKey } = await deleteAccount(await api.signUp());
  await rm(join(folder, `${receiptHashOf(receiptKey)}.json`));
  expect(await errorsOfAStart()).toEqual([expect.stringContaining('has lost entries')]);
  await member.delete('/me').send({ receiptKey }).expect(409);
});

test.each([
  ['cannot be written', () => rm(folder, { recursive: true }).then(() => writeFile(folder, ''))],
  [
    'is missing after a deletion',
    () => deleteAccount(member).then(() => rm(folder, { recursive: true })),
  ],
])('the server refuses to start when the folder %s', async (_fault, cause) => {
  await api.addPerfume();
  await cause();
  const env = { ...api.env, PORT: await freePort() };
  expect(await runProgram('dev/api/main.ts', { env }).ended).toEqual({
    exitCode: 1,
    output: expect.stringMatching(
      /^Cannot write to the deletion ledger .* DELETION_LEDGER_DIR .*\n$/,
    ),
  });
});
