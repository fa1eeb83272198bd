import { storeRecords } from '@/dev/samples/storeRecords';
import { currentInstant } from '@/lib/basics/instants';
import { finish } from '@/lib/basics/steps';
import { exportFile } from '@/lib/exchange/export/exportFile';
import { BACKUP, type ExportScope } from '@/lib/exchange/export/scope';
import { mergeFile } from '@/lib/exchange/import/mergeFile';
import { decodeFile, readFile } from '@/lib/exchange/import/readFile';
import type { Records } from '@/lib/records/records';
import { TREE_COLLECTIONS } from '@/lib/records/tree';
import type { RecordLists } from '@/lib/records/types';
import type { FileFormat } from '@/lib/services/files';
import type { Repository } from '@/lib/storage/repository';

import { MemoryStore } from './MemoryStore';
import { nextId, snapshot } from './repository';

export function exportText(records: Records, scope: ExportScope = BACKUP, format: FileFormat = 'json') {
  return finish(exportFile(records, format, { ...scope, now: '2027-01-07T10:42:00.000Z' })).text;
}

export function previewImport(records: Records, content: string | Uint8Array, restoreDeleted = false) {
  const file = finish(readFile(decodeFile(Buffer.from(content))));
  return finish(mergeFile(records, { file, restoreDeleted }, { now: currentInstant(), newId: nextId }));
}

/** From the file's bytes to the store, by the same steps as the app. */
export async function importInto(
  repository: Repository,
  content: string | Uint8Array,
  restoreDeleted = false,
) {
  const merge = previewImport(repository.records, content, restoreDeleted);
  const { changes, stored } = repository.importTree(merge);
  await stored;
  return { ...merge.preview, changes };
}

export function repositoryWith(records: Partial<RecordLists>, store = new MemoryStore()) {
  return storeRecords(store, records, nextId);
}

export function treeOf(records: Records) {
  return snapshot(records, TREE_COLLECTIONS);
}
