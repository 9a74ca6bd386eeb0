import { randomBytes } from 'node:crypto';
import { DeletionWorker } from '../../server/src/deletion/deletion.worker';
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
