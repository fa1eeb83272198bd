import type { Instant } from '@/lib/basics/instants';
import type { Records } from '@/lib/records/records';
import {
  fieldsOf,
  PARENT_FIELD,
  TREE_COLLECTIONS,
  type TreeCollection,
  type TreeRecord,
} from '@/lib/records/tree';
import type { Visit } from '@/lib/records/types';

/** `leftOut` was only in the file. `dropped` is an empty stand-in, which goes without being remembered. */
export type Fate = 'stays' | 'leftOut' | 'deleted' | 'forgotten' | 'dropped';

/** Someone else's later edit to one group of fields. */
export interface Offer {
  key: string;
  field: string;
  theirs: TreeRecord;
}

/** All the copies, on the phone and incoming, that turn out to be one record. */
export interface Match<T extends TreeRecord = TreeRecord> {
  collection: TreeCollection;
  local: readonly T[];
  incoming: readonly T[];
  merged: T;
  fate: Fate;
  /** Absent where the merge does not touch the parent. */
  parent?: Match;
  /** The topmost deleted record that this one is, or lies beneath, whatever the user has answered. */
  deletedWith?: Match;
  /** An incoming place has its name, and joins it unless the user says otherwise. */
  hasNamesake?: boolean;
  /** For a house, the latest forgetting that either side knows of, even one that has since deleted it. */
  forgottenAt?: Instant;
  /** For a house, the visits that it takes as they are, without a match of their own. */
  newVisits?: Visit[];
  offers?: Offer[];
}

const NONE: readonly never[] = [];

/** The matches of one collection. It holds only the records that the merge can reach. */
export class Level {
  readonly parentField: string | undefined;
  private all: Match[] = [];
  private hasJoined = false;
  private readonly byId = new Map<string, Match>();

  constructor(
    private readonly records: Records,
    readonly collection: TreeCollection,
    readonly above: Level | undefined,
  ) {
    this.parentField = PARENT_FIELD[collection];
  }

  /** By the id of any of its copies. */
  find(id: string): Match | undefined {
    return this.byId.get(id);
  }

  parentOf(record: TreeRecord): Match | undefined {
    return this.above?.find(fieldsOf(record)[this.parentField as string] as string);
  }

  matches(): readonly Match[] {
    if (this.hasJoined) this.all = this.all.filter((match) => this.byId.get(match.merged.id) === match);
    this.hasJoined = false;
    return this.all;
  }

  includeLocal(record: TreeRecord): Match {
    return this.byId.get(record.id) ?? this.start(record, [record], NONE);
  }

  includeChildrenOf(parent: Match, isWanted: (child: TreeRecord) => boolean = () => true): void {
    for (const { id } of parent.local) {
      this.records.childrenOf(this.collection, id).forEach((child) => {
        if (isWanted(child)) this.includeLocal(child).parent ??= parent;
      });
    }
  }

  addIncoming(record: TreeRecord, match: Match | undefined): Match {
    if (!match) return this.start(record, NONE, [record]);
    match.incoming = match.incoming.concat(record);
    if (record.id !== match.merged.id) this.byId.set(record.id, match);
    return match;
  }

  join(kept: Match, other: Match): void {
    if (kept === other) return;
    kept.local = kept.local.concat(other.local);
    kept.incoming = kept.incoming.concat(other.incoming);
    for (const { id } of copiesOf(other)) this.byId.set(id, kept);
    this.hasJoined = true;
  }

  private start(merged: TreeRecord, local: Match['local'], incoming: Match['incoming']): Match {
    const match: Match = {
      collection: this.collection,
      local,
      incoming,
      merged,
      fate: 'stays',
      parent: undefined,
    };
    this.all.push(match);
    this.byId.set(merged.id, match);
    return match;
  }
}

export type Levels = Record<TreeCollection, Level>;

/** Parents first. */
export function matchesWhere(levels: Levels, isWanted: (match: Match) => unknown): Match[] {
  const wanted: Match[] = [];
  for (const collection of TREE_COLLECTIONS)
    for (const match of levels[collection].matches()) if (isWanted(match)) wanted.push(match);
  return wanted;
}

export function copiesOf<T extends TreeRecord>({ local, incoming }: Match<T>): readonly T[] {
  return local.length === 0 ? incoming : local.concat(incoming);
}

export function isOnBothSides({ local, incoming }: Match): boolean {
  return local.length > 0 && incoming.length > 0;
}
