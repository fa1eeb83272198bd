import type { Collection, RecordOf } from './types';

export type Derivation<T> = (records: Records, id: string) => T;

/** Read access to everything stored. A list keeps its identity until one of its members changes. */
export interface Records {
  get<C extends Collection>(collection: C, id: string): RecordOf[C] | undefined;
  /** In no particular order. */
  list<C extends Collection>(collection: C): readonly RecordOf[C][];
  /** In no particular order. A draft's parent is its owner. */
  childrenOf<C extends Collection>(collection: C, parentId: string): readonly RecordOf[C][];
  /** Runs `derivation` once, and again only after that record, anything beneath it or its campaign changes. */
  derive<T>(derivation: Derivation<T>, id: string): T;
}

export class MissingRecordError extends Error {
  constructor() {
    super('That record has been deleted.');
  }
}

export function mustGet<C extends Collection>(records: Records, collection: C, id: string): RecordOf[C] {
  const record = records.get(collection, id);
  if (!record) throw new MissingRecordError();
  return record;
}

export function cachedById<T>(derivation: Derivation<T>): Derivation<T> {
  return (records, id) => records.derive(derivation, id);
}
