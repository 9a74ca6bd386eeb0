import { Injectable, Logger } from '@nestjs/common';
import { MINUTE } from '../../../shared/durations';
import { Clock } from '../common/clock';
import { Database } from '../database/database';
import { erase, recordAbsent } from './erasure';
import { Ledger } from './ledger/ledger';
import type { LedgerEntry } from './ledger/ledger-entry';

/** How long an entry can go unnoticed when the process that wrote it died. */
const REPLAY_EVERY = MINUTE;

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

  async replayAtStart(): Promise<void> {
    const [{ known }] = await this.database.rows<{ known: number }>(
      'SELECT count(*)::int AS known FROM deletions',
    );
    // A database that knows of deletions had a ledger, and a new, empty one would hide its loss.
    await this.ledger.open({ mayCreate: known === 0 });
    if ((await this.replayAll()) < known) {
      this.logger.error('The deletion ledger has lost entries: a restore would bring members back');
    }
  }

  /** Never fails, since a missing ledger must not stop the purges. */
  async replayIfDue(): Promise<void> {
    if (this.clock.now().getTime() >= this.nextReplayAt) {
      await this.replayAll().catch((error: unknown) =>
        this.retrySoon('The ledger’s replay', error),
      );
    }
  }

  /** Resolves to whether it worked. */
  async tryErase(entry: LedgerEntry): Promise<boolean> {
    try {
      await this.database.transaction(tx => erase(tx, entry));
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

  /** Resolves to the number of entries in the ledger. */
  private async replayAll(): Promise<number> {
    this.nextReplayAt = this.clock.now().getTime() + REPLAY_EVERY;
    let count = 0;
    for await (const hashes of this.ledger.receiptHashes()) {
      await this.replay(hashes);
      count += hashes.length;
    }
    return count;
  }

  private async replay(hashes: string[]): Promise<void> {
    const entries = await this.readUnknown(hashes);
    if (entries.length === 0) {
      return;
    }
    const users = await this.database.rows<{ id: string }>(
      'SELECT id FROM users WHERE id = ANY($1)',
      [entries.map(entry => entry.userId)],
    );
    const present = new Set(users.map(user => user.id));
    for (const entry of entries.filter(({ userId }) => present.has(userId))) {
      await this.tryErase(entry);
    }
    await recordAbsent(
      this.database,
      entries.filter(({ userId }) => !present.has(userId)),
    );
  }

  /** The ledger logs a damaged entry, which must not hold up the others. */
  private async readUnknown(hashes: string[]): Promise<LedgerEntry[]> {
    // Not NOT EXISTS, which PostgreSQL may answer by reading the whole table for every batch.
    const unknown = await this.database.rows<{ hash: string }>(
      `SELECT hash FROM unnest($1::text[]) hash
       WHERE (SELECT true FROM deletions WHERE receipt_hash = hash) IS NULL`,
      [hashes],
    );
    const entries = await Promise.all(
      unknown.map(({ hash }) => this.ledger.find(hash).catch(() => undefined)),
    );
    return entries.filter(entry => entry !== undefined);
  }
}
