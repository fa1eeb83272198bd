import type { Change } from '@/lib/records/changeSet';
import type { AnyRecord, Collection } from '@/lib/records/types';

import { packIntoParts, type PackedPart, type Part } from './layout';

/** The parts that a save swaps in one collection, and the serial numbers that its root will list. */
export interface Rewrite {
  collection: Collection;
  replaced: readonly Part[];
  written: readonly (Part & PackedPart)[];
  serials: readonly number[];
}

/** Knows which stored part holds each record of one collection. */
export class CollectionParts {
  serials: readonly number[];
  private readonly partOf = new Map<string, Part>();
  /** The one part with room to spare. Its text is kept once written, so appending re-encodes nothing. */
  private last: Part | (Part & PackedPart) | undefined;

  constructor(
    private readonly collection: Collection,
    parts: readonly Part[],
  ) {
    this.serials = parts.map(({ serial }) => serial);
    this.adopt(parts);
  }

  /** Changes nothing, since the write may yet fail. */
  plan(changes: readonly Change[], nextSerial: () => number): Rewrite {
    const added: AnyRecord[] = [];
    const edits = new Map<string, AnyRecord | undefined>();
    // Repacking the last part with the edited ones keeps every other part full.
    const replaced = new Map<number, Part>(this.last && [[this.last.serial, this.last]]);
    for (const { id, after } of changes) {
      const part = this.partOf.get(id);
      if (part) {
        replaced.set(part.serial, part);
        edits.set(id, after);
      } else if (after) {
        added.push(after);
      }
    }

    const start = edits.size === 0 && this.last && 'text' in this.last ? this.last : undefined;
    const kept = (start ? [] : [...replaced.values()])
      .flatMap(({ records }) => records)
      .flatMap((record) => (edits.has(record.id) ? (edits.get(record.id) ?? []) : record));
    const written = packIntoParts(kept.concat(added), start).map(({ records, text }) => ({
      collection: this.collection,
      serial: nextSerial(),
      records,
      text,
    }));

    const untouched = start
      ? this.serials.slice(0, -1)
      : this.serials.filter((serial) => !replaced.has(serial));
    const serials = untouched.concat(written.map(({ serial }) => serial));
    return { collection: this.collection, replaced: [...replaced.values()], written, serials };
  }

  commit({ written, serials }: Rewrite, changes: readonly Change[]): void {
    for (const { id, after } of changes) if (!after) this.partOf.delete(id);
    this.serials = serials;
    this.adopt(written);
  }

  private adopt(parts: readonly Part[]): void {
    for (const { collection, serial, records } of parts) {
      // Without its text, which would double the memory held.
      const part = { collection, serial, records };
      records.forEach(({ id }) => this.partOf.set(id, part));
    }
    this.last = parts.at(-1);
  }
}
