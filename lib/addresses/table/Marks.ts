import { counted } from '@/lib/format/words';

import { answerTo, type Asker, type Question } from '../questions';
import { MEANING_LABELS, type Meaning } from './meanings';

export interface MarkSource extends Pick<Question<Meaning>, 'id' | 'topic' | 'title' | 'suggested'> {
  /** Where it was found, such as its column. */
  where: string;
}

/** Something that gives rows a meaning: a status, a mention of a do-not-call, a heading above them. */
export interface Mark extends MarkSource {
  meaning: Meaning | undefined;
  rows: number;
  territories: Set<string>;
}

/** Every different mark in a list. Each is put to the user, with how many rows have it. */
export class Marks {
  private readonly marks = new Map<string, Mark>();

  constructor(private readonly asker: Asker) {}

  get(source: MarkSource): Mark {
    let mark = this.marks.get(source.id);
    if (!mark) {
      const meaning = answerTo({ ...source, options: MEANING_LABELS }, this.asker.answers);
      this.marks.set(source.id, (mark = { ...source, meaning, rows: 0, territories: new Set() }));
    }
    return mark;
  }

  askAll(): void {
    for (const { id, topic, title, suggested, where, rows, territories } of this.marks.values()) {
      if (rows === 0) continue;
      const detail = `${where} · ${counted(rows, 'row')}`;
      // Rows that name no territory may end up in any.
      const bearsOn = territories.has('') ? undefined : territories;
      this.asker.ask({ id, topic, title, detail, suggested, territories: bearsOn, options: MEANING_LABELS });
    }
  }
}
