import type { Derivation, Records } from '@/lib/records/records';
import { parentIdOf } from '@/lib/records/tree';
import type { AnyRecord, Collection, RecordOf } from '@/lib/records/types';

import type { Change } from './changeSet';

/** The records as they will be, while a save is worked out. Those beneath are left untouched. */
export class StagedRecords implements Records {
  private readonly staged = new Map<Collection, Map<string, AnyRecord | undefined>>();

  constructor(readonly beneath: Records) {}

  get<C extends Collection>(collection: C, id: string): RecordOf[C] | undefined {
    const own = this.staged.get(collection);
    return own?.has(id) ? (own.get(id) as RecordOf[C] | undefined) : this.beneath.get(collection, id);
  }

  list<C extends Collection>(collection: C): readonly RecordOf[C][] {
    return this.overlaid(collection, this.beneath.list(collection), () => true);
  }

  childrenOf<C extends Collection>(collection: C, parentId: string): readonly RecordOf[C][] {
    const isChild = (record: AnyRecord): boolean => parentIdOf(collection, record) === parentId;
    return this.overlaid(collection, this.beneath.childrenOf(collection, parentId), isChild);
  }

  derive<T>(derivation: Derivation<T>, id: string): T {
    return this.staged.size === 0 ? this.beneath.derive(derivation, id) : derivation(this, id);
  }

  set(collection: Collection, id: string, record: AnyRecord | undefined): void {
    const own = this.staged.get(collection);
    if (own) own.set(id, record);
    else this.staged.set(collection, new Map([[id, record]]));
  }

  apply(changes: readonly Change[]): void {
    for (const { collection, id, after } of changes) this.set(collection, id, after);
  }

  changes(): Change[] {
    const changes: Change[] = [];
    this.staged.forEach((own, collection) =>
      own.forEach((after, id) => {
        const before = this.beneath.get(collection, id);
        if (before !== after) changes.push({ collection, id, before, after });
      }),
    );
    return changes;
  }

  private overlaid<C extends Collection>(
    collection: C,
    stored: readonly RecordOf[C][],
    belongs: (record: AnyRecord) => boolean,
  ): readonly RecordOf[C][] {
    const own = this.staged.get(collection);
    if (!own) return stored;
    const added = [...own.values()].filter((record) => record && belongs(record)) as RecordOf[C][];
    return stored.filter(({ id }) => !own.has(id)).concat(added);
  }
}
