import { cachedByIdentity } from '@/lib/basics/cachedByIdentity';
import { EPOCH, latestOf, strictlyAfter, type Instant } from '@/lib/basics/instants';
import { everyIdOf, idsOf, type TreeRecord } from '@/lib/records/tree';
import type { Deletion, House, Visit } from '@/lib/records/types';

import { findLocal } from './matching/byId';
import { copiesOf, matchesWhere, type Level, type Levels, type Match } from './matching/Level';
import { choiceKey, type Merging } from './request';

function laterOf(a: Deletion | undefined, b: Deletion | undefined): Deletion | undefined {
  if (!a || !b) return a ?? b;
  if (a.forgotten !== b.forgotten) return a.forgotten ? a : b;
  const later = (b.at ?? EPOCH) > (a.at ?? EPOCH) ? b : a;
  return a.forgottenAt === b.forgottenAt
    ? later
    : { ...later, forgottenAt: latestOf([a.forgottenAt, b.forgottenAt]) };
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

const stayingIds = cachedByIdentity(
  (level: Level) =>
    new Set(level.matches().flatMap(({ fate, merged }) => (fate === 'stays' ? idsOf(merged) : []))),
);

/** What each side has deleted, and what that means for a match. */
export class Deletions {
  private readonly incoming: ReadonlyMap<string, Deletion>;
  private readonly hasNone: boolean;

  constructor(
    private readonly merging: Merging,
    incoming: readonly Deletion[],
  ) {
    this.incoming = new Map(incoming.map((deletion) => [deletion.id, deletion]));
    this.hasNone = incoming.length + merging.records.list('deleted').length === 0;
  }

  private readonly here = (id: string): Deletion | undefined => this.merging.records.get('deleted', id);
  private readonly there = (id: string): Deletion | undefined => this.incoming.get(id);

  incomingIds(): Iterable<string> {
    return this.incoming.keys();
  }

  names(id: string): boolean {
    return !this.hasNone && (this.incoming.has(id) || this.here(id) !== undefined);
  }

  /** A side that holds a record has not deleted it, whatever it did to a place since joined to it. */
  against({ local, incoming, merged }: Match, level: Level): Deletion | undefined {
    // An id that the file also holds as a place of its own speaks only for that place.
    const aliases =
      this.merging.source === 'others' ? merged.othersIds?.filter((id) => !level.find(id)) : merged.formerIds;
    if (local.length === 0) return deletionOf(merged, this.here, aliases);
    return incoming.length === 0 ? deletionOf(merged, this.there) : undefined;
  }

  forgottenAt(house: Match<House>): Instant | undefined {
    const times: (Instant | undefined)[] = [];
    for (const copy of copiesOf(house)) {
      times.push(copy.forgottenAt);
      if (this.hasNone) continue;
      for (const id of everyIdOf(copy)) times.push(this.here(id)?.forgottenAt, this.there(id)?.forgottenAt);
    }
    return latestOf(times);
  }

  /** Whether it is a call made before its person was forgotten. They may have moved house in between. */
  forgetsCall({ returnVisitId, createdAt }: Visit): boolean {
    if (returnVisitId === undefined) return false;
    const person = laterOf(this.here(returnVisitId), this.there(returnVisitId));
    return person?.forgotten === true && createdAt <= (person.at ?? EPOCH);
  }

  /** Sets the match's fate, once its parent's is known. */
  decide(match: Match, level: Level): void {
    if (this.hasNone) return;
    const { local, merged, parent } = match;
    const { chosen, deletes, now } = this.merging;
    const deletion = this.against(match, level);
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
    const matches = matchesWhere(levels, ({ fate, merged }) => fate !== 'stays' || merged.keptAt);
    for (const match of matches) {
      for (const entry of this.entriesFor(match, levels[match.collection]))
        entries.set(entry.id, laterOf(entries.get(entry.id), entry));
    }
    for (const { fate, merged } of matches)
      if (fate === 'stays') for (const id of idsOf(merged)) entries.set(id, undefined);
    return entries;
  }

  private entriesFor({ collection, fate, local, merged }: Match, level: Level): Deletion[] {
    if (local.length === 0 || (fate !== 'deleted' && fate !== 'forgotten')) return [];
    const { records, now } = this.merging;
    const at = deletionOf(merged, this.there)?.at ?? strictlyAfter(merged.keptAt, now);
    const { forgottenAt } = merged as Partial<House>;
    // Someone else's id for this place may also be that of another, which stays.
    const stays = (id: string): boolean => {
      const own = findLocal(records, collection, id);
      if (own && !level.find(own.id)) return true;
      return stayingIds(level).has(id);
    };
    return idsOf(merged)
      .concat(merged.othersIds?.filter((id) => !stays(id)) ?? [])
      .map((id) => (fate === 'deleted' ? { id, at, forgottenAt } : { id, at, forgotten: true }));
  }
}
