import type { Change } from '@/lib/records/changeSet';
import { groupBy } from '@/lib/records/groupBy';
import type { Derivation, Records } from '@/lib/records/records';
import { PARENT_COLLECTION, parentIdOf, perCollection } from '@/lib/records/tree';
import type { AnyRecord, Collection, RecordOf, Territory } from '@/lib/records/types';

interface Table {
  byId: Map<string, AnyRecord>;
  byParent: Map<string, readonly AnyRecord[]>;
  /** Made on demand, since copying every visit on each save would cost more than the save. */
  all?: readonly AnyRecord[];
}

const NONE: readonly never[] = [];

/** Deleted ids only grow, and nothing asks for them by parent. */
function hasParentIndex(collection: Collection): boolean {
  return collection !== 'deleted';
}

function tableOf(collection: Collection, records: readonly AnyRecord[] = NONE): Table {
  const byId = new Map<string, AnyRecord>();
  records.forEach((record) => byId.set(record.id, record));
  const indexed = hasParentIndex(collection) ? records : NONE;
  return { byId, byParent: groupBy(indexed, (record) => parentIdOf(collection, record)) };
}

/** The records in memory. Applying a change costs as much as its parent's children, however many records there are. */
export class RecordIndex implements Records {
  private readonly tables: Record<Collection, Table>;
  private readonly derived = new Map<Derivation<unknown>, Map<string, unknown>>();

  constructor(lists: Partial<Record<Collection, readonly AnyRecord[]>> = {}) {
    this.tables = perCollection((collection) => tableOf(collection, lists[collection]));
  }

  static copyOf(records: Records): RecordIndex {
    return new RecordIndex(perCollection((collection) => records.list(collection)));
  }

  get<C extends Collection>(collection: C, id: string): RecordOf[C] | undefined {
    return this.tables[collection].byId.get(id) as RecordOf[C] | undefined;
  }

  list<C extends Collection>(collection: C): readonly RecordOf[C][] {
    const table = this.tables[collection];
    table.all ??= [...table.byId.values()];
    return table.all as readonly RecordOf[C][];
  }

  childrenOf<C extends Collection>(collection: C, parentId: string): readonly RecordOf[C][] {
    return (this.tables[collection].byParent.get(parentId) ?? NONE) as readonly RecordOf[C][];
  }

  derive<T>(derivation: Derivation<T>, id: string): T {
    let results = this.derived.get(derivation);
    if (!results) this.derived.set(derivation, (results = new Map()));
    let result = results.get(id) as T | undefined;
    if (result === undefined) results.set(id, (result = derivation(this, id)));
    return result;
  }

  apply(changes: readonly Change[]): void {
    for (const [collection, own] of groupBy(changes, (change) => change.collection)) {
      const table = this.tables[collection];
      table.all = undefined;
      for (const { id, after } of own) {
        if (after) table.byId.set(id, after);
        else table.byId.delete(id);
      }
      if (hasParentIndex(collection)) this.regroup(collection, own);
    }
    const forgotten = new Set<string>();
    for (const { collection, before, after } of changes) {
      if (before) this.forgetUpwards(collection, before, forgotten);
      if (after) this.forgetUpwards(collection, after, forgotten);
      if (before && after && changesCampaign(collection, before, after)) this.forgetDownwards(after.id);
    }
  }

  /** Gives each parent that the changes touch a new list, so screens can tell by identity. */
  private regroup(collection: Collection, changes: readonly Change[]): void {
    const { byId, byParent } = this.tables[collection];
    const lists = new Map<string, AnyRecord[]>();
    const siblingsOf = (record: AnyRecord): AnyRecord[] => {
      const parentId = parentIdOf(collection, record);
      let list = lists.get(parentId);
      if (!list) {
        list = (byParent.get(parentId) ?? NONE).filter((sibling) => byId.get(sibling.id) === sibling);
        lists.set(parentId, list);
      }
      return list;
    };
    for (const { before, after } of changes) {
      if (before) siblingsOf(before);
      if (after) siblingsOf(after).push(after);
    }
    for (const [parentId, list] of lists) {
      if (list.length > 0) byParent.set(parentId, list);
      else byParent.delete(parentId);
    }
  }

  private forget(id: string): void {
    this.derived.forEach((results) => results.delete(id));
  }

  private forgetUpwards(collection: Collection, record: AnyRecord, forgotten: Set<string>): void {
    this.forget(record.id);
    const above = PARENT_COLLECTION[collection];
    const parent = above && this.get(above, parentIdOf(collection, record));
    if (!above || !parent || forgotten.has(parent.id)) return;
    forgotten.add(parent.id);
    this.forgetUpwards(above, parent, forgotten);
  }

  private forgetDownwards(id: string): void {
    this.forget(id);
    for (const street of this.childrenOf('streets', id)) this.forgetDownwards(street.id);
    for (const house of this.childrenOf('houses', id)) this.forget(house.id);
  }
}

/** Whether the houses beneath this record may now count from another campaign date. */
function changesCampaign(collection: Collection, before: AnyRecord, after: AnyRecord): boolean {
  return collection === 'territories'
    ? (before as Territory).campaignStartedAt !== (after as Territory).campaignStartedAt
    : collection === 'streets' && parentIdOf(collection, before) !== parentIdOf(collection, after);
}
