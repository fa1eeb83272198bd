import { listed } from '@/lib/format/words';
import type { Field } from '@/lib/records/fields/field';
import { FIELDS } from '@/lib/records/fields/table';
import type { FileFormat } from '@/lib/services/files';

/** A field that is not here goes by its label, so a new one cannot leave unmentioned. */
const PLURALS: Readonly<Record<string, string>> = {
  notes: 'notes of every kind',
  personLabel: 'person labels',
  nextTopic: '“Next time”',
  isStudy: 'who is a study',
  nextVisitAt: 'next dates',
  repeatWeeks: 'repeats',
  lat: 'pins',
  scripture: 'scriptures',
  left: 'what was left',
};

/** In words, all that Include notes adds to a file of this format. */
export function describePrivate(format: FileFormat): string {
  const kinds = Object.values(FIELDS)
    .flatMap((table) => Object.entries<Field>(table))
    .filter(([, { reach, mergesWith }]) => reach === 'private' && !mergesWith)
    .filter(([name, { kind }]) => format === 'json' || kind === 'text' || name === 'nextVisitAt')
    .map(([name, { label }]) => PLURALS[name] ?? label.toLowerCase());
  return `Adds ${listed([...new Set(kinds)])}. Never phone numbers.`;
}
