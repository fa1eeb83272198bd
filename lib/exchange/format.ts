import { FIELDS, fieldsWhere } from '@/lib/records/fields/table';
import type { Settings } from '@/lib/records/preferences';

// What the writer and the reader of JSON files agree on. docs/formats.md describes the whole.

export const SCHEMA_VERSION = 1;
export const MAX_FILE_MEGABYTES = 100;
export const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1_000_000;

/** Stands for a person's label in a file without notes, and counts as empty when merging. */
export const MARKER_LABEL = FIELDS.returnVisits.personLabel.fallback;

/** Each kind of record's own values: all but its id, its parent and the merge bookkeeping. */
export const VALUE_FIELDS = fieldsWhere(({ kind, reach }) => kind !== 'parent' && reach !== 'phone');

export const FREE_TEXT_FIELDS = ['personLabel', 'notes', 'interests', 'requests'] as const;

export type BackedUpSettings = Partial<
  Pick<Settings, 'defaultLeadMin' | 'theme' | 'publisherName' | 'lastExportAt'>
>;

/** A file that cannot be written or read. Its message is for the user, and names the cause. */
export class FileError extends Error {}
