import { useDeferredValue } from 'react';

import { useNow } from '@/hooks/clock/useClock';
import { useRecords } from '@/hooks/records/useRecords';
import { isBackupOverdue, visitsAtStake } from '@/lib/backup/reminder';
import { settingsOf } from '@/lib/records/settings';

/** How many visits are in no backup, once it is time to say so. */
export function useBackupReminder(): number | undefined {
  const now = useNow();
  const isOverdue = useRecords(
    (records) => records.list('territories').length > 0 && isBackupOverdue(settingsOf(records), now),
  );
  // The first count looks at every visit, so it waits until the screen is drawn.
  const mayCount = useDeferredValue(isOverdue, false) && isOverdue;
  return useRecords((records) => (mayCount ? visitsAtStake(records) : undefined));
}
