import { hasWord, indexOfWord, matches, type Query } from './words';

export interface ShelfEntry<T> {
  item: T;
  own: string;
  /** Text that may supply the other words, such as a note's house number. */
  around?: string;
}

/** The texts of one street as a single string, so that ruling them all out is one native scan. */
export class Shelf<T> {
  private readonly items: T[];
  private readonly text: string;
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
    const { text, starts } = this;
    const needed = words.filter((word) => !hasWord(street, word));
    if (needed.some((word) => !text.includes(word))) return;

    // One needed word marks every candidate. With none, any word may.
    const leads = needed.length > 0 ? [needed.reduce((a, b) => (b.length > a.length ? b : a))] : words;
    const nextAt = leads.map(() => -1);
    let entry = 0;
    for (let from = 0; ; from = starts[2 * ++entry] as number) {
      leads.forEach((lead, index) => {
        if ((nextAt[index] as number) >= from) return;
        const found = indexOfWord(text, lead, from);
        nextAt[index] = found < 0 ? Infinity : found;
      });
      const at = Math.min(...nextAt);
      if (at === Infinity) return;
      while ((starts[2 * entry + 2] as number) <= at) entry++;

      const own = text.slice(starts[2 * entry], starts[2 * entry + 1]);
      const around = text.slice(starts[2 * entry + 1], starts[2 * entry + 2]);
      const hasNeeded = needed.every((word) => own.includes(word) || around.includes(word));
      if (hasNeeded && matches(words, own, `${around}\n${street}`) && !take(this.items[entry] as T, own))
        return;
    }
  }
}
