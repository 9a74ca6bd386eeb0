interface Recipe<Value> {
  /** Cheap to read, and different whenever the value must be computed again. */
  readStamp: () => Promise<string>;
  compute: () => Promise<Value>;
}

/** A costly value that this process shares between requests. A failure is not kept. */
export class Reusable<Value> {
  private latest?: { stamp: string; value: Promise<Value> };

  constructor(private readonly recipe: Recipe<Value>) {}

  async current(): Promise<Value> {
    const known = this.latest;
    const stamp = await this.recipe.readStamp();
    // A value begun while we read the stamp is newer than our request, whatever its own stamp.
    if (!this.latest || (this.latest === known && known.stamp !== stamp)) {
      const value = this.recipe.compute().catch((error: unknown) => {
        this.latest = undefined;
        throw error;
      });
      this.latest = { stamp, value };
    }
    return this.latest.value;
  }
}
