import type { Instant } from '@/lib/basics/instants';
import { houseSummary } from '@/lib/doors/status';
import { orderedHouses, orderedStreets } from '@/lib/places/order';
import type { Reach } from '@/lib/records/fields/field';
import { copier } from '@/lib/records/privacy';
import type { Records } from '@/lib/records/records';
import { BACKED_UP_SETTINGS } from '@/lib/records/schemas';
import { settingsOf } from '@/lib/records/settings';
import { valuesOf } from '@/lib/records/tree';
import type {
  Deletion,
  Draft,
  House,
  HouseStatus,
  ReturnVisit,
  Street,
  Territory,
  Visit,
} from '@/lib/records/types';

import { SCHEMA_VERSION, type BackedUpSettings } from '../format';
import { includesNotes, territoriesIn, type ExportOptions } from './scope';

interface HouseNode extends House {
  status: HouseStatus;
  notAtHomeCount: number;
  lastVisitAt: Instant | null;
  visits: readonly Visit[];
  returnVisits: readonly ReturnVisit[];
}

/** Made only as it is written, since copying every visit before the first pause would stall the screen. */
interface Deferred<T> {
  toJSON: () => T;
}

export interface ExportTree {
  schemaVersion: typeof SCHEMA_VERSION;
  exportedAt: Instant;
  notesIncluded: boolean;
  handedOver?: true;
  settings?: BackedUpSettings;
  drafts?: readonly Draft[];
  deleted?: readonly Deletion[];
  territories: (Territory & { streets: (Street & { houses: Deferred<HouseNode>[] })[] })[];
}

const FURTHEST: Record<ExportOptions['contents'], Reach> = {
  no_notes: 'shared',
  with_notes: 'private',
  person: 'personal',
  backup: 'personal',
};

/** What only a backup holds. */
function phoneState(records: Records): Pick<ExportTree, 'settings' | 'drafts' | 'deleted'> {
  return {
    settings: valuesOf(settingsOf(records), Object.keys(BACKED_UP_SETTINGS)),
    drafts: records.list('drafts'),
    deleted: records.list('deleted'),
  };
}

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
  const houseNode = (house: House): Deferred<HouseNode> => {
    const { status, notAtHomeCount, lastVisitAt = null } = houseSummary(records, house.id);
    const people = records.childrenOf('returnVisits', house.id);
    const visits = records.childrenOf('visits', house.id);
    const visitNode = (visit: Visit): Visit =>
      // A file's calls must name someone in it, and a person may be missing after a failed read.
      copy.visit(
        visit.returnVisitId && !people.some(({ id }) => id === visit.returnVisitId)
          ? { ...visit, returnVisitId: undefined }
          : visit,
      );
    const toJSON = (): HouseNode => ({
      ...copy.house(house),
      status,
      notAtHomeCount,
      lastVisitAt,
      visits: visits.map(visitNode),
      returnVisits: people.map(copy.returnVisit),
    });
    return { toJSON };
  };
  return {
    schemaVersion: SCHEMA_VERSION,
    exportedAt: options.now,
    notesIncluded,
    ...(options.contents === 'backup' ? phoneState(records) : reach === 'personal' && { handedOver: true }),
    territories: territoriesIn(records, options).map((territory) => ({
      ...copy.territory(territory),
      streets: orderedStreets(records, territory.id).map((street) => ({
        ...copy.street(street),
        houses: orderedHouses(records, street.id).map(houseNode),
      })),
    })),
  };
}
