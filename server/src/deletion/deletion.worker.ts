import {
  type BeforeApplicationShutdown,
  Injectable,
  Logger,
  type OnModuleInit,
} from '@nestjs/common';
import { Interval } from '@nestjs/schedule';
import { setTimeout as rest } from 'node:timers/promises';
import { SECOND } from '../../../shared/durations';
import { PurgeService } from './purge.service';
import { ReplayService } from './replay.service';

/** Leaves the database to the other members for most of the time. */
const REST_BETWEEN_BATCHES = 0.04 * SECOND;

/** Finishes, in every process, whatever deletion is unfinished. */
@Injectable()
export class DeletionWorker implements OnModuleInit, BeforeApplicationShutdown {
  private readonly logger = new Logger(DeletionWorker.name);
  private running?: Promise<void>;
  private stopping = false;

  constructor(
    private readonly replay: ReplayService,
    private readonly purge: PurgeService,
  ) {}

  /** Before the first request, so that a restored backup shows nobody who was deleted since. */
  async onModuleInit(): Promise<void> {
    await this.replay.replayLedgerAtStartup();
    await this.purge.reportOverdue();
    await this.purge.advance();
  }

  @Interval(5 * SECOND)
  catchUp(): Promise<void> {
    this.running ??= this.work()
      .catch((error: unknown) => this.logger.error('Deletions could not be caught up', error))
      .finally(() => (this.running = undefined));
    return this.running;
  }

  async beforeApplicationShutdown(): Promise<void> {
    this.stopping = true;
    await this.running;
  }

  private async work(): Promise<void> {
    await this.purge.reportOverdue();
    while (!this.stopping) {
      await this.replay.replayIfDue();
      if (!(await this.purge.advance())) {
        return;
      }
      await rest(REST_BETWEEN_BATCHES);
    }
  }
}
