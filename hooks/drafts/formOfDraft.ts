import type { Destination } from '@/hooks/navigation/routes';
import { addressOf, territoryTitle } from '@/lib/places/address';
import type { Records } from '@/lib/records/records';
import type { Draft } from '@/lib/records/types';

interface DraftForm {
  /** A place and never a person, since a householder may see the screen. */
  place: string;
  destination: Destination;
}

function formAtHouse(id: string, form: string): Destination {
  if (form === 'visit') return ['/visit/new', { houseId: id }];
  return form === 'return visit' ? ['/house/[id]/add-return-visit', { id }] : ['/house/[id]/edit', { id }];
}

/** Where a draft can be read, and saved or discarded. */
export function formOfDraft(records: Records, { ownerId: id, form }: Draft): DraftForm {
  const visit = records.get('visits', id);
  if (visit) return { place: addressOf(records, visit.houseId), destination: ['/visit/[id]', { id }] };

  const person = records.get('returnVisits', id);
  if (person) {
    return {
      place: addressOf(records, person.houseId),
      destination: [form === 'visit' ? '/return-visit/[id]/call' : '/return-visit/[id]/edit', { id }],
    };
  }
  if (records.get('houses', id)) return { place: addressOf(records, id), destination: formAtHouse(id, form) };

  const street = records.get('streets', id);
  if (street) return { place: street.name, destination: ['/street/[id]/edit', { id }] };

  const territory = records.get('territories', id);
  if (territory) {
    return {
      place: territoryTitle(territory),
      destination:
        form === 'street' ? ['/street/new', { territoryId: id }] : ['/territory/[id]/edit', { id }],
    };
  }
  return form === 'territory'
    ? { place: 'New territory', destination: ['/territory/new'] }
    : { place: 'New return visit', destination: ['/return-visit/new'] };
}
