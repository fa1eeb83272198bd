import { trimmedOrAbsent } from '@/lib/basics/text';
import type { Action } from '@/lib/changes/changeSet';
import { findSame, territoryKey } from '@/lib/places/identity';
import { blankTerritory } from '@/lib/records/blanks';
import { FIELDS } from '@/lib/records/fields/table';
import { asStored, refuseIfAny, textProblem } from '@/lib/records/limits';
import { mustGet } from '@/lib/records/records';
import type { StreetOrder, Territory } from '@/lib/records/types';

export interface TerritoryInput {
  name: string;
  number?: string;
  town?: string;
  notes?: string;
}

/** Edits the territory with this id, or creates one. */
export function saveTerritory(
  { name, number = '', town = '', notes = '' }: TerritoryInput,
  id?: string,
): Action {
  return (records, { now, newId }) => {
    const others = records.list('territories').filter((other) => other.id !== id);
    const twin = findSame(others, territoryKey, { name, number });
    refuseIfAny({
      name: twin
        ? `A territory with this name and number already exists${twin.archived ? '. Restore it from Archived.' : ''}`
        : textProblem(FIELDS.territories.name, name),
      number: textProblem(FIELDS.territories.number, number),
      town: textProblem(FIELDS.territories.town, town),
      notes: textProblem(FIELDS.territories.notes, notes),
    });
    const territory: Territory = {
      ...(id ? mustGet(records, 'territories', id) : blankTerritory(newId(), name, now)),
      name: name.trim(),
      number: trimmedOrAbsent(number),
      town: trimmedOrAbsent(town),
      notes: asStored(FIELDS.territories.notes, notes),
    };
    return { put: { territories: [territory] } };
  };
}

function amend(id: string, change: Partial<Territory>): Action {
  return (records) => ({ put: { territories: [{ ...mustGet(records, 'territories', id), ...change }] } });
}

export function setArchived(id: string, archived: boolean): Action {
  return amend(id, { archived });
}

export function setStreetOrder(id: string, streetOrder: StreetOrder): Action {
  return amend(id, { streetOrder });
}

export function startCampaign(territoryIds: readonly string[]): Action {
  return (records, { now }) => ({
    put: {
      territories: territoryIds.map((id) => ({
        ...mustGet(records, 'territories', id),
        campaignStartedAt: now,
      })),
    },
  });
}
