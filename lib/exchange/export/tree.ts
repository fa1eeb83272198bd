import type { Instant } from '@/lib/basics/instants';
import { houseSummary } from '@/lib/doors/status';
import { orderedHouses, orderedStreets } from '@/lib/places/order';
import type { Reach } from '@/lib/records/fields/field';
import { copier } from '@/lib/records/privacy';
import type { Records } from '@/lib/records/records';
import { settingsOf } from '@/lib/records/settings';
import type { House, HouseStatus, ReturnVisit, Street, Territory, Visit } from '@/lib/records/types';

import { SCHEMA_VERSION, type BackedUpSettings } from '../format';
import { includesNotes, territoriesIn, type ExportOptions } from './scope';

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

const FURTHEST: Record<ExportOptions['contents'], Reach> = {
  no_notes: 'shared',
  with_notes: 'private',
  backup: 'personal',
};

/** A snapshot: records are never changed in place, so later saves cannot reach into it. */
export function exportTree(records: Records, options: ExportOptions): ExportTree {
  const notesIncluded = includesNotes(options);
  const reach = FURTHEST[options.contents];
  const copy = {
    territory: copier('territories', reach),
    street: copier('streets', reach),
    house: copier('houses', reach),
    returnVisit: copier('returnVisits', reach),
    visit: copier('visits', reach),
  };
  const houseNode = (house: House): HouseNode => {
    const { status, notAtHomeCount, lastVisitAt = null } = houseSummary(records, house.id);
    return {
      ...copy.house(house),
      status,
      notAtHomeCount,
      lastVisitAt,
      visits: records.childrenOf('visits', house.id).map(copy.visit),
      returnVisits: records.childrenOf('returnVisits', house.id).map(copy.returnVisit),
    };
  };
  const { defaultLeadMin, theme, lastExportAt } = settingsOf(records);
  return {
    schemaVersion: SCHEMA_VERSION,
    exportedAt: options.now,
    notesIncluded,
    settings: options.contents === 'backup' ? { defaultLeadMin, theme, lastExportAt } : undefined,
    territories: territoriesIn(records, options).map((territory) => ({
      ...copy.territory(territory),
      streets: orderedStreets(records, territory.id).map((street) => ({
        ...copy.street(street),
        houses: orderedHouses(records, street.id).map(houseNode),
      })),
    })),
  };
}
