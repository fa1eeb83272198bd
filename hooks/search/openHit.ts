import { Keyboard } from 'react-native';

import { goTo } from '@/hooks/navigation/go';
import type { Destination } from '@/hooks/navigation/routes';
import type { Records } from '@/lib/records/records';
import type { Draft } from '@/lib/records/types';
import { ownerOf } from '@/lib/search/describeHit';
import type { Hit } from '@/lib/search/hits';

/** The form that shows a draft or an earlier version. */
function formOf(records: Records, draft: Draft): Destination {
  const owner = ownerOf(records, draft);
  const id = draft.ownerId;
  const isOf = (form: string): boolean => draft.form.startsWith(form);
  switch (owner?.collection) {
    case undefined:
      return isOf('return visit') ? ['/return-visit/new'] : ['/territory/new'];
    case 'territories':
      return isOf('street') ? ['/street/new', { territoryId: id }] : ['/territory/[id]/edit', { id }];
    case 'streets':
      return isOf('houses') ? ['/street/[id]/add-houses', { id }] : ['/street/[id]/edit', { id }];
    case 'houses':
      if (isOf('return visit')) return ['/house/[id]/add-return-visit', { id }];
      return isOf('visit') ? ['/visit/new', { houseId: id }] : ['/house/[id]/edit', { id }];
    case 'returnVisits':
      return isOf('visit') ? ['/return-visit/[id]/call', { id }] : ['/return-visit/[id]/edit', { id }];
    case 'visits':
      return isOf('return visit')
        ? ['/house/[id]/add-return-visit', { id: owner.record.houseId, firstCall: id }]
        : ['/visit/[id]', { id }];
  }
}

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
      const person = records.get('returnVisits', record.returnVisitId ?? '');
      return person ? ['/return-visit/[id]', { id: person.id }] : ['/house/[id]', { id: record.houseId }];
    }
    case 'drafts':
      return formOf(records, record);
  }
}

export function openHit(records: Records, hit: Hit): void {
  Keyboard.dismiss();
  goTo(...destinationOf(records, hit));
}
