import path from 'node:path';
import { readFileSync } from 'node:fs';

import { finish } from '@/lib/basics/steps';
import { readFile } from '@/lib/exchange/import/readFile';
import { blankTerritory } from '@/lib/records/blanks';
import { emptyTreeLists, type TreeLists } from '@/lib/records/descendants';
import type { ReturnVisit, Visit } from '@/lib/records/types';

import { nextId } from './repository';

export function testFile(...name: string[]) {
  return readFileSync(path.join(__dirname, '..', ...name));
}

/** One street in which each house is a case of the status rules, with its right answers (model-labelled). */
export const CASES_TEXT = testFile('cases', 'statuses.json').toString();

export function caseRecords() {
  return finish(readFile(CASES_TEXT)).lists;
}

/** North 4 with Elm Street, whose houses have the ids `h1`, `h2` and so on. */
export function elmStreet(houseCount = 5): TreeLists {
  const createdAt = '2026-01-01T00:00:00.000Z';
  return {
    ...emptyTreeLists(),
    territories: [blankTerritory('north', 'North 4', createdAt)],
    streets: [{ id: 'elm', territoryId: 'north', name: 'Elm Street', sortIndex: 0, createdAt }],
    houses: Array.from({ length: houseCount }, (_, index) => ({
      id: `h${index + 1}`,
      streetId: 'elm',
      number: String(index + 1),
      doNotCall: false,
      createdAt,
    })),
  };
}

export function aVisit(houseId: string, at: string, details: Partial<Visit> = {}): Visit {
  return {
    id: nextId(),
    houseId,
    at,
    outcome: 'not_at_home',
    notes: '',
    interests: '',
    requests: '',
    createdAt: at,
    ...details,
  };
}

export function aPerson(houseId: string, details: Partial<ReturnVisit> = {}): ReturnVisit {
  return {
    id: nextId(),
    houseId,
    personLabel: 'Older man, blue door',
    interests: '',
    requests: '',
    reminderOn: true,
    reminderLeadMin: 0,
    state: 'active',
    createdAt: '2026-01-01T00:00:00.000Z',
    ...details,
  };
}
