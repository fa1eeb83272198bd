import type { ReactNode } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { outcomeLook } from '@/components/visits/outcomeLooks';
import { goTo } from '@/hooks/navigation/go';
import { useRecords } from '@/hooks/records/useRecords';
import { openPerson } from '@/hooks/returnVisits/open';
import { formatTime } from '@/lib/format/dates';
import { whatHappened } from '@/lib/format/doorWords';
import { addressOf } from '@/lib/places/address';
import type { Visit } from '@/lib/records/types';
import { personCalledOn } from '@/lib/visits/target';

/** Leads to the person called on, or else to the house. */
export function VisitRow({ visit }: { visit: Visit }): ReactNode {
  const { houseId } = visit;
  const address = useRecords((records) => records.get('houses', houseId) && addressOf(records, houseId));
  const person = useRecords((records) => personCalledOn(records, visit));
  return (
    <ListRow
      {...outcomeLook(visit)}
      label={person?.personLabel ?? address ?? ''}
      detail={`${formatTime(visit.at)} · ${whatHappened(visit)}`}
      onPress={() => (person ? openPerson(person.id) : goTo('/house/[id]', { id: houseId }))}
    />
  );
}
