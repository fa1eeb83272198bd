import { openRepository } from '@/lib/launch/openRepository';
import type { RecordLists } from '@/lib/records/types';
import type { KeyValueStore } from '@/lib/services/keyValue';
import type { Repository } from '@/lib/storage/repository';

/** Writes ready-made records into a store through the real repository. */
export async function storeRecords(
  store: KeyValueStore,
  put: Partial<RecordLists>,
  newId: () => string,
): Promise<Repository> {
  const launch = await openRepository({ store, newId });
  if (launch.state !== 'ready') throw new Error(`The store opened as ${launch.state}.`);
  await launch.repository.save(() => ({ kind: 'verbatim', put })).stored;
  return launch.repository;
}
