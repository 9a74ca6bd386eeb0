import { randomBytes } from 'node:crypto';
import { DeletionWorker } from '../../server/src/deletion/deletion.worker';
import { PURGE_BATCH } from '../../server/src/deletion/purge.service';
import { DAY } from '../../shared/durations';

export const newReceiptKey = () => randomBytes(16).toString('hex');

export const deleteAccount = async (member, wishes = {}) =>
  (await member.delete('/me').send(wishes).expect(200)).body;

export const stateOf = async (api, { receiptKey }) =>
  (await api.guest.get(`/deletions/${receiptKey}`).expect(200)).body.state;

/** Does now what the server would do by itself within seconds. */
export async function catchUp(api) {
  // The first call may join a run that began before the test's last change.
  await api.app.get(DeletionWorker).catchUp();
  await api.app.get(DeletionWorker).catchUp();
}

/** Everybody's access token expires on the way. */
export async function reachPurgeDate(api) {
  api.clock.advance(14 * DAY);
  await catchUp(api);
}

export const errorsIn = logs =>
  logs
    .map(line => JSON.parse(line))
    .filter(({ level }) => level >= 50)
    .map(({ msg }) => msg);

/** More comments than the daily limit allows, and than two batches of a purge take. */
export const addManyComments = (database, member, review) =>
  database.rows(
    `INSERT INTO comments (review_id, user_id, text, created_at)
     SELECT $1, $2, 'Again.', now() FROM generate_series(1, $3::int)`,
    [review.id, member.id, 2.5 * PURGE_BATCH],
  );
