import * as s from 'superstruct';

import type { Instant } from '@/lib/basics/instants';
import { mapInSteps, RECORDS_PER_STEP, within, type Steps } from '@/lib/basics/steps';
import type { TreeLists } from '@/lib/records/descendants';
import { BACKED_UP_SETTINGS, DeletionSchema, DraftSchema, instant, mayLack } from '@/lib/records/schemas';
import type { RecordLists } from '@/lib/records/types';

import {
  FileError,
  MAX_FILE_BYTES,
  MAX_FILE_MEGABYTES,
  SCHEMA_VERSION,
  type BackedUpSettings,
} from '../format';
import { checkRecord } from './checkRecord';
import { isTooDense } from './isTooDense';
import { TreeReader } from './TreeReader';

/** A file that passed every check, as flat lists of records. */
export interface CheckedFile {
  exportedAt: Instant | undefined;
  notesIncluded: boolean;
  /** It holds one person, whom someone has handed over. */
  handedOver: boolean;
  /** Only a backup has them. */
  settings: BackedUpSettings | undefined;
  lists: TreeLists & Pick<RecordLists, 'drafts' | 'deleted'>;
}

const FileSchema = s.object({
  exportedAt: mayLack(instant),
  notesIncluded: mayLack(s.boolean()),
  handedOver: mayLack(s.boolean()),
  settings: mayLack(s.object(BACKED_UP_SETTINGS)),
  drafts: mayLack(s.array()),
  deleted: mayLack(s.array()),
  territories: s.array(),
});

const WHAT_TO_PICK = 'Choose a backup or a JSON export from Doorbook.';

export function checkFileSize(bytes: number): void {
  if (bytes > MAX_FILE_BYTES)
    throw new FileError(`The file is over ${MAX_FILE_MEGABYTES} MB, which is too large to import.`);
}

function* parseJson(text: string | undefined): Steps<unknown> {
  if (text === undefined)
    throw new FileError(`The file is not JSON text in UTF-8, or it was cut short. ${WHAT_TO_PICK}`);
  if (isTooDense(text))
    throw new FileError(`The file has more entries than any Doorbook file can hold. ${WHAT_TO_PICK}`);
  yield 0;
  try {
    return JSON.parse(text);
  } catch (error) {
    if (text.trim() === '') throw new FileError(`The file is empty. ${WHAT_TO_PICK}`);
    // The parser's own words help someone who has edited an export by hand.
    const detail = text.includes('schemaVersion') ? ` (${(error as Error).message})` : '';
    throw new FileError(`The file is not JSON, or it was cut short${detail}. ${WHAT_TO_PICK}`);
  }
}

function checkVersion(json: unknown): void {
  const version = (json as { schemaVersion?: unknown } | null)?.schemaVersion;
  if (typeof version === 'number' && version > SCHEMA_VERSION) {
    throw new FileError(
      `The file is from a newer version of Doorbook (schemaVersion ${version}). Update the app first.`,
    );
  }
  if (version !== SCHEMA_VERSION) {
    throw new FileError(
      `The file is not a Doorbook export: its schemaVersion is not the number ${SCHEMA_VERSION}. ${WHAT_TO_PICK}`,
    );
  }
}

/** Takes undefined for a file that is not UTF-8. Throws a `FileError` at the first fault. */
export function* readFile(text: string | undefined): Steps<CheckedFile> {
  const json = yield* parseJson(text);
  checkVersion(json);
  const {
    exportedAt,
    settings,
    territories,
    drafts = [],
    deleted = [],
    notesIncluded = true,
    handedOver = false,
  } = checkRecord(FileSchema, json, 'The file');

  const reader = new TreeReader();
  for (const [index, entry] of territories.entries()) {
    yield* within(
      index / territories.length,
      (index + 1) / territories.length,
      reader.readTerritory(entry, index),
    );
  }
  yield 1;
  reader.refuseRepeatedIds();
  return {
    exportedAt,
    notesIncluded,
    handedOver,
    settings: settings
      ? Object.fromEntries(Object.entries(settings).filter(([, value]) => value !== undefined))
      : undefined,
    lists: {
      ...reader.lists,
      drafts: drafts.map((draft) => checkRecord(DraftSchema, draft, 'The drafts')),
      deleted: yield* within(
        1,
        1,
        mapInSteps(deleted, RECORDS_PER_STEP, (entry) =>
          checkRecord(DeletionSchema, entry, 'The deleted ids'),
        ),
      ),
    },
  };
}
