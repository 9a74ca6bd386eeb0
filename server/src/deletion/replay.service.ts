import { Injectable, Logger } from '@nestjs/common';
import { MINUTE } from '../../../shared/durations';
import { Clock } from '../common/clock';
import { Database } from '../database/database';
import { erase, recordAbsent } from './erasure';
import { Ledger } from './ledger/ledger';
import type { LedgerEntry } from './ledger/ledger-entry';

/** How long an entry can go unnoticed when the process that wrote it died. */
const REPLAY_EVERY = MINUTE;
const ENTRIES_AT_ONCE = 500;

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

  /** A database that knows of deletions had a ledger, so a new, empty one would hide its loss. */
  async openLedger(): Promise<void> {
    const [{ known }] = await this.database.rows<{ known: number }>(
      'SELECT count(*)::int AS known FROM deletions',
    );
    await this.ledger.open({ mayCreate: known === 0 });
    if ((await this.ledger.receiptHashes()).length < known) {
      this.logger.error('The deletion ledger has lost entries: a restore would bring members back');
    }
  }

  /** Resolves to whether it worked. If not, the next replay is due at once. */
  async tryErase(entry: LedgerEntry): Promise<boolean> {
    try {
      await this.database.transaction(tx => erase(tx, entry));
      return true;
    } catch (error) {
      this.logger.error(`The erasure of ${entry.receiptHash} failed and will be retried`, error);
      this.nextReplayAt = 0;
      return false;
    }
  }

  async replayIfDue(): Promise<void> {
    const now = this.clock.now().getTime();
    if (now < this.nextReplayAt) {
      return;
    }
    this.nextReplayAt = now + REPLAY_EVERY;
    try {
      const hashes = await this.ledger.receiptHashes();
      while (hashes.length > 0) {
        await this.replay(hashes.splice(-ENTRIES_AT_ONCE));
      }
    } catch (error) {
      this.nextReplayAt = 0;
      throw error;
    }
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
