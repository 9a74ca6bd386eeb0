import { DAY, HOUR } from '../../../../shared/durations';
import {
  addManyComments,
  catchUp,
  deleteAccount,
  errorsIn,
  newReceiptKey,
  reachPurgeDate,
  stateOf,
} from '../../../../test/server/deletion';
import { waitUntil } from '../../../../test/server/wait-until';
import { freePort } from '../../../../test/server/free-port';
import { signUpMarked } from '../../../../test/server/marked-member';
import { postReview, ratingOf } from '../../../../test/server/posts';
import { runProgram } from '../../../../test/server/run-program';
import { apiForSuite, startApi } from '../../../../test/server/test-api';
import { allRows, tablesHolding } from '../../../../test/server/traces';
import { addSmallCatalogue } from '../../../../test/server/training';
import { addTripwires, interleave, withFailingWrites } from '../../../../test/server/tripwire';
import { visitorsOf } from '../../../../test/server/visitors';
import { DeletionWorker } from '../deletion.worker';
import { MEMBER_TABLES } from '../rules';

const tablesThatAre = wanted =>
  MEMBER_TABLES.filter(({ fate }) => fate === wanted).map(({ table }) => table);

describe('a failure', () => {
  const api = apiForSuite({
    prepare: database => addSmallCatalogue(database).then(() => addTripwires(database)),
  });
  const rowsOf = async ({ id }) =>
    Object.values(await allRows(api.database))
      .flat()
      .filter(row => row.includes(id));

  test.each([...tablesThatAre('erased'), 'users', 'model_generations', 'deletions'])(
    'of the erasure at %s leaves the account whole, and the deletion under way',
    async table => {
      const member = await signUpMarked(api);
      const whole = await rowsOf(member);
      const receipt = await withFailingWrites(api.database, table, '', async () => {
        const { body } = await member.delete('/me').expect(202);
        await catchUp(api);
        expect([body.state, await stateOf(api, body)]).toEqual(['pending', 'pending']);
        expect(await rowsOf(member)).toEqual(whole);
        return body;
      });
      expect(api.mailer.read(member.email)[0].subject).toMatch('is being deleted');

      await catchUp(api);
      expect(await stateOf(api, receipt)).toBe('erased');
      expect(await tablesHolding(api.database, member.email)).toEqual([]);
    },
  );

  test.each([...tablesThatAre('purged'), 'perfumes', 'users', 'model_generations', 'deletions'])(
    'of the purge at %s is retried until nothing is left',
    async table => {
      const member = await signUpMarked(api);
      const receipt = await deleteAccount(member);
      await withFailingWrites(api.database, table, '', async () => {
        await reachPurgeDate(api);
        expect(await stateOf(api, receipt)).toBe('erased');
      });

      await catchUp(api);
      expect(await stateOf(api, receipt)).toBe('purged');
      expect(await rowsOf(member)).toEqual([]);
      expect(await tablesHolding(api.database, member.marker)).toEqual([]);
    },
  );
});

describe('a member with several batches of posts', () => {
  let api, member, review, programs;

  beforeEach(async () => {
    api = await startApi({ prepare: addTripwires });
    member = await api.signUp();
    review = await postReview(member, await api.addPerfume(), { rating: 1 });
    await postReview(await api.signUp(), review.perfumeId, { rating: 5 });
    await addManyComments(api.database, member, review);
    programs = [];
  });
  afterEach(async () => {
    await Promise.all(programs.map(program => program.stop('SIGKILL')));
    await api.stop();
  });

  async function expectPurged(receipt) {
    expect(await stateOf(api, receipt)).toBe('purged');
    expect(await tablesHolding(api.database, member.id)).toEqual([]);
    expect(await ratingOf(api.guest, review.perfumeId)).toEqual([5, 1]);
  }

  test('is erased and purged without any prompting once a failure has passed', async () => {
    const { body } = await withFailingWrites(api.database, 'users', member.id, () =>
      member.delete('/me').send({ erasePostsNow: true }).expect(202),
    );
    await waitUntil(() => expectPurged(body));
  });

  test('holds up nobody else while their purge fails, and is logged as overdue', async () => {
    const stuck = await deleteAccount(member);
    const later = await deleteAccount(await api.signUp());
    await withFailingWrites(api.database, 'reviews', member.id, async () => {
      await reachPurgeDate(api);
      expect([await stateOf(api, stuck), await stateOf(api, later)]).toEqual(['erased', 'purged']);
      expect(errorsIn(api.logs).join()).not.toContain('overdue');
      api.clock.advance(HOUR);
      await catchUp(api);
      expect(errorsIn(api.logs)).toContain('Purges overdue: 1');
    });
  });

  test('is purged by two API processes at once, after a long downtime', async () => {
    const receipt = await deleteAccount(member);
    const second = await startApi({ env: api.env, clock: api.clock });
    const wake = () => {
      api.clock.advance(40 * DAY);
      return catchUp(api);
    };
    await interleave(api.database, ['comments'], wake, () => catchUp(second));
    await second.stop();
    await expectPurged(receipt);
    expect(new Set(errorsIn([...api.logs, ...second.logs]))).toEqual(
      new Set(['Purges overdue: 1']),
    );
  });

  async function startProcess() {
    const env = { ...api.env, PORT: await freePort() };
    const program = runProgram('dev/api/main.ts', { env });
    programs.push(program);
    await program.printed('API:');
    return { ...program, ...visitorsOf(`http://127.0.0.1:${env.PORT}`) };
  }

  test.each([
    ['mid-erasure', 'deletions'],
    ['mid-purge', 'reviews'],
  ])('is gone after a restart, when the server was killed in %s', async (_moment, table) => {
    // From here on this server only looks on, so that the restarted one has to do the work.
    await api.app.get(DeletionWorker).beforeApplicationShutdown();
    const doomed = await startProcess();
    const wishes = { receiptKey: newReceiptKey(), erasePostsNow: true };
    const ask = () =>
      Promise.allSettled([doomed.withToken(member.tokens.accessToken).delete('/me').send(wishes)]);
    await interleave(api.database, [table], ask, () => doomed.stop('SIGKILL'));
    expect(await tablesHolding(api.database, member.id)).toContain('reviews');

    const restarted = await startProcess();
    await restarted.guest.get(`/users/${member.id}`).expect(404);
    await waitUntil(() => expectPurged(wishes));
  });
});
