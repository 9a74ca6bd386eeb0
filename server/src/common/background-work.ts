import type { OnApplicationShutdown } from '@nestjs/common';

/** For a provider whose work a request does not wait for, but a shutdown does. */
export abstract class BackgroundWork implements OnApplicationShutdown {
  private readonly underWay = new Set<Promise<unknown>>();

  async caughtUp(): Promise<void> {
    await Promise.all(this.underWay);
  }

  onApplicationShutdown(): Promise<void> {
    return this.caughtUp();
  }

  /** `work` must handle its own errors. */
  protected track(work: Promise<unknown>): void {
    this.underWay.add(work);
    void work.finally(() => this.underWay.delete(work));
  }
}
