import { groupBy } from '@/lib/basics/groupBy';
import type { Steps } from '@/lib/basics/steps';
import { momentOf } from '@/lib/records/futureDates';
import type { Derivation, Records } from '@/lib/records/records';
import { COLLECTIONS, PARENT_COLLECTION, PARENT_FIELD, parentIdOf, perCollection } from '@/lib/records/tree';
import type { AnyRecord, Collection, RecordOf, Territory } from '@/lib/records/types';

import type { Change } from './changeSet';

interface Table {
  byId: Map<string, AnyRecord>;
  /** Loaded, and not yet in `byId`. A launch reaches visits only through their houses, and need not wait for that. */
  unindexed: (readonly AnyRecord[])[];
  byParent: Map<string, AnyRecord[]>;
  /** Made on demand, since copying every visit on each save would cost more than the save. */
  all?: readonly AnyRecord[];
}

/** Past this, dropping everything derived is quicker than finding what the changes touch. */
const MANY_CHANGES = 10_000;
const NONE: readonly never[] = [];

/** The records in memory. Applying a change costs as much as its parent's children, however many records there are. */
export class RecordIndex implements Records {
  private readonly tables = perCollection((): Table => ({
    byId: new Map(),
    unindexed: [],
    byParent: new Map(),
  }));
  private readonly derived = new Map<Derivation<unknown>, Map<string, unknown>>();

  constructor(lists: Partial<Record<Collection, readonly AnyRecord[]>> = {}) {
    for (const collection of COLLECTIONS) this.load(collection, lists[collection] ?? NONE);
  }

  static copyOf(records: Records): RecordIndex {
    return new RecordIndex(perCollection((collection) => records.list(collection)));
  }

  /** Only for filling a new index. Gives how often, past its first record, the list returns to an earlier parent. */
  load(collection: Collection, records: readonly AnyRecord[]): number {
    this.tables[collection].unindexed.push(records);
    return this.putUnderParents(collection, records);
  }

  /** Does in pauses what the first lookup by id would otherwise do at once. */
  *indexIds(): Steps<void> {
    for (const collection of COLLECTIONS) while (this.indexNext(collection)) yield 0;
  }

  get<C extends Collection>(collection: C, id: string): RecordOf[C] | undefined {
    return this.indexed(collection).byId.get(id) as RecordOf[C] | undefined;
  }

  list<C extends Collection>(collection: C): readonly RecordOf[C][] {
    const table = this.indexed(collection);
    table.all ??= Array.from(table.byId.values());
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
      const table = this.indexed(collection);
      table.all = undefined;
      const leaving: AnyRecord[] = [];
      const arriving: AnyRecord[] = [];
      for (const { id, before, after } of own) {
        if (before) leaving.push(before);
        if (after) arriving.push(after);
        if (after) table.byId.set(id, after);
        else table.byId.delete(id);
      }
      this.takeFromParents(collection, leaving);
      this.putUnderParents(collection, arriving);
    }
    if (changes.length > MANY_CHANGES) return this.derived.clear();
    const forgotten = new Set<string>();
    changes.forEach(({ collection, before, after }) => {
      if (before) this.forgetUpwards(collection, before, forgotten);
      if (after) this.forgetUpwards(collection, after, forgotten);
      if (before && after && changesCampaign(collection, before, after)) this.forgetDownwards(after.id);
    });
  }

  private indexNext(collection: Collection): boolean {
    const { byId, unindexed } = this.tables[collection];
    const records = unindexed.shift();
    records?.forEach((record) => byId.set(record.id, record));
    return records !== undefined;
  }

  private indexed(collection: Collection): Table {
    const table = this.tables[collection];
    while (table.unindexed.length > 0) this.indexNext(collection);
    return table;
  }

  /** Each parent that gains a record gets a new list, so screens can tell by identity. Every launch waits for this. */
  private putUnderParents(collection: Collection, records: readonly AnyRecord[]): number {
    const { byParent } = this.tables[collection];
    const field = PARENT_FIELD[collection];
    if (!field) return 0;
    let strays = 0;
    const values = records as readonly object[] as readonly Record<string, string>[];
    for (let start = 0, end = 1; start < records.length; start = end++) {
      const parentId = values[start]?.[field] as string;
      while (end < records.length && values[end]?.[field] === parentId) end++;
      const siblings = records.slice(start, end);
      const earlier = byParent.get(parentId);
      if (earlier && start > 0) strays += 1;
      byParent.set(parentId, earlier?.concat(siblings) ?? siblings);
    }
    return strays;
  }

  /** So does each parent that loses one. `byId` must already have lost them. */
  private takeFromParents(collection: Collection, records: readonly AnyRecord[]): void {
    const { byId, byParent } = this.tables[collection];
    for (const parentId of new Set(records.map((record) => parentIdOf(collection, record)))) {
      const staying = byParent.get(parentId)?.filter((sibling) => byId.get(sibling.id) === sibling);
      if (staying?.length) byParent.set(parentId, staying);
      else byParent.delete(parentId);
    }
  }

  private forget(id: string): void {
    this.derived.forEach((results) => results.delete(id));
  }

  private forgetUpwards(collection: Collection, record: AnyRecord, forgotten: Set<string>): void {
    this.forget(record.id);
    const above = PARENT_COLLECTION[collection];
    const parentId = parentIdOf(collection, record);
    if (!above || forgotten.has(parentId)) return;
    forgotten.add(parentId);
    const parent = this.get(above, parentId);
    if (parent) this.forgetUpwards(above, parent, forgotten);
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
    ? momentOf(before as Territory) !== momentOf(after as Territory)
    : collection === 'streets' && parentIdOf(collection, before) !== parentIdOf(collection, after);
}
