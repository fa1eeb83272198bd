import { orderedHouses } from '@/lib/places/order';
import { isPlaceholder, NO_ADDRESS } from '@/lib/places/otherCalls';
import { cachedById, type Records } from '@/lib/records/records';
import type { House, Street } from '@/lib/records/types';

import type { Hit } from './hits';
import { Shelf, type ShelfEntry } from './Shelf';
import { nameText, noteText } from './texts';

export interface DatedHit {
  hit: Hit;
  /** The newer, the lower. */
  rank: number;
}

interface StreetIndex {
  houses: Shelf<House>;
  /** Those of its houses and their visits, newest first. */
  notes: Shelf<DatedHit>;
  newestRank: number;
}

export function dated(hit: Hit): DatedHit {
  if (hit.collection === 'visits') return { hit, rank: -Date.parse(hit.record.at) };
  if (hit.collection === 'drafts') return { hit, rank: -Date.parse(hit.record.savedAt) };
  return { hit, rank: -Date.parse(hit.record.editedAt?.notes ?? hit.record.createdAt) };
}

/** A placeholder's number is a code that nobody has seen. */
export function houseText(house: House): string {
  return isPlaceholder(house) ? '' : nameText('houses', house);
}

export function streetText(street: Street): string {
  return street.name === NO_ADDRESS ? '' : nameText('streets', street);
}

function notesAt(records: Records, { item: house, own: number }: ShelfEntry<House>): ShelfEntry<DatedHit>[] {
  const entries: ShelfEntry<DatedHit>[] = [];
  const houseNote = noteText('houses', house);
  if (houseNote)
    entries.push({ item: dated({ collection: 'houses', record: house }), own: houseNote, around: number });
  for (const visit of records.childrenOf('visits', house.id)) {
    const own = noteText('visits', visit);
    if (!own) continue;
    const person = records.get('returnVisits', visit.returnVisitId ?? '');
    const around = person ? number + nameText('returnVisits', person) : number;
    entries.push({ item: dated({ collection: 'visits', record: visit }), own, around });
  }
  return entries;
}

/** Held in memory only, and made again only for a street in which something has changed. */
export const streetIndex = cachedById((records, streetId): StreetIndex => {
  const houses = orderedHouses(records, streetId).map((house) => ({ item: house, own: houseText(house) }));
  const notes = houses.flatMap((house) => notesAt(records, house)).sort((a, b) => a.item.rank - b.item.rank);
  return {
    houses: new Shelf(houses),
    notes: new Shelf(notes),
    newestRank: notes[0]?.item.rank ?? Infinity,
  };
});
