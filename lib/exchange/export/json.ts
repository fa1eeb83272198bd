import { mapInSteps, type Steps } from '@/lib/basics/steps';

import { FileError, MAX_FILE_BYTES, MAX_FILE_MEGABYTES } from '../format';
import type { ExportTree } from './tree';

const MAX_BYTES_PER_CHARACTER = 3;

export function* writeJson({ territories, ...head }: ExportTree): Steps<string> {
  const pieces = yield* mapInSteps(territories, 1, (territory) => JSON.stringify(territory));
  const text = `${JSON.stringify(head).slice(0, -1)},"territories":[${pieces.join(',')}]}`;
  // A backup that import would refuse is worse than none, since nobody would know until they needed it.
  if (
    text.length * MAX_BYTES_PER_CHARACTER > MAX_FILE_BYTES &&
    new TextEncoder().encode(text).length > MAX_FILE_BYTES
  ) {
    throw new FileError(
      `The file would pass ${MAX_FILE_MEGABYTES} MB, which is too large to import. Export one territory at a time, with notes.`,
    );
  }
  return text;
}
