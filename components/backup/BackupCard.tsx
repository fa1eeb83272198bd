import type { ReactNode } from 'react';

import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Toggle } from '@/components/ui/Toggle';
import { useBackUp } from '@/hooks/backup/useBackUp';
import { useBackupLock } from '@/hooks/backup/useBackupLock';
import { useToday } from '@/hooks/clock/useClock';
import { goTo } from '@/hooks/navigation/go';
import { useRecords } from '@/hooks/records/useRecords';
import { formatNearDate } from '@/lib/format/dates';
import { confirmedCode } from '@/lib/locks/backupLock';
import { settingsOf } from '@/lib/records/settings';

export function BackupCard(): ReactNode {
  const { lastBackupAt } = useRecords(settingsOf);
  const today = useToday();
  const backUp = useBackUp();
  const { lock, turn } = useBackupLock();
  return (
    <Card variant="rows">
      <ListRow
        glyph="backup"
        label="Back up everything"
        detail={lastBackupAt ? `Last backup ${formatNearDate(lastBackupAt, today)}` : 'No backup yet'}
        onPress={backUp}
      />
      <Toggle
        glyph="key"
        label="Lock backups"
        detail="With a code that only you keep"
        isOn={lock?.state === 'on'}
        onChange={turn}
      />
      {confirmedCode(lock) !== undefined && (
        <ListRow glyph="note" label="Show backup code" trailing="next" onPress={() => goTo('/backup-code')} />
      )}
    </Card>
  );
}
