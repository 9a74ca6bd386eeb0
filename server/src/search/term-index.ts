/** Met by an item that has any of these terms. */
export type Condition = string[];

/** Gives its first place at or after `from`, which must never go back. */
type Cursor = (from: number) => number;

/** An inverted index. It finds items in the order in which they were added. */
export class TermIndex<Item> {
  private readonly items: Item[] = [];
  private readonly placesByTerm = new Map<string, number[]>();

  add(item: Item, terms: string[]): void {
    const place = this.items.push(item) - 1;
    for (const term of terms) {
      const places = this.placesByTerm.get(term);
      if (places) {
        places.push(place);
      } else {
        this.placesByTerm.set(term, [place]);
      }
    }
  }

  /** The items that meet every condition. It stops as soon as it has enough. */
  find(conditions: Condition[], limit: number, offset = 0): Item[] {
    const cursors = conditions.map(terms => terms.map(term => this.cursorOn(term)));
    const end = this.items.length;
    const found: Item[] = [];
    let matches = 0;
    let place = 0;
    while (place < end && found.length < limit) {
      const earliest = cursors.reduce(
        (from, anyOf) => anyOf.reduce((first, cursor) => Math.min(first, cursor(from)), end),
        place,
      );
      if (earliest === place && matches++ >= offset) {
        found.push(this.items[place]);
      }
      place = Math.max(earliest, place + 1);
    }
    return found;
  }

  /** Its strides double, so that a common term keeps up with a rare one in few steps. */
  private cursorOn(term: string): Cursor {
    const places = this.placesByTerm.get(term) ?? [];
    const placeAt = (index: number) => (index < places.length ? places[index] : this.items.length);
    let index = 0;
    return from => {
      while (placeAt(index) < from) {
        let stride = 1;
        while (placeAt(index + 2 * stride) < from) {
          stride *= 2;
        }
        index += stride;
      }
      return placeAt(index);
    };
  }
}
