import { houseKey, streetKey, territoryKey } from '@/lib/places/identity';
import { isMadeUp } from '@/lib/records/blanks';
import type { Records } from '@/lib/records/records';
import {
  fieldsOf,
  idsOf,
  PARENT_FIELD,
  parentIdOf,
  TREE_COLLECTIONS,
  type TreeCollection,
  type TreeRecord,
} from '@/lib/records/tree';
import type { House, Street, Territory } from '@/lib/records/types';

import { excerpt, refuse } from './checkRecord';
import { mergeCopies } from './mergeCopies';

/** All the copies, on the phone and in the file, that turn out to be one record. */
export interface Match {
  merged: TreeRecord;
  local: readonly TreeRecord[];
  inFile: boolean;
  /** Set when this match was found to be part of another. */
  joinedTo?: Match;
}

const NAME_KEYS: Partial<Record<TreeCollection, (record: TreeRecord) => string>> = {
  territories: (record) => territoryKey(record as Territory),
  streets: (record) => streetKey(record as Street),
  houses: (record) => houseKey(record as House),
};

/** Merges one collection of a file into the phone's, once the level above is done. */
export class LevelMerge {
  keptOut = 0;
  private readonly all: Match[] = [];
  private readonly byId = new Map<string, Match>();
  private readonly otherKinds: TreeCollection[];

  constructor(
    private readonly records: Records,
    private readonly collection: TreeCollection,
    private readonly above: LevelMerge | undefined,
    private readonly restoreDeleted: boolean,
  ) {
    this.otherKinds = TREE_COLLECTIONS.filter((kind) => kind !== collection && records.list(kind).length > 0);
    // Only what lies beneath the file's own places can change, so a small file is quick on a large phone.
    const parents = above?.touched().flatMap(({ local }) => local);
    const families = parents?.map(({ id }) => records.childrenOf(collection, id)) ?? [
      records.list(collection),
    ];
    for (const siblings of families) siblings.forEach((own) => this.add(own, false));
  }

  find(id: string): Match | undefined {
    let match = this.byId.get(id);
    while (match?.joinedTo) match = match.joinedTo;
    return match;
  }

  matches(): Match[] {
    return this.all.filter(({ joinedTo }) => !joinedTo);
  }

  /** The matches that the file had a part in. */
  touched(): Match[] {
    return this.all.filter(
      ({ joinedTo, inFile, local, merged }) =>
        !joinedTo && (inFile || local.length > 1 || merged !== local[0]),
    );
  }

  takeFromFile(record: TreeRecord): void {
    const ids = idsOf(record);
    const parent = this.parentOf(record);
    if (ids.filter(this.isKnown).length === 0) {
      if ((this.above && !parent) || (!this.restoreDeleted && ids.some(this.wasDeleted))) {
        this.keptOut += 1;
        return;
      }
      if (this.otherKinds.some((kind) => this.records.get(kind, record.id))) {
        refuse(
          'The file',
          `repeated id '${excerpt(record.id)}': another kind of record on this phone has it`,
        );
      }
    }
    this.add(record, true, ids, parent);
  }

  /** Siblings with the same name become one. */
  joinNamesakes(): void {
    const nameKey = NAME_KEYS[this.collection];
    if (!nameKey) return;
    const byName = new Map<string, Match>();
    for (const match of this.all) {
      // Two parents named "Recovered" need not be the same place.
      if (match.joinedTo || isMadeUp(match.merged)) continue;
      const key = `${parentIdOf(this.collection, match.merged)}\u0000${nameKey(match.merged)}`;
      const namesake = byName.get(key);
      if (namesake) this.join(namesake, match);
      else byName.set(key, match);
    }
  }

  private readonly wasDeleted = (id: string): boolean => this.records.get('deleted', id) !== undefined;

  private readonly isKnown = (id: string): boolean => {
    if (this.byId.has(id)) return true;
    // After a recovery, the phone may hold a record under another parent than the file does.
    const own = this.records.get(this.collection, id);
    if (own) this.add(own, false);
    return own !== undefined;
  };

  private parentOf(record: TreeRecord): TreeRecord | undefined {
    return this.above?.find(parentIdOf(this.collection, record))?.merged;
  }

  private add(
    record: TreeRecord,
    inFile: boolean,
    ids = idsOf(record),
    parent = this.parentOf(record),
  ): void {
    let match: Match = { merged: this.placedUnder(parent, record), local: inFile ? [] : [record], inFile };
    const added = match;
    ids.forEach((id) => {
      const known = this.find(id);
      if (!known) this.byId.set(id, match);
      else if (known !== match) match = this.join(known, match);
    });
    if (match === added) this.all.push(match);
    else if (inFile && parent && !isMadeUp(parent)) match.merged = this.placedUnder(parent, match.merged);
  }

  private join(kept: Match, other: Match): Match {
    kept.merged = mergeCopies(this.collection, kept.merged, other.merged);
    if (other.local.length > 0) kept.local = [...kept.local, ...other.local];
    kept.inFile ||= other.inFile;
    other.joinedTo = kept;
    return kept;
  }

  private placedUnder(parent: TreeRecord | undefined, record: TreeRecord): TreeRecord {
    const field = PARENT_FIELD[this.collection];
    return field && parent && fieldsOf(record)[field] !== parent.id
      ? { ...record, [field]: parent.id }
      : record;
  }
}
