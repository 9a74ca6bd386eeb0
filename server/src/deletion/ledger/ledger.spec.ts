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
import { addTripwires, withFailingWrites } from '../../../../test/server/tripwire';
import { receiptHashOf } from './ledger-entry';

let api, directory, member;
beforeEach(async () => {
  api = await startApi();
  directory = api.settings.deletionLedgerDir;
  member = await api.signUp();
});
afterEach(() => api.stop());

const entryFor = userId => JSON.stringify({ userId, at: new Date(), erasePostsNow: false });

async function addFile(content) {
  const receiptKey = newReceiptKey();
  const name = `${receiptHashOf(receiptKey)}.json`;
  await writeFile(join(directory, name), content);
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

test('files that are not entries are ignored', async () => {
  await writeFile(join(directory, '.left-over.draft'), entryFor(member.id));
  await writeFile(join(directory, 'notes.json'), entryFor(member.id));
  await mkdir(join(directory, 'lost+found'));
  expect(await errorsOfAStart()).toEqual([]);
  await member.get('/me').expect(200);
});

describe('a corrupt entry', () => {
  test('is logged by file name', async () => {
    const files = await Promise.all(['', '{"userId":"', 'null', entryFor('me')].map(addFile));
    await nextReplay();
    expect(errorsIn(api.logs).sort()).toEqual(
      files.map(({ name }) => `The ledger entry ${name} could not be read`).sort(),
    );
  });

  test('does not block other entries on a running server', async () => {
    await addFile('');
    await addFile(entryFor(member.id));
    await nextReplay();
    await member.get('/me').expect(401);
  });

  test('gives 503 for its receipt', async () => {
    const { receiptKey } = await addFile('');
    await api.guest.get(`/deletions/${receiptKey}`).expect(503);
  });
});

describe('while the directory is missing', () => {
  let receiptKey;
  beforeEach(async () => {
    receiptKey = newReceiptKey();
    await rename(directory, `${directory}-moved`);
  });

  const restoreDirectory = () => rename(`${directory}-moved`, directory);

  test('a receipt request gets 503', async () => {
    const response = await api.guest.get(`/deletions/${receiptKey}`);
    await restoreDirectory();
    expect(response.status).toBe(503);
  });

  test('the replay logs its failure', async () => {
    await nextReplay();
    await restoreDirectory();
    expect(errorsIn(api.logs)).toContain('The ledger’s replay failed and will be retried');
  });

  describe('a deletion that gets 503', () => {
    beforeEach(async () => {
      await member.delete('/me').send({ receiptKey }).expect(503);
      await restoreDirectory();
    });

    test('is not applied later', async () => {
      await nextReplay();
      await api.guest.get(`/deletions/${receiptKey}`).expect(404);
    });

    test('can be retried with the same receiptKey', async () => {
      await deleteAccount(member, { receiptKey });
      expect(await readdir(directory)).toEqual([`${receiptHashOf(receiptKey)}.json`]);
    });
  });
});

test('startup creates the directory if there are no deletions', async () => {
  expect(await errorsOfAStart({ DELETION_LEDGER_DIR: join(directory, 'a/b') })).toEqual([]);
  expect(await readdir(join(directory, 'a/b'))).toEqual([]);
});

describe('an applied entry whose file is missing', () => {
  let receiptKey;
  beforeEach(async () => {
    ({ receiptKey } = await deleteAccount(await api.signUp()));
    await rm(join(directory, `${receiptHashOf(receiptKey)}.json`));
  });

  test('is logged at startup', async () => {
    expect(await errorsOfAStart()).toEqual([expect.stringContaining('has lost entries')]);
  });

  test('keeps its receiptKey reserved', async () => {
    await member.delete('/me').send({ receiptKey }).expect(409);
  });
});

describe('the server refuses to start', () => {
  async function expectStartupError(expectedOutput) {
    // Prevents the dev entry from seeding.
    await api.addPerfume();
    const env = { ...api.env, PORT: await freePort() };
    expect(await runProgram('dev/api/main.ts', { env }).ended).toEqual({
      exitCode: 1,
      output: expect.stringMatching(expectedOutput),
    });
  }

  test('when the directory is not writable', async () => {
    await rm(directory, { recursive: true });
    await writeFile(directory, '');
    await expectStartupError(/^Cannot write to the deletion ledger .* DELETION_LEDGER_DIR .*\n$/);
  });

  test('when the directory is missing after a deletion', async () => {
    await deleteAccount(member);
    await rm(directory, { recursive: true });
    await expectStartupError('Cannot write to the deletion ledger');
  });

  test('when a pending entry is corrupt', async () => {
    await addFile('{"userId":"');
    await expectStartupError('Cannot apply 1 of 1 entries');
  });

  test('when the erasure of a pending entry fails', async () => {
    await addTripwires(api.database);
    await addFile(entryFor(member.id));
    await withFailingWrites(api.database, 'users', member.id, () =>
      expectStartupError('Cannot apply 1 of 1 entries'),
    );
  });
});
