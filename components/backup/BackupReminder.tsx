import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/Notice';
import { useBackUp } from '@/hooks/backup/useBackUp';
import { useBackupReminder } from '@/hooks/backup/useBackupReminder';
import { counted } from '@/lib/format/words';
import { useBackupStore } from '@/lib/stores/backup.store';

export function BackupReminder(): ReactNode {
  const visits = useBackupReminder();
  const hasSafetyCopyFailed = useBackupStore((state) => state.hasSafetyCopyFailed);
  const actions = [{ label: 'Back up everything', onPress: useBackUp() }];

  if (hasSafetyCopyFailed) {
    return (
      <Notice
        tone="warning"
        title="The safety copy could not be renewed"
        message="Free some space on this phone. Until then, only a backup protects your latest changes."
        actions={actions}
      />
    );
  }
  if (visits === undefined) return null;
  return (
    <Notice
      tone="warning"
      title={`${visits > 0 ? counted(visits, 'visit is', 'visits are') : 'Your changes are'} not backed up`}
      message="This phone holds the only copy."
      actions={actions}
    />
  );
}
