import { within, type Steps } from '@/lib/basics/steps';
import { encodeInSteps } from '@/lib/basics/utf8';
import { houseSummary } from '@/lib/doors/status';
import { orderedHouses } from '@/lib/places/order';
import type { Records } from '@/lib/records/records';

import { FileError, MAX_FILE_BYTES, MAX_FILE_MEGABYTES } from '../format';
import { streetsIn, type ExportScope } from './scope';
import type { ExportTree } from './tree';

const MAX_BYTES_PER_CHARACTER = 3;

/** The tree is a snapshot and cannot pause, so the orders and statuses that it needs are cached in steps first. */
export function* prepareTree(records: Records, scope: ExportScope): Steps<void> {
  for (const { street } of streetsIn(records, scope)) {
    // It may have been deleted during a pause.
    if (records.get('streets', street.id))
      orderedHouses(records, street.id).forEach(({ id }) => houseSummary(records, id));
    yield 0;
  }
}

/** A record's JSON, left open at the start of a last member that is a list. */
function openedAt(list: string, record: object, index = 0): string {
  return `${index > 0 ? ',' : ''}${JSON.stringify(record).slice(0, -1)},"${list}":[`;
}

/** A street at a time, so that one large territory stalls the screen no more than many small ones. */
export function* jsonOf({ territories, ...head }: ExportTree): Steps<string> {
  const pieces = [openedAt('territories', head)];
  for (const [index, { streets, ...territory }] of territories.entries()) {
    pieces.push(openedAt('streets', territory, index));
    for (const [place, street] of streets.entries()) {
      pieces.push(place > 0 ? ',' : '', JSON.stringify(street));
      yield (index + place / streets.length) / territories.length;
    }
    pieces.push(']}');
  }
  pieces.push(']}');
  const text = pieces.join('');
  // Neither the joining nor the writing that follows can pause, so there is a pause between them.
  yield 1;
  return text;
}

/** For a file that leaves the phone. One that import would refuse is worse than none, since nobody would know. */
export function* writeJson(tree: ExportTree): Steps<string> {
  const text = yield* jsonOf(tree);
  if (
    text.length * MAX_BYTES_PER_CHARACTER > MAX_FILE_BYTES &&
    (yield* within(1, 1, encodeInSteps(text))).length > MAX_FILE_BYTES
  ) {
    throw new FileError(
      `The file would pass ${MAX_FILE_MEGABYTES} MB, which is too large to import. Export one territory at a time, with notes.`,
    );
  }
  return text;
}
