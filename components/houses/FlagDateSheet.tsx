import { startOfDay } from 'date-fns/startOfDay';
import { useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { DateField } from '@/components/ui/DateField';
import { useToday } from '@/hooks/clock/useClock';
import { useSave } from '@/hooks/records/useSave';
import { dateDoNotCall } from '@/lib/actions/doNotCall';
import { toInstant } from '@/lib/basics/instants';
import type { House } from '@/lib/records/types';
import { closeSheet } from '@/lib/stores/overlay.store';

export function FlagDateSheet({ house, address }: { house: House; address: string }): ReactNode {
  const save = useSave();
  const today = useToday();
  const [since, setSince] = useState(house.doNotCallSince ?? today);
  const isAhead = toInstant(startOfDay(since)) > today;

  const submit = (): void => {
    if (isAhead) return;
    closeSheet();
    void save(dateDoNotCall(house.id, since), {
      subject: `Do not call date at ${address}`,
      done: `${address}: date changed`,
    });
  };

  return (
    <>
      <DateField
        mode="date"
        label="Do not call since"
        hint="Copy it from the territory card, if it is there."
        error={isAhead ? 'That date is in the future' : undefined}
        value={since}
        onChange={setSince}
      />
      <Button label="Save" onPress={submit} />
    </>
  );
}
