import type { Settings } from '@/lib/records/preferences';
import type { BACKED_UP_SETTINGS } from '@/lib/records/schemas';

// What the writer and the reader of JSON files agree on. docs/formats.md describes the whole.

export const SCHEMA_VERSION = 1;
export const MAX_FILE_MEGABYTES = 100;
export const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1_000_000;

export type BackedUpSettings = Partial<Pick<Settings, keyof typeof BACKED_UP_SETTINGS>>;

/** A file that cannot be written or read. Its message is for the user, and names the cause. */
export class FileError extends Error {}
