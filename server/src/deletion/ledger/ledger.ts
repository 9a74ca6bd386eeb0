import { Injectable, Logger } from '@nestjs/common';
import { randomUUID } from 'node:crypto';
import { access, mkdir, opendir, readFile, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { ApiError } from '../../common/api-error';
import { codeOf } from '../../common/error-code';
import { SetupError } from '../../common/setup-error';
import { Settings } from '../../settings';
import { type LedgerEntry, parseEntry } from './ledger-entry';
import { writeOnce } from './write-once';

const HASH_IN_FILE_NAME = /^[0-9a-f]{64}(?=\.json$)/;
const ENTRIES_AT_ONCE = 500;

/** Every deletion ever asked for, outside the database: a file each, named by its receipt's hash. */
@Injectable()
export class Ledger {
  private readonly logger = new Logger(Ledger.name);
  private readonly folder: string;

  constructor(settings: Settings) {
    this.folder = settings.deletionLedgerDir;
  }

  /** Proves that an entry could be written. */
  async open({ mayCreate }: { mayCreate: boolean }): Promise<void> {
    const probe = join(this.folder, `.${randomUUID()}.probe`);
    try {
      if (mayCreate) {
        await mkdir(this.folder, { recursive: true });
      }
      await writeOnce(probe, '');
      await rm(probe);
    } catch (error) {
      throw new SetupError(
        `Cannot write to the deletion ledger in ${this.folder} (${codeOf(error)}). ` +
          'Mount or restore that folder, or set DELETION_LEDGER_DIR to where it is.',
      );
    }
  }

  /** Resolves to the entry that the ledger now holds for this receipt, which may be an older one. */
  async record(entry: LedgerEntry): Promise<LedgerEntry> {
    try {
      await writeOnce(this.pathOf(entry.receiptHash), `${JSON.stringify(entry)}\n`);
      return entry;
    } catch (error) {
      if (codeOf(error) !== 'EEXIST') {
        this.logger.error('The deletion ledger could not be written', error);
      }
      // A write that failed at its very end has still happened.
      const held = await this.find(entry.receiptHash);
      if (!held) {
        throw new ApiError('unavailable', 'Nothing was deleted. Try again shortly.');
      }
      return held;
    }
  }

  /** Undefined only where the folder is there and the entry is not. */
  async find(receiptHash: string): Promise<LedgerEntry | undefined> {
    try {
      return parseEntry(await readFile(this.pathOf(receiptHash), 'utf8'), receiptHash);
    } catch (error) {
      if (codeOf(error) === 'ENOENT' && (await this.isMounted())) {
        return undefined;
      }
      this.logger.error(`The ledger entry ${receiptHash}.json could not be read`, error);
      throw new ApiError('unavailable', 'Deletions can’t be reached right now. Try again shortly.');
    }
  }

  /** In batches, so that a long ledger holds up no request. */
  async *receiptHashes(): AsyncGenerator<string[]> {
    const hashes: string[] = [];
    for await (const { name } of await opendir(this.folder, { bufferSize: ENTRIES_AT_ONCE })) {
      hashes.push(...(name.match(HASH_IN_FILE_NAME) ?? []));
      if (hashes.length === ENTRIES_AT_ONCE) {
        yield hashes.splice(0);
      }
    }
    yield hashes;
  }

  private isMounted(): Promise<boolean> {
    return access(this.folder).then(
      () => true,
      () => false,
    );
  }

  private pathOf(receiptHash: string): string {
    return join(this.folder, `${receiptHash}.json`);
  }
}
