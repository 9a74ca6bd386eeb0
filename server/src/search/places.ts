/** Rising places in a list of items. A typed array keeps them off the garbage-collected heap. */
export class Places {
  private values = new Int32Array(4);
  private count = 0;

  add(place: number): void {
    if (this.count === this.values.length) {
      const larger = new Int32Array(2 * this.count);
      larger.set(this.values);
      this.values = larger;
    }
    this.values[this.count++] = place;
  }

  cursor(): Cursor {
    return new Cursor(this.values, this.count);
  }
}

export class Cursor {
  private index = 0;

  constructor(
    private readonly places: Int32Array,
    private readonly count: number,
  ) {}

  /**
   * Moves on to the first place at or after `from`, if there is one. Its strides double, so that a
   * common term keeps up with a rare one in few steps.
   */
  advanceTo(from: number): number | undefined {
    const { places, count } = this;
    while (this.index < count && places[this.index] < from) {
      let stride = 1;
      while (this.index + 2 * stride < count && places[this.index + 2 * stride] < from) {
        stride *= 2;
      }
      this.index += stride;
    }
    return this.index < count ? places[this.index] : undefined;
  }
}
