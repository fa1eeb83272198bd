import type { Steps } from '@/lib/basics/steps';
import type { Records } from '@/lib/records/records';
import type { FileFormat, OutgoingFile } from '@/lib/services/files';

import { writeCsv } from './csv';
import { prepareTree, writeJson } from './json';
import { fileName } from './names';
import { writeReport } from './report/writeReport';
import type { ExportOptions } from './scope';
import { exportTree } from './tree';

const WRITERS: Record<FileFormat, (records: Records, options: ExportOptions) => Steps<string>> = {
  csv: writeCsv,
  *json(records, options) {
    yield* prepareTree(records, options);
    return yield* writeJson(exportTree(records, options));
  },
  pdf: writeReport,
};

export function* exportFile(
  records: Records,
  format: FileFormat,
  options: ExportOptions,
): Steps<OutgoingFile> {
  return { name: fileName(records, format, options), format, text: yield* WRITERS[format](records, options) };
}
