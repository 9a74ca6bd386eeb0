import { isISO8601 } from 'class-validator';
import { DAY } from '../../../../shared/durations';
import { PURGE_DELAY_DAYS } from '../../../../shared/limits';
import { isId } from '../../../../shared/validation/rules';
import { shifted } from '../../common/clock';
import { sha256 } from '../../common/sha256';

export interface LedgerEntry {
  userId: string;
  at: Date;
  erasePostsNow: boolean;
  receiptHash: string;
}

export const receiptHashOf = (receiptKey: string) => sha256(receiptKey).toString('hex');

export const purgeDateOf = (deletedAt: Date) => shifted(deletedAt, PURGE_DELAY_DAYS * DAY);

export function parseEntry(json: string, receiptHash: string): LedgerEntry {
  const { userId, at, erasePostsNow } = JSON.parse(json);
  if (!isId(userId) || !isISO8601(at) || typeof erasePostsNow !== 'boolean') {
    throw new SyntaxError('A field is missing or malformed.');
  }
  return { userId, at: new Date(at), erasePostsNow, receiptHash };
}
