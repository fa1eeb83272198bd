import type { ReactNode } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { OUTCOME_LOOKS } from '@/components/visits/outcomeLooks';
import { goTo } from '@/hooks/navigation/go';
import { useRecords } from '@/hooks/records/useRecords';
import { openPerson } from '@/hooks/returnVisits/open';
import { formatTime } from '@/lib/format/dates';
import { whatHappened } from '@/lib/format/doorWords';
import { addressOf } from '@/lib/places/address';
import type { Visit } from '@/lib/records/types';

/** Leads to the person called on, or else to the house. */
export function VisitRow({ visit }: { visit: Visit }): ReactNode {
  const { houseId, returnVisitId = '' } = visit;
  const address = useRecords((records) => records.get('houses', houseId) && addressOf(records, houseId));
  const person = useRecords((records) => records.get('returnVisits', returnVisitId));
  return (
    <ListRow
      {...OUTCOME_LOOKS[visit.outcome]}
      label={person?.personLabel ?? address ?? ''}
      detail={`${formatTime(visit.at)} · ${whatHappened(visit)}`}
      onPress={() => (person ? openPerson(person.id) : goTo('/house/[id]', { id: houseId }))}
    />
  );
}
