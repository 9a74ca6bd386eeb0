/** Runs with the system's clock, and can jump ahead of it. */
export class MovableClock {
  private lead = 0;

  now() {
    return new Date(Date.now() + this.lead);
  }

  advance(milliseconds: number) {
    this.lead += milliseconds;
  }
}
