import type { Instant } from '@/lib/basics/instants';
import { chain } from '@/lib/changes/chain';
import type { Action } from '@/lib/changes/changeSet';
import { findSame, territoryKey } from '@/lib/places/identity';
import { blankTerritory } from '@/lib/records/blanks';
import { refuseIfAny } from '@/lib/records/limits';
import { mustGet } from '@/lib/records/records';
import type { StreetOrder, Territory } from '@/lib/records/types';
import { beforeReceived, HOLDING_DATES, type HoldingDates } from '@/lib/territories/holding';

import { leaveFutureVisitsBehind } from './futureDates';
import { storedTexts, textProblems, type TextsOf } from './texts';

/** A date that is left out stays as it is, and an empty one is removed. */
export interface TerritoryInput extends HoldingDates, Partial<TextsOf<'territories'>> {
  name: string;
}

/** Edits the territory with this id, or creates one. */
export function saveTerritory(input: TerritoryInput, id?: string): Action {
  return (records, { now, newId }) => {
    const stored = id ? mustGet(records, 'territories', id) : blankTerritory(newId(), input.name, now);
    // A merge can leave two territories with one name, which must not block other edits.
    const hasNewName = !id || territoryKey(stored) !== territoryKey(input);
    const twin = hasNewName && findSame(records.list('territories'), territoryKey, input);
    const held = Object.fromEntries(
      HOLDING_DATES.map((date) => [date, (input[date] ?? stored[date]) || undefined]),
    );
    refuseIfAny({
      ...textProblems('territories', input),
      ...(twin && {
        name: `A territory with this name and number already exists${twin.archived ? '. Restore it from Archived.' : ''}`,
      }),
      dueBackAt: beforeReceived(held.dueBackAt, held),
      returnedAt: beforeReceived(held.returnedAt, held),
    });
    return { put: { territories: [{ ...stored, ...held, ...storedTexts('territories', input) }] } };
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
