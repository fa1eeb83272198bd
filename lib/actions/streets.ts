import { moved } from '@/lib/basics/moved';
import type { Action, ActionContext } from '@/lib/changes/changeSet';
import { findSame, streetKey } from '@/lib/places/identity';
import { orderedStreets } from '@/lib/places/order';
import { refuseIfAny } from '@/lib/records/limits';
import { mustGet, type Records } from '@/lib/records/records';
import type { Street } from '@/lib/records/types';

import { storedTexts, textProblems, type TextsOf } from './texts';

function checked(records: Records, street: Street, before?: Street): Street {
  // A merge can leave two streets with one name, which must not block other edits.
  const hasNewName = !before || streetKey(before) !== streetKey(street);
  const hasTwin =
    hasNewName && findSame(records.childrenOf('streets', street.territoryId), streetKey, street);
  refuseIfAny({
    ...textProblems('streets', street),
    ...(hasTwin && { name: 'This territory already has a street with this name' }),
  });
  return { ...street, ...storedTexts('streets', street) };
}

export function newStreet(
  records: Records,
  territoryId: string,
  name: string,
  context: ActionContext,
): Street {
  const sortIndex = records
    .childrenOf('streets', territoryId)
    .reduce((next, street) => Math.max(next, street.sortIndex + 1), 0);
  return { id: context.newId(), territoryId, name: name.trim(), sortIndex, createdAt: context.now };
}

export function addStreet(territoryId: string, name: string, notes?: string): Action {
  return (records, context) => ({
    put: { streets: [checked(records, { ...newStreet(records, territoryId, name, context), notes })] },
  });
}

export function editStreet(id: string, input: Partial<TextsOf<'streets'>>): Action {
  return (records) => {
    const before = mustGet(records, 'streets', id);
    return { put: { streets: [checked(records, { ...before, ...input }, before)] } };
  };
}

/** Moves a street down its territory's manual order, or up if negative. */
export function moveStreet(id: string, places: number): Action {
  return (records) => {
    const street = mustGet(records, 'streets', id);
    const before = orderedStreets(records, street.territoryId);
    const after = moved(before, before.indexOf(street), places);
    return { put: { streets: after.map((each, sortIndex) => ({ ...each, sortIndex })) } };
  };
}
