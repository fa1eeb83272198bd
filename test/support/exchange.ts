import { isUtf8 } from 'node:buffer';

import { storeRecords } from '@/dev/samples/storeRecords';
import { currentInstant } from '@/lib/basics/instants';
import { finish } from '@/lib/basics/steps';
import { exportFile } from '@/lib/exchange/export/exportFile';
import { BACKUP, type ExportScope } from '@/lib/exchange/export/scope';
import { planImport, type ImportAnswers } from '@/lib/exchange/import/planImport';
import { readFile } from '@/lib/exchange/import/readFile';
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

export function planOf(
  records: Records,
  content: string | Uint8Array,
  answers: ImportAnswers = {},
  now = currentInstant(),
) {
  const bytes = Buffer.from(content);
  const file = finish(readFile(isUtf8(bytes) ? new TextDecoder().decode(bytes) : undefined));
  return finish(planImport(records, file, answers, { now, newId: nextId }));
}

/** From the file's bytes to the store, by the same steps as the app. Unless told, a file with notes is one's own. */
export async function importInto(
  repository: Repository,
  content: string | Uint8Array,
  answers?: ImportAnswers,
  now?: string,
) {
  const { merge } = planOf(repository.records, content, answers, now);
  const { changes, stored, undo } = repository.importTree(merge);
  await stored;
  return { ...merge.preview, changes, undo };
}

export function repositoryWith(records: Partial<RecordLists>, store = new MemoryStore()) {
  return storeRecords(store, records, nextId);
}

export function treeOf(records: Records) {
  return snapshot(records, TREE_COLLECTIONS);
}
