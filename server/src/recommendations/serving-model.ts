import { Injectable, Logger, type OnApplicationShutdown } from '@nestjs/common';
import { Interval } from '@nestjs/schedule';
import { Piscina } from 'piscina';
import { SECOND } from '../../../shared/durations';
import { ApiError } from '../common/api-error';
import { preloads } from '../common/preloads';
import { Database } from '../database/database';
import { isOutage } from '../database/database-errors';
import { Settings } from '../settings';
import { SERVING_MODEL } from '../training/model-store';
import { Trainer } from '../training/trainer';
import type * as thread from './model-thread';

type Questions = typeof thread;

/** The stored model, in a thread of its own, so that loading and ranking hold up no request. */
@Injectable()
export class ServingModel implements OnApplicationShutdown {
  private readonly logger = new Logger(ServingModel.name);
  private loaded?: { id: string; thread: Promise<Piscina> };
  private isStopped = false;

  constructor(
    private readonly database: Database,
    private readonly settings: Settings,
    private readonly trainer: Trainer,
  ) {}

  /** Takes the id that a request has just read, so that it never asks a replaced model. */
  async follow(storedId: string | null): Promise<void> {
    if (storedId !== this.loaded?.id) {
      await this.pickUp();
    }
  }

  async ask<Name extends keyof Questions>(
    name: Name,
    input: Parameters<Questions[Name]>[0],
  ): Promise<Awaited<ReturnType<Questions[Name]>>> {
    let mayTrain = true;
    while (!this.loaded) {
      if (!mayTrain) {
        throw new ApiError('unavailable', 'Recommendations are not ready. Try again shortly.');
      }
      mayTrain = await this.trainer.trainNext('normal');
      await this.pickUp();
    }
    return (await this.loaded.thread).run(input, { name });
  }

  @Interval(SECOND)
  async keepUpToDate(): Promise<void> {
    try {
      const { hasCatalogue } = await this.pickUp();
      if (this.loaded || hasCatalogue) {
        await this.trainer.trainNext(this.loaded ? 'low' : 'normal');
      }
    } catch (error) {
      if (!this.isStopped && !(error instanceof Error && isOutage(error))) {
        throw error;
      }
    }
  }

  async onApplicationShutdown(): Promise<void> {
    this.isStopped = true;
    await this.loaded?.thread.then(last => last.destroy());
  }

  private async pickUp() {
    const [stored] = await this.database.rows<{ id: string | null; hasCatalogue: boolean }>(
      `SELECT (SELECT id FROM ${SERVING_MODEL}), version > 0 AS "hasCatalogue" FROM catalogue_version`,
    );
    if (stored.id !== this.loaded?.id && !this.isStopped) {
      const oldEnded = this.loaded?.thread.then(old => old.close());
      this.loaded = stored.id ? { id: stored.id, thread: this.startThread(oldEnded) } : undefined;
    }
    return stored;
  }

  /** Each model gets a new thread. Started after the old one has ended, it reuses its memory. */
  private async startThread(oldEnded?: Promise<void>): Promise<Piscina> {
    await oldEnded;
    const report = (error: unknown) =>
      this.isStopped || this.logger.error('The model’s thread failed', error);
    const started = new Piscina({
      filename: require.resolve('./model-thread'),
      name: 'warmUp',
      execArgv: preloads(),
      workerData: this.settings.databaseUrl,
      minThreads: 1,
      maxThreads: 1,
      // V8's default would keep 40 MB more for garbage, and rank no faster.
      resourceLimits: { maxYoungGenerationSizeMb: 8 },
    });
    started.on('error', report).run(undefined).catch(report);
    return started;
  }
}
