import { type Cursor, Places } from './places';

/** The rest of a longer word is checked on the few items that are left, which saves much memory. */
const INDEXED_LETTERS = 4;

export interface Entry {
  words: string[];
  /** Matched whole, and spelled unlike any word. */
  tags: string[];
}

export interface Criteria {
  /** Each must start one of an item's words. */
  prefixes: string[];
  /** An item needs a tag from each group. */
  tagGroups: string[][];
}

/** An inverted index. It finds items in the order in which they were added. */
export class SearchIndex<Item> {
  private readonly items: Item[] = [];
  private readonly texts: string[] = [];
  private readonly placesByTerm = new Map<string, Places>();

  add(item: Item, { words, tags }: Entry): void {
    const place = this.items.push(item) - 1;
    this.texts.push(['', ...words].join(' '));
    for (const word of words) {
      for (let length = Math.min(word.length, INDEXED_LETTERS); length > 0; length--) {
        this.file(word.slice(0, length), place);
      }
    }
    tags.forEach(tag => this.file(tag, place));
  }

  find({ prefixes, tagGroups }: Criteria, limit: number, offset = 0): Item[] {
    const groups = [
      ...prefixes.map(prefix => [prefix.slice(0, INDEXED_LETTERS)]),
      ...tagGroups,
    ].map(terms => terms.flatMap(term => this.placesByTerm.get(term)?.cursor() ?? []));
    const unchecked = prefixes
      .filter(prefix => prefix.length > INDEXED_LETTERS)
      .map(prefix => ` ${prefix}`);
    const hasWords = (place: number) => unchecked.every(start => this.texts[place].includes(start));

    const found: Item[] = [];
    let matches = 0;
    let place = this.nextInAll(groups, 0);
    while (place < this.items.length && found.length < limit) {
      if (hasWords(place) && matches++ >= offset) {
        found.push(this.items[place]);
      }
      place = this.nextInAll(groups, place + 1);
    }
    return found;
  }

  private file(term: string, place: number): void {
    let places = this.placesByTerm.get(term);
    if (!places) {
      places = new Places();
      this.placesByTerm.set(term, places);
    }
    places.add(place);
  }

  /** The groups push the place on in turn, until all agree on it or it is past the last item. */
  private nextInAll(groups: Cursor[][], from: number): number {
    const end = this.items.length;
    let place = from;
    let proposed;
    do {
      proposed = place;
      for (const group of groups) {
        let nearest = end;
        for (const cursor of group) {
          nearest = Math.min(nearest, cursor.advanceTo(place) ?? end);
        }
        place = nearest;
      }
    } while (place !== proposed);
    return place;
  }
}
