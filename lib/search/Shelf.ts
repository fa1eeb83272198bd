import { hasWord, indexOfWord, type Query } from './words';

export interface ShelfEntry<T> {
  item: T;
  own: string;
  /** Text that may supply the other words, such as a note's house number. */
  around?: string;
}

/** The texts of one street as a single string, so that ruling them all out is one native scan. */
export class Shelf<T> {
  private readonly items: T[];
  readonly text: string;
  /** Where each entry's own text starts and then its surroundings, and lastly the end. */
  private readonly starts = [0];

  constructor(entries: readonly ShelfEntry<T>[]) {
    const parts = entries.flatMap(({ own, around = '' }) => [own, around]);
    let length = 0;
    parts.forEach((part) => this.starts.push((length += part.length + 1)));
    this.items = entries.map(({ item }) => item);
    this.text = parts.join('\n');
  }

  /** Offers each match in the shelf's order, until `take` wants no more. `street` surrounds them all. */
  find(words: Query['words'], street: string, take: (item: T, own: string) => boolean): void {
    const needed = words.filter((word) => !hasWord(street, word));
    if (needed.length === 0 && !words.some((word) => this.text.includes(word))) return;

    for (
      let entry = this.nextWith(needed, 0);
      entry < this.items.length;
      entry = this.nextWith(needed, entry + 1)
    ) {
      const own = this.text.slice(this.starts[2 * entry], this.starts[2 * entry + 1]);
      if (words.some((word) => hasWord(own, word)) && !take(this.items[entry] as T, own)) return;
    }
  }

  /** The first entry from here that has every word. Each word in turn skips those that lack it. */
  private nextWith(words: Query['words'], from: number): number {
    const { text, starts } = this;
    let entry = from;
    for (let turn = 0, agreed = 0; agreed < words.length; turn++, agreed++) {
      const at = indexOfWord(text, words[turn % words.length] as string, starts[2 * entry]);
      if (at < 0) return Infinity;
      for (; (starts[2 * entry + 2] as number) <= at; entry++) agreed = 0;
    }
    return entry;
  }
}
