import { nameKey } from '@/lib/basics/text';
import { copiesOf, type Match } from '@/lib/merge/matching/Level';
import type { Source } from '@/lib/merge/request';
import { isStandIn } from '@/lib/records/blanks';
import { PRIVATE_TEXT_FIELDS, TEXT_FIELDS } from '@/lib/records/fields/table';
import { fieldsOf, type TreeCollection, type TreeRecord } from '@/lib/records/tree';

import { isFilled } from './rank';

function isTypedHere(collection: TreeCollection, copy: TreeRecord, field: string): boolean {
  if (!isFilled(collection, copy, field) || copy.importedText?.includes(field)) return false;
  const isNotUsers = isStandIn(copy) || copy.fromOthers || copy.othersEditedAt?.[field];
  return copy.editedAt?.[field] !== undefined || !isNotUsers;
}

/** The merged record, with a note of which of its texts came from another of the user's devices. */
export function withImportedTextNoted(match: Match, source: Source): TreeRecord {
  const { collection, local, merged } = match;
  const values = fieldsOf(merged);
  const heldHere = source === 'otherDevice' ? local : copiesOf(match);
  const imported = TEXT_FIELDS[collection].filter(
    (field) =>
      values[field] &&
      !heldHere.some(
        (copy) => fieldsOf(copy)[field] === values[field] && !copy.importedText?.includes(field),
      ),
  );
  if (imported.length === 0 && !merged.importedText) return merged;
  return { ...merged, importedText: imported.length > 0 ? imported : undefined };
}

/** For each copy, the text typed on this phone that the merge replaces or empties. */
export function losingText(match: Match, source: Source): Record<string, string>[] {
  const { collection, merged } = match;
  const textOf = (record: TreeRecord, field: string): string => (fieldsOf(record)[field] ?? '') as string;
  const survives = (copy: TreeRecord, field: string): boolean =>
    PRIVATE_TEXT_FIELDS[collection].includes(field)
      ? textOf(copy, field) === textOf(merged, field)
      : nameKey(textOf(copy, field)) === nameKey(textOf(merged, field));

  return (source === 'unreadParts' ? copiesOf(match) : match.local).flatMap((copy) => {
    const lost = TEXT_FIELDS[collection].filter(
      (field) => isTypedHere(collection, copy, field) && !survives(copy, field),
    );
    return lost.length > 0 ? [Object.fromEntries(lost.map((field) => [field, textOf(copy, field)]))] : [];
  });
}
