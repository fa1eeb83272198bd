import { EPOCH, latestOf, strictlyAfter } from '@/lib/basics/instants';
import { everyIdOf, idsOf, TREE_COLLECTIONS, type TreeRecord } from '@/lib/records/tree';
import type { Deletion } from '@/lib/records/types';

import type { Levels, Match } from './matching/Level';
import { choiceKey, type Merging } from './request';

function laterOf(a: Deletion | undefined, b: Deletion | undefined): Deletion | undefined {
  if (!a || !b) return a ?? b;
  if (a.forgotten !== b.forgotten) return a.forgotten ? a : b;
  return (b.at ?? EPOCH) > (a.at ?? EPOCH) ? b : a;
}

/** The deletion that still holds against a record, if any. */
function deletionOf(
  record: TreeRecord,
  find: (id: string) => Deletion | undefined,
  aliases = record.formerIds,
): Deletion | undefined {
  const last = aliases ? aliases.map(find).reduce(laterOf, find(record.id)) : find(record.id);
  return last && (last.forgotten || (last.at ?? EPOCH) >= (record.keptAt ?? EPOCH)) ? last : undefined;
}

/** What each side has deleted, and what that means for a match. */
export class Deletions {
  private readonly incoming: ReadonlyMap<string, Deletion>;

  constructor(
    private readonly merging: Merging,
    incoming: readonly Deletion[],
  ) {
    this.incoming = new Map(incoming.map((deletion) => [deletion.id, deletion]));
  }

  private readonly here = (id: string): Deletion | undefined => this.merging.records.get('deleted', id);
  private readonly there = (id: string): Deletion | undefined => this.incoming.get(id);

  incomingIds(): Iterable<string> {
    return this.incoming.keys();
  }

  /** A side that holds a record has not deleted it, whatever it did to a place since joined to it. */
  against({ local, incoming, merged }: Match): Deletion | undefined {
    const aliases = this.merging.source === 'others' ? merged.othersIds : merged.formerIds;
    if (local.length === 0) return deletionOf(merged, this.here, aliases);
    return incoming.length === 0 ? deletionOf(merged, this.there) : undefined;
  }

  /** Sets the match's fate, once its parent's is known. */
  decide(match: Match): void {
    const { local, incoming, merged, parent } = match;
    const { chosen, deletes, now } = this.merging;
    const deletion = this.against(match);
    const here = deletion ?? deletionOf(merged, this.here);
    const there = deletionOf(merged, this.there);
    if (!here && !there && !parent?.deletedWith) return;

    match.deletedWith = parent?.deletedWith ?? (deletion && match);
    const top = match.deletedWith;
    const goes = local.length > 0 ? deletes : top && !chosen.has(choiceKey('restore', top.merged.id));

    if (deletion?.forgotten) match.fate = 'forgotten';
    else if ((parent && parent.fate !== 'stays') || (deletion && goes))
      match.fate = local.length > 0 ? 'deleted' : 'leftOut';
    else if (here || there)
      match.merged = { ...merged, keptAt: strictlyAfter(latestOf([here?.at, there?.at]), now) };
  }

  /** The entries for the phone's list of deleted ids. Undefined takes an id off it. */
  entriesAfter(levels: Levels): Map<string, Deletion | undefined> {
    const entries = new Map<string, Deletion | undefined>();
    this.incoming.forEach((deletion, id) => entries.set(id, laterOf(this.here(id), deletion)));
    const matches = TREE_COLLECTIONS.flatMap((collection) =>
      levels[collection].matches().filter(({ fate, merged }) => fate !== 'stays' || merged.keptAt),
    );
    for (const { collection, fate, local, merged } of matches) {
      if (local.length === 0 || (fate !== 'deleted' && fate !== 'forgotten')) continue;
      const at = deletionOf(merged, this.there)?.at ?? strictlyAfter(merged.keptAt, this.merging.now);
      // Someone else's id for this place may also be that of another which stays.
      const stays = (id: string): boolean =>
        (levels[collection].find(id)?.fate ?? (this.merging.records.get(collection, id) && 'stays')) ===
        'stays';
      for (const id of everyIdOf(merged).filter((known) => !stays(known)))
        entries.set(
          id,
          laterOf(entries.get(id), fate === 'deleted' ? { id, at } : { id, at, forgotten: true }),
        );
    }
    for (const { fate, merged } of matches)
      if (fate === 'stays') for (const id of idsOf(merged)) entries.set(id, undefined);
    return entries;
  }
}
