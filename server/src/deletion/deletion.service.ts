import { Injectable, Logger } from '@nestjs/common';
import { randomBytes } from 'node:crypto';
import type { Language } from '../../../shared/enums';
import type { DeleteAccountPayload } from '../../../shared/payloads/accounts';
import type { DeletionReceipt, DeletionStatus } from '../../../shared/responses/accounts';
import { ApiError } from '../common/api-error';
import { Clock } from '../common/clock';
import { Database } from '../database/database';
import { ConfirmationMail } from './confirmation-mail';
import { Ledger } from './ledger/ledger';
import { type LedgerEntry, purgeDateOf, receiptHashOf } from './ledger/ledger-entry';
import { PurgeService } from './purge.service';
import { ReplayService } from './replay.service';

const keyTaken = () =>
  new ApiError('conflict', 'This receipt key is taken, so nothing was deleted. Make a new one.');

const statusOf = (state: DeletionStatus['state'], { at }: LedgerEntry): DeletionStatus => ({
  state,
  purgeBy: purgeDateOf(at).toISOString(),
});

@Injectable()
export class DeletionService {
  private readonly logger = new Logger(DeletionService.name);

  constructor(
    private readonly database: Database,
    private readonly ledger: Ledger,
    private readonly replay: ReplayService,
    private readonly purge: PurgeService,
    private readonly confirmation: ConfirmationMail,
    private readonly clock: Clock,
  ) {}

  async delete(
    userId: string,
    wishes: DeleteAccountPayload,
    language: Language,
  ): Promise<DeletionReceipt> {
    const receiptKey = wishes.receiptKey ?? randomBytes(16).toString('hex');
    const member = await this.database.first<{ email: string | null }>(
      'SELECT auth_subject AS email FROM users WHERE id = $1',
      [userId],
    );
    const entry = await this.record({
      userId,
      at: this.clock.now(),
      erasePostsNow: wishes.erasePostsNow ?? false,
      receiptHash: receiptHashOf(receiptKey),
    });

    // The point of no return is passed: nothing below may fail the request.
    const erased = await this.replay.tryErase(entry);
    if (erased && entry.erasePostsNow) {
      await this.purge
        .advance(userId)
        .catch((error: unknown) => this.logger.error('A purge could not start', error));
    }
    if (member?.email) {
      this.confirmation.send(member.email, language, { ...entry, receiptKey, erased });
    }
    return { receiptKey, ...statusOf(erased ? 'erased' : 'pending', entry) };
  }

  async status(receiptKey: string): Promise<DeletionStatus | undefined> {
    const receiptHash = receiptHashOf(receiptKey);
    const stored = await this.storedStatus(receiptHash);
    if (stored) {
      return stored;
    }
    const entry = await this.ledger.find(receiptHash);
    return entry && statusOf('pending', entry);
  }

  /** A key that the database knows is never written again, even if the ledger has lost it. */
  private async record(wanted: LedgerEntry): Promise<LedgerEntry> {
    const held = (await this.storedStatus(wanted.receiptHash))
      ? await this.ledger.find(wanted.receiptHash)
      : await this.ledger.record(wanted);
    if (held?.userId !== wanted.userId) {
      throw keyTaken();
    }
    return held;
  }

  private storedStatus(receiptHash: string): Promise<DeletionStatus | undefined> {
    return this.database.first<DeletionStatus>(
      `SELECT CASE WHEN awaited_generation IS NULL THEN 'purged' ELSE 'erased' END AS state,
         iso_time(purge_by) AS "purgeBy"
       FROM deletions WHERE receipt_hash = $1`,
      [receiptHash],
    );
  }
}
