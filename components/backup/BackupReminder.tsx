import type { ReactNode } from 'react';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useNow } from '@/hooks/clock/useClock';
import { useRecords } from '@/hooks/records/useRecords';
import { useExport } from '@/hooks/sharing/useExport';
import { isBackupOverdue } from '@/lib/backup/reminder';
import { BACKUP } from '@/lib/exchange/export/scope';
import { settingsOf } from '@/lib/records/settings';

export function BackupReminder(): ReactNode {
  const now = useNow();
  const isOverdue = useRecords(
    (records) => records.list('territories').length > 0 && isBackupOverdue(settingsOf(records), now),
  );
  const exportRecords = useExport();
  if (!isOverdue) return null;

  return (
    <Touchable onPress={() => exportRecords('json', BACKUP)}>
      <Text size="small" color="quiet">
        Your records do not move to a new phone by themselves.{' '}
        <Text size="small" weight="semibold" color="brand">
          Back up everything
        </Text>
      </Text>
    </Touchable>
  );
}
