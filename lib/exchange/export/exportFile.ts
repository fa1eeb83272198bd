import type { Steps } from '@/lib/basics/steps';
import { localTime } from '@/lib/format/localTime';
import type { Records } from '@/lib/records/records';
import type { FileFormat, OutgoingFile } from '@/lib/services/files';

import { writeCsv } from './csv';
import { writeJson } from './json';
import { writeReport } from './report';
import type { ExportOptions } from './scope';
import { exportTree } from './tree';

const MAX_SLUG_LENGTH = 40;
/** All but letters and digits of any script: separators, dots, controls, direction marks, symbols and emoji. */
const UNSAFE_IN_NAMES = /[^a-z0-9\u00c0-\u061b\u061d-\u1fff\u3040-\ud7a3]+/g;

const WRITERS: Record<FileFormat, (records: Records, options: ExportOptions) => Steps<string>> = {
  csv: writeCsv,
  json: (records, options) => writeJson(exportTree(records, options)),
  pdf: writeReport,
};

function scopeSlug(records: Records, { territoryId, contents }: ExportOptions): string {
  if (territoryId === undefined) return contents === 'backup' ? 'backup' : 'all-territories';
  const name = records.get('territories', territoryId)?.name ?? '';
  const words = name.normalize('NFKC').toLowerCase().replace(UNSAFE_IN_NAMES, ' ').trim();
  return words.slice(0, MAX_SLUG_LENGTH).trim().replace(/ /g, '-') || 'territory';
}

export function* exportFile(
  records: Records,
  format: FileFormat,
  options: ExportOptions,
): Steps<OutgoingFile> {
  const name = `doorbook-${scopeSlug(records, options)}-${localTime(options.now).slice(0, 10)}.${format}`;
  return { name, format, text: yield* WRITERS[format](records, options) };
}
