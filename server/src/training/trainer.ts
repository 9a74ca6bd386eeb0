import { Injectable, Logger, type OnApplicationShutdown } from '@nestjs/common';
import { type ChildProcess, execFile } from 'node:child_process';
import { constants, getPriority, setPriority } from 'node:os';
import { promisify } from 'node:util';
import { HOUR, SECOND } from '../../../shared/durations';
import { Clock, shifted } from '../common/clock';
import { preloads } from '../common/preloads';
import { Database } from '../database/database';
import { Settings } from '../settings';
import { dueSources, type ModelSource } from './model-store';

const TIME_LIMIT = 2 * HOUR;
const BACK_OFF = { first: 10 * SECOND, longest: HOUR };

type Priority = 'normal' | 'low';

/** Runs the trainings that are due, one child process at a time. */
@Injectable()
export class Trainer implements OnApplicationShutdown {
  private readonly logger = new Logger(Trainer.name);
  private readonly backOffs = new Map<ModelSource, { wait: number; until: Date }>();
  private attempt?: Promise<boolean>;
  private child?: ChildProcess;
  private isStopped = false;

  constructor(
    private readonly database: Database,
    private readonly settings: Settings,
    private readonly clock: Clock,
  ) {}

  /** Starts the next training, or joins the one under way. Resolves to whether there was any. */
  trainNext(priority: Priority): Promise<boolean> {
    this.attempt ??= this.attemptNext(priority).finally(() => (this.attempt = undefined));
    return this.attempt;
  }

  async onApplicationShutdown(): Promise<void> {
    this.isStopped = true;
    this.child?.kill();
    await Promise.allSettled([this.attempt]);
  }

  private async attemptNext(priority: Priority): Promise<boolean> {
    const now = this.clock.now();
    const due = await dueSources(this.database, now);
    const source = due.find(one => (this.backOffs.get(one)?.until ?? now) <= now);
    if (!source || this.isStopped) {
      return false;
    }
    try {
      await this.runChild(source, now, priority);
      this.backOffs.delete(source);
    } catch (error) {
      if (!this.isStopped) {
        this.logger.error('A training failed', error);
        this.backOff(source);
      }
    }
    return true;
  }

  private async runChild(source: ModelSource, now: Date, priority: Priority): Promise<void> {
    const running = promisify(execFile)(
      process.execPath,
      [...preloads(), require.resolve('./training-process'), source, now.toISOString()],
      { env: { ...process.env, DATABASE_URL: this.settings.databaseUrl }, timeout: TIME_LIMIT },
    );
    this.child = running.child;
    if (priority === 'low' && this.child.pid) {
      setPriority(
        this.child.pid,
        Math.max(getPriority(), constants.priority.PRIORITY_BELOW_NORMAL),
      );
    }
    await running;
  }

  private backOff(source: ModelSource): void {
    const last = this.backOffs.get(source);
    const wait = last ? Math.min(2 * last.wait, BACK_OFF.longest) : BACK_OFF.first;
    this.backOffs.set(source, { wait, until: shifted(this.clock.now(), wait) });
  }
}
