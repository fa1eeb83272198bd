import { blankTerritory } from '@/lib/records/blanks';
import type { Action } from '@/lib/records/changeSet';
import { findSame, territoryKey } from '@/lib/records/identity';
import { asStored, refuseIfAny, TEXT_RULES, textProblem } from '@/lib/records/limits';
import { mustGet } from '@/lib/records/records';
import { trimmedOrAbsent } from '@/lib/records/text';
import type { Territory } from '@/lib/records/types';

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
        : textProblem(TEXT_RULES.territoryName, name),
      number: textProblem(TEXT_RULES.territoryNumber, number),
      town: textProblem(TEXT_RULES.town, town),
      notes: textProblem(TEXT_RULES.territoryNotes, notes),
    });
    const territory: Territory = {
      ...(id ? mustGet(records, 'territories', id) : blankTerritory(newId(), name, now)),
      name: name.trim(),
      number: trimmedOrAbsent(number),
      town: trimmedOrAbsent(town),
      notes: asStored(TEXT_RULES.territoryNotes, notes),
    };
    return { put: { territories: [territory] } };
  };
}

export function arrangeTerritory(
  id: string,
  change: Partial<Pick<Territory, 'archived' | 'streetOrder'>>,
): Action {
  return (records) => ({ put: { territories: [{ ...mustGet(records, 'territories', id), ...change }] } });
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
