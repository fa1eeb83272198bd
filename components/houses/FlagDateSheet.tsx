import { useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { DateField } from '@/components/ui/DateField';
import { useToday } from '@/hooks/clock/useClock';
import { useSave } from '@/hooks/records/useSave';
import { dateDoNotCall, flagDateProblem } from '@/lib/actions/doNotCall';
import type { House } from '@/lib/records/types';
import { closeSheet } from '@/lib/stores/overlay.store';

export function FlagDateSheet({ house, address }: { house: House; address: string }): ReactNode {
  const save = useSave();
  const today = useToday();
  const [since, setSince] = useState(house.doNotCallSince ?? today);
  const problem = flagDateProblem(since, today);

  const submit = (): void => {
    if (problem) return;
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
        error={problem}
        value={since}
        onChange={setSince}
      />
      <Button label="Save" onPress={submit} />
    </>
  );
}
