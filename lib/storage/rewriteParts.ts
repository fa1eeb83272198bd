import type { Steps } from '@/lib/basics/steps';
import type { Change } from '@/lib/changes/changeSet';
import type { AnyRecord, Collection } from '@/lib/records/types';

import { packIntoParts, partKey, type Part } from './layout';

/** Up to this many edited records are found by comparing references, which is far quicker than reading ids. */
const FEW_EDITS = 32;

/** How one collection lies in the store. Only its last part has room to spare. */
export interface CollectionParts {
  parts: readonly Part[];
  /** The same parts, as the root lists them. */
  serials: readonly number[];
  /** The last part's text, once known, so that appending to it encodes nothing again. */
  lastText?: string;
}

export interface Rewrite {
  after: CollectionParts;
  entries: [key: string, text: string][];
  replacedKeys: string[];
}

/** Searching spares every launch the time and memory of an index from ids to parts. */
function partsHolding(parts: readonly Part[], edits: ReadonlyMap<AnyRecord, unknown>): Part[] {
  if (edits.size > FEW_EDITS)
    return parts.filter(({ records }) => records.some((record) => edits.has(record)));
  return [...edits.keys()].flatMap((edited) => parts.find(({ records }) => records.includes(edited)) ?? []);
}

/** Works out which parts a save replaces, and with what. Each change's `before` must be the stored record. */
export function* rewriteParts(
  collection: Collection,
  { parts, serials, lastText }: CollectionParts,
  changes: readonly Change[],
  nextSerial: () => number,
): Steps<Rewrite> {
  const added: AnyRecord[] = [];
  const edits = new Map<AnyRecord, AnyRecord[]>();
  changes.forEach(({ before, after }) => {
    if (before) edits.set(before, after ? [after] : []);
    else if (after) added.push(after);
  });

  // Repacking the last part with the edited ones keeps every other part full.
  const replaced = new Set([...parts.slice(-1), ...partsHolding(parts, edits)]);
  const held = ([] as AnyRecord[]).concat(...[...replaced].map(({ records }) => records));
  const packed =
    edits.size === 0 && lastText !== undefined
      ? yield* packIntoParts(collection, added, { records: held, text: lastText })
      : yield* packIntoParts(collection, held.flatMap((record) => edits.get(record) ?? record).concat(added));

  const entries: Rewrite['entries'] = [];
  const kept = edits.size === 0 ? parts.slice(0, -1) : parts.filter((part) => !replaced.has(part));
  const keptSerials = edits.size === 0 ? serials.slice(0, -1) : kept.map(({ serial }) => serial);
  for (const { records, text } of packed) {
    const part = { collection, serial: nextSerial(), records };
    kept.push(part);
    keptSerials.push(part.serial);
    entries.push([partKey(part), text]);
  }
  const after = { parts: kept, serials: keptSerials, lastText: packed.at(-1)?.text };
  return { after, entries, replacedKeys: [...replaced].map(partKey) };
}
