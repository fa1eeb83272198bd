import { Keyboard } from 'react-native';

import { formOfDraft } from '@/hooks/drafts/formOfDraft';
import { goTo } from '@/hooks/navigation/go';
import type { Destination } from '@/hooks/navigation/routes';
import type { Records } from '@/lib/records/records';
import type { Hit } from '@/lib/search/hits';
import { personCalledOn } from '@/lib/visits/target';

function destinationOf(records: Records, { collection, record }: Hit): Destination {
  const { id } = record;
  switch (collection) {
    case 'territories':
      return ['/territory/[id]', { id }];
    case 'streets':
      return ['/street/[id]', { id }];
    case 'houses':
      return ['/house/[id]', { id }];
    case 'returnVisits':
      return ['/return-visit/[id]', { id }];
    case 'visits': {
      const person = personCalledOn(records, record);
      return person ? ['/return-visit/[id]', { id: person.id }] : ['/house/[id]', { id: record.houseId }];
    }
    case 'drafts':
      return formOfDraft(records, record).destination;
  }
}

/** `showPerson` opens someone beside the results, where there is room. */
export function openHit(records: Records, hit: Hit, showPerson?: (id: string) => void): void {
  Keyboard.dismiss();
  const destination = destinationOf(records, hit);
  if (showPerson && destination[0] === '/return-visit/[id]') showPerson(destination[1].id);
  else goTo(...destination);
}
