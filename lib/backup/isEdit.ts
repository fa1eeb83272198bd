import type { Change } from '@/lib/changes/changeSet';
import { fieldsWhere } from '@/lib/records/fields/table';
import { fieldsOf, isTreeCollection } from '@/lib/records/tree';

const PHONE_FIELDS = fieldsWhere(({ reach }) => reach === 'phone');

/** Whether a change alters the records that a backup holds. A reminder being set, or firing, does not. */
export function isEdit({ collection, before, after }: Change): boolean {
  if (!isTreeCollection(collection)) return false;
  if (!before || !after) return true;
  return Object.keys({ ...before, ...after }).some(
    (field) =>
      fieldsOf(before)[field] !== fieldsOf(after)[field] && !PHONE_FIELDS[collection].includes(field),
  );
}
