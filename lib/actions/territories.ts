import type { Instant } from '@/lib/basics/instants';
import { trimmedOrAbsent } from '@/lib/basics/text';
import { chain } from '@/lib/changes/chain';
import type { Action } from '@/lib/changes/changeSet';
import { findSame, territoryKey } from '@/lib/places/identity';
import { blankTerritory } from '@/lib/records/blanks';
import { FIELDS } from '@/lib/records/fields/table';
import { asStored, refuseIfAny, textProblem } from '@/lib/records/limits';
import { mustGet } from '@/lib/records/records';
import type { StreetOrder, Territory } from '@/lib/records/types';
import { beforeReceived, HOLDING_DATES, type HoldingDates } from '@/lib/territories/holding';

import { leaveFutureVisitsBehind } from './futureDates';

/** A date that is left out stays as it is, and an empty one is removed. */
export interface TerritoryInput extends HoldingDates {
  name: string;
  number?: string;
  town?: string;
  notes?: string;
}

/** Edits the territory with this id, or creates one. */
export function saveTerritory(
  { name, number = '', town = '', notes = '', ...dates }: TerritoryInput,
  id?: string,
): Action {
  return (records, { now, newId }) => {
    const others = records.list('territories').filter((other) => other.id !== id);
    const twin = findSame(others, territoryKey, { name, number });
    const stored = id ? mustGet(records, 'territories', id) : blankTerritory(newId(), name, now);
    const held = Object.fromEntries(
      HOLDING_DATES.map((date) => [date, (dates[date] ?? stored[date]) || undefined]),
    );
    refuseIfAny({
      name: twin
        ? `A territory with this name and number already exists${twin.archived ? '. Restore it from Archived.' : ''}`
        : textProblem(FIELDS.territories.name, name),
      number: textProblem(FIELDS.territories.number, number),
      town: textProblem(FIELDS.territories.town, town),
      notes: textProblem(FIELDS.territories.notes, notes),
      dueBackAt: beforeReceived(held.dueBackAt, held),
      returnedAt: beforeReceived(held.returnedAt, held),
    });
    const territory: Territory = {
      ...stored,
      ...held,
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

export function handBack(id: string, returnedAt: Instant, { archive }: { archive: boolean }): Action {
  return amend(id, archive ? { returnedAt, archived: true } : { returnedAt });
}

/** Restores a territory as received today, with a new campaign. */
export function workAgain(id: string): Action {
  return (records, context) => {
    const received = {
      archived: false,
      receivedAt: context.now,
      dueBackAt: undefined,
      returnedAt: undefined,
    };
    return chain(amend(id, received), startCampaign([id]))(records, context);
  };
}

export function setStreetOrder(id: string, streetOrder: StreetOrder): Action {
  return amend(id, { streetOrder });
}

export function startCampaign(territoryIds: readonly string[]): Action {
  const start: Action = (records, { now }) => ({
    put: {
      territories: territoryIds.map((id) => ({
        ...mustGet(records, 'territories', id),
        campaignStartedAt: now,
      })),
    },
  });
  return chain(...territoryIds.map(leaveFutureVisitsBehind), start);
}
