import { EPOCH, type Instant } from '@/lib/basics/instants';
import { withTimes } from '@/lib/changes/stamp';
import { ERASED_FIELDS } from '@/lib/records/fields/table';
import { erased } from '@/lib/records/privacy';
import { valuesOf, type TreeRecord } from '@/lib/records/tree';
import type { House } from '@/lib/records/types';

import type { Match } from './matching/Level';

// A house keeps the time at which its household was forgotten. A side that has not heard yet loses all from before.

function writtenAt(record: TreeRecord, field: string): Instant | undefined {
  return record.editedAt?.[field] ?? record.othersEditedAt?.[field];
}

/** Takes the older private values out of a house's copies, before any can win or become an Earlier version. */
export function withoutForgotten({ forgottenAt }: Match<House>, copy: House): House {
  if (forgottenAt === undefined || copy.forgottenAt === forgottenAt) return copy;
  const older = ERASED_FIELDS.houses.filter((field) => (writtenAt(copy, field) ?? EPOCH) <= forgottenAt);
  return {
    ...copy,
    ...valuesOf(erased('houses', copy), older),
    forgottenAt,
    editedAt: withTimes(copy.editedAt, older, () => forgottenAt),
    othersEditedAt: withTimes(copy.othersEditedAt, older, () => undefined),
  };
}

/** Whether a person or visit was at its house before the household was forgotten. */
export function predatesForgetting({ local, incoming, merged, parent }: Match): boolean {
  const house = parent as Match<House> | undefined;
  const forgottenAt = house?.merged.forgottenAt;
  if (!house || forgottenAt === undefined) return false;
  const knows = (copies: readonly House[]): boolean =>
    copies.some((copy) => copy.forgottenAt === forgottenAt);
  // What a side holds although it knows was written afterwards, whatever its clock said.
  if ((local.length > 0 && knows(house.local)) || (incoming.length > 0 && knows(house.incoming)))
    return false;
  return (writtenAt(merged, 'houseId') ?? merged.createdAt) <= forgottenAt;
}

/** The time of a forgetting that this phone learns of in this merge. */
export function newlyForgottenAt({ local, merged }: Match): Instant | undefined {
  const { forgottenAt } = merged as Partial<House>;
  return local.some((copy) => (copy as Partial<House>).forgottenAt !== forgottenAt) ? forgottenAt : undefined;
}
