import type { Change } from '@/lib/changes/changeSet';
import { PHONE_FIELDS } from '@/lib/records/fields/table';
import { fieldsOf, isTreeCollection } from '@/lib/records/tree';

/** Whether a change alters the records that a backup holds. A reminder being set, or firing, does not. */
export function isEdit({ collection, before, after }: Change): boolean {
  if (!isTreeCollection(collection)) return false;
  if (!before || !after) return true;
  return Object.keys({ ...before, ...after }).some(
    (field) =>
      fieldsOf(before)[field] !== fieldsOf(after)[field] && !PHONE_FIELDS[collection].includes(field),
  );
}
