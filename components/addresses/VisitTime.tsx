import { isSameDay } from 'date-fns/isSameDay';
import { subDays } from 'date-fns/subDays';
import type { ReactNode } from 'react';

import { Card } from '@/components/ui/Card';
import { Choices } from '@/components/ui/Choices';
import { DateField } from '@/components/ui/DateField';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { ListImport } from '@/hooks/addresses/useListImport';
import { useNow } from '@/hooks/clock/useClock';
import type { PlannedTerritory } from '@/lib/addresses/adding/planTerritory';
import { doorsIn } from '@/lib/addresses/previewWords';
import { toInstant } from '@/lib/basics/instants';
import { counted, countedRecords } from '@/lib/format/words';

import { Refused } from './Section';

const DAYS_AGO = { '0': 'Today', '1': 'Yesterday' };

/** When the outcomes in a message happened. With none in it, nothing is shown. */
export function VisitTime({
  taken,
  list,
}: {
  taken: readonly PlannedTerritory[];
  list: ListImport;
}): ReactNode {
  const now = useNow();
  const doors = doorsIn(taken).filter(({ visits, repeats }) => visits.length + repeats.length > 0);
  if (doors.length === 0) return null;

  const { loggedAt = now } = list.choices;
  const repeats = doors.flatMap((door) => door.repeats).length;
  const added = doors.filter(({ isNew }) => isNew).length;
  const asides = [
    repeats > 0 && `${counted(repeats, 'repeat is', 'repeats are')} skipped.`,
    added > 0 && `${counted(added, 'door not yet listed is', 'doors not yet listed are')} added.`,
  ].filter(Boolean);
  return (
    <Card>
      <Column>
        <Text role="heading" weight="semibold">
          {countedRecords(doors.flatMap(({ visits }) => visits).length, 'visits')} to log
        </Text>
        {asides.length > 0 && (
          <Text size="small" color="secondary">
            {asides.join(' ')}
          </Text>
        )}
      </Column>
      <Choices
        grow
        label="Day"
        options={DAYS_AGO}
        value={(['0', '1'] as const).find((days) => isSameDay(loggedAt, subDays(now, Number(days)))) ?? ''}
        onChange={(days) => list.choose({ loggedAt: toInstant(subDays(now, Number(days))) })}
      />
      <DateField
        label="Date and time"
        value={loggedAt}
        onChange={(picked) => list.choose({ loggedAt: picked })}
      />
      <Refused reason={list.problems.time} refusals={list.refusals} />
    </Card>
  );
}
