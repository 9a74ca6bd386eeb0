import { Injectable, Logger } from '@nestjs/common';
import { MINUTE } from '../../../shared/durations';
import { Clock } from '../common/clock';
import { SetupError } from '../common/setup-error';
import { Database } from '../database/database';
import { eraseAccount, recordAbsent } from './erasure';
import { Ledger } from './ledger/ledger';
import type { LedgerEntry } from './ledger/ledger-entry';

/** How long an entry can go unnoticed when the process that wrote it died. */
const REPLAY_EVERY = MINUTE;

interface ReplayResult {
  entryCount: number;
  /** The entries that are unreadable, or whose erasure failed. */
  failedCount: number;
}

/** Brings the database in line with the ledger. */
@Injectable()
export class ReplayService {
  private readonly logger = new Logger(ReplayService.name);
  private nextReplayAt = 0;

  constructor(
    private readonly database: Database,
    private readonly ledger: Ledger,
    private readonly clock: Clock,
  ) {}

  /** Throws if an entry cannot be applied, because the server would expose a deleted account. */
  async replayLedgerAtStartup(): Promise<void> {
    const [{ deletionCount }] = await this.database.rows<{ deletionCount: number }>(
      'SELECT count(*)::int AS "deletionCount" FROM deletions',
    );
    // If deletions exist, a missing directory means a lost ledger, which a new one would conceal.
    await this.ledger.open({ mayCreate: deletionCount === 0 });
    const { entryCount, failedCount } = await this.replayLedger();
    if (failedCount > 0) {
      throw new SetupError(
        `Cannot apply ${failedCount} of ${entryCount} entries in DELETION_LEDGER_DIR. ` +
          'Fix the errors logged above, then start the server again.',
      );
    }
    if (entryCount < deletionCount) {
      this.logger.error(
        `The deletion ledger has lost entries: found ${entryCount}, expected ${deletionCount}`,
      );
    }
  }

  /** Never fails, since a missing ledger must not stop the purges. */
  async replayIfDue(): Promise<void> {
    if (this.clock.now().getTime() >= this.nextReplayAt) {
      await this.replayLedger().catch((error: unknown) =>
        this.retrySoon('The ledger’s replay', error),
      );
    }
  }

  /** Resolves to whether it worked. */
  async tryErase(entry: LedgerEntry): Promise<boolean> {
    try {
      await this.database.transaction(tx => eraseAccount(tx, entry));
      return true;
    } catch (error) {
      this.retrySoon(`The erasure of ${entry.receiptHash}`, error);
      return false;
    }
  }

  private retrySoon(what: string, error: unknown): void {
    this.logger.error(`${what} failed and will be retried`, error);
    this.nextReplayAt = 0;
  }

  private async replayLedger(): Promise<ReplayResult> {
    this.nextReplayAt = this.clock.now().getTime() + REPLAY_EVERY;
    const result = { entryCount: 0, failedCount: 0 };
    for await (const hashes of this.ledger.receiptHashes()) {
      result.entryCount += hashes.length;
      const pendingHashes = await this.findPendingHashes(hashes);
      if (pendingHashes.length > 0) {
        await this.applyEntries(await this.readEntries(pendingHashes));
        result.failedCount += (await this.findPendingHashes(pendingHashes)).length;
      }
    }
    return result;
  }

  /** Returns the `hashes` that have no row in `deletions`. */
  private async findPendingHashes(hashes: string[]): Promise<string[]> {
    // With NOT EXISTS, PostgreSQL may scan the whole table for every batch.
    const rows = await this.database.rows<{ hash: string }>(
      `SELECT hash FROM unnest($1::text[]) hash
       WHERE (SELECT true FROM deletions WHERE receipt_hash = hash) IS NULL`,
      [hashes],
    );
    return rows.map(row => row.hash);
  }

  /** Skips unreadable entries, which `Ledger.find` logs, so that the others are still applied. */
  private async readEntries(hashes: string[]): Promise<LedgerEntry[]> {
    const entries = await Promise.all(
      hashes.map(hash => this.ledger.find(hash).catch(() => undefined)),
    );
    return entries.filter(entry => entry !== undefined);
  }

  private async applyEntries(entries: LedgerEntry[]): Promise<void> {
    const users = await this.database.rows<{ id: string }>(
      'SELECT id FROM users WHERE id = ANY($1)',
      [entries.map(entry => entry.userId)],
    );
    const existingUserIds = new Set(users.map(user => user.id));
    for (const entry of entries.filter(({ userId }) => existingUserIds.has(userId))) {
      await this.tryErase(entry);
    }
    await recordAbsent(
      this.database,
      entries.filter(({ userId }) => !existingUserIds.has(userId)),
    );
  }
}
