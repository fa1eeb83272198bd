import { isRecoveredName } from '@/lib/records/blanks';
import { houseKey, streetKey, territoryKey } from '@/lib/records/identity';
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
import { NO_PARENT, type House, type Street, type Territory } from '@/lib/records/types';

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

  constructor(
    private readonly records: Records,
    private readonly collection: TreeCollection,
    private readonly above: LevelMerge | undefined,
    private readonly restoreDeleted: boolean,
  ) {
    // Only what lies beneath the file's own places can change, so a small file is quick on a large phone.
    const parentIds = above ? above.touched().flatMap(({ local }) => local.map(({ id }) => id)) : [NO_PARENT];
    for (const parentId of parentIds)
      records.childrenOf(collection, parentId).forEach((own) => this.add(own, false));
  }

  find(id: string): Match | undefined {
    let match = this.byId.get(id);
    while (match?.joinedTo) match = match.joinedTo;
    return match;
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
    const isOnPhone = ids.filter((id) => this.byId.has(id) || this.addFromElsewhere(id)).length > 0;
    if (!isOnPhone) {
      const parentIsOut = this.above && !this.above.find(parentIdOf(this.collection, record));
      if (parentIsOut || (!this.restoreDeleted && ids.some((id) => this.records.get('deleted', id)))) {
        this.keptOut += 1;
        return;
      }
      if (TREE_COLLECTIONS.some((other) => other !== this.collection && this.records.get(other, record.id))) {
        refuse(
          'The file',
          `repeated id '${excerpt(record.id)}': another kind of record on this phone has it`,
        );
      }
    }
    this.add(record, true);
  }

  /** Siblings with the same name become one. */
  joinNamesakes(): void {
    const nameKey = NAME_KEYS[this.collection];
    if (!nameKey) return;
    const byName = new Map<string, Match>();
    for (const match of this.all) {
      if (match.joinedTo) continue;
      const key = `${parentIdOf(this.collection, match.merged)}\u0000${nameKey(match.merged)}`;
      const namesake = byName.get(key);
      if (namesake) this.join(namesake, match);
      else byName.set(key, match);
    }
  }

  /** After a recovery, the phone may hold a record under another parent than the file does. */
  private addFromElsewhere(id: string): boolean {
    const own = this.records.get(this.collection, id);
    if (own) this.add(own, false);
    return own !== undefined;
  }

  private add(record: TreeRecord, inFile: boolean): void {
    const parent = this.above?.find(parentIdOf(this.collection, record))?.merged;
    let match: Match = { merged: this.placedUnder(parent, record), local: inFile ? [] : [record], inFile };
    const added = match;
    idsOf(record).forEach((id) => {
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

function isMadeUp(parent: TreeRecord): boolean {
  return isRecoveredName(fieldsOf(parent).name ?? fieldsOf(parent).number, parent.createdAt);
}
