import { orderedHouses, orderedStreets } from '@/lib/records/order';
import type { Records } from '@/lib/records/records';
import { settingsOf } from '@/lib/records/settings';
import { houseSummary } from '@/lib/records/status';
import type { House, HouseStatus, Instant, ReturnVisit, Street, Territory, Visit } from '@/lib/records/types';

import { SCHEMA_VERSION, type BackedUpSettings } from '../format';
import { includesNotes, territoriesIn, type ExportOptions } from './scope';
import { withoutNotes } from './withoutNotes';

interface HouseNode extends House {
  status: HouseStatus;
  notAtHomeCount: number;
  lastVisitAt: Instant | null;
  visits: readonly Visit[];
  returnVisits: readonly ReturnVisit[];
}

export interface ExportTree {
  schemaVersion: typeof SCHEMA_VERSION;
  exportedAt: Instant;
  notesIncluded: boolean;
  settings?: BackedUpSettings;
  territories: (Territory & { streets: (Street & { houses: HouseNode[] })[] })[];
}

function houseNode(records: Records, house: House, notesIncluded: boolean): HouseNode {
  const { status, notAtHomeCount, lastVisitAt = null } = houseSummary(records, house.id);
  const visits = records.childrenOf('visits', house.id);
  const people = records.childrenOf('returnVisits', house.id).map(({ notificationId, ...person }) => person);
  return {
    ...(notesIncluded ? house : withoutNotes.house(house)),
    status,
    notAtHomeCount,
    lastVisitAt,
    visits: notesIncluded ? visits : visits.map(withoutNotes.visit),
    returnVisits: notesIncluded ? people : people.map(withoutNotes.returnVisit),
  };
}

/** A snapshot: records are never changed in place, so later saves cannot reach into it. */
export function exportTree(records: Records, options: ExportOptions): ExportTree {
  const notesIncluded = includesNotes(options);
  const { defaultLeadMin, theme, lastExportAt } = settingsOf(records);
  return {
    schemaVersion: SCHEMA_VERSION,
    exportedAt: options.now,
    notesIncluded,
    settings: options.contents === 'backup' ? { defaultLeadMin, theme, lastExportAt } : undefined,
    territories: territoriesIn(records, options).map((territory) => ({
      ...(notesIncluded ? territory : withoutNotes.territory(territory)),
      streets: orderedStreets(records, territory.id).map((street) => ({
        ...street,
        houses: orderedHouses(records, street.id).map((house) => houseNode(records, house, notesIncluded)),
      })),
    })),
  };
}
