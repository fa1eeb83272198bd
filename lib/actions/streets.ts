import type { Action, ActionContext } from '@/lib/changes/changeSet';
import { findSame, streetKey } from '@/lib/places/identity';
import { orderedStreets } from '@/lib/places/order';
import { FIELDS } from '@/lib/records/fields/table';
import { refuseIfAny, textProblem } from '@/lib/records/limits';
import { mustGet, type Records } from '@/lib/records/records';
import type { Street } from '@/lib/records/types';

function checked(records: Records, street: Street): Street {
  const others = records.childrenOf('streets', street.territoryId).filter(({ id }) => id !== street.id);
  refuseIfAny({
    name: findSame(others, streetKey, street)
      ? 'This territory already has a street with this name'
      : textProblem(FIELDS.streets.name, street.name),
  });
  return street;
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

export function addStreet(territoryId: string, name: string): Action {
  return (records, context) => ({
    put: { streets: [checked(records, newStreet(records, territoryId, name, context))] },
  });
}

export function renameStreet(id: string, name: string): Action {
  return (records) => ({
    put: { streets: [checked(records, { ...mustGet(records, 'streets', id), name: name.trim() })] },
  });
}

/** Moves a street one place up (-1) or down (1) in its territory's manual order. */
export function moveStreet(id: string, places: -1 | 1): Action {
  return (records) => {
    const moved = mustGet(records, 'streets', id);
    const streets = [...orderedStreets(records, moved.territoryId)];
    const from = streets.indexOf(moved);
    streets.splice(from, 1);
    streets.splice(Math.max(0, from + places), 0, moved);
    return { put: { streets: streets.map((street, sortIndex) => ({ ...street, sortIndex })) } };
  };
}
