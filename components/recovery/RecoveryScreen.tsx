import type { ReactNode } from 'react';

import { MessageScreen } from '@/components/layout/MessageScreen';
import type { ButtonProps } from '@/components/ui/Button';
import { useRecovery } from '@/hooks/launch/useRecovery';
import { useErase } from '@/hooks/privacy/useErase';
import { useShare } from '@/hooks/sharing/useShare';
import { BACKUP } from '@/lib/exchange/export/scope';
import { formatDate } from '@/lib/format/dates';
import { describeCounts } from '@/lib/format/words';
import type { Opening, Recovery } from '@/lib/launch/openRepository';
import type { Repository } from '@/lib/storage/repository';
import { reportAndDraw, withProgress } from '@/lib/stores/progress';
import { hideToast, showToast } from '@/lib/stores/toast.store';

interface RecoveryScreenProps {
  recovery: Recovery;
  onRetry: () => Promise<Opening>;
  onRecovered: (repository: Repository) => void;
}

export function RecoveryScreen({ recovery, onRetry, onRecovered }: RecoveryScreenProps): ReactNode {
  const { readable } = recovery;
  const { safetyCopyAt, restoreSafetyCopy, mayKeepReadable, keepReadable } = useRecovery(
    recovery,
    onRecovered,
  );
  const { shareFile } = useShare();
  const erase = useErase();

  const retry = (): Promise<void> =>
    withProgress('Reading the records', async (report) => {
      await reportAndDraw(report, 0);
      if ((await onRetry()).state === 'damaged') showToast('The records still cannot all be read');
      else hideToast();
    });

  const actions: ButtonProps[] = [{ label: 'Try again', onPress: retry }];
  if (safetyCopyAt) {
    actions.push({
      variant: 'outlined',
      label: `Restore the safety copy of ${formatDate(safetyCopyAt)}`,
      onPress: restoreSafetyCopy,
    });
  }
  if (readable.list('territories').length > 0) {
    actions.push({
      variant: 'outlined',
      label: 'Export what can be read',
      onPress: () => shareFile(readable, 'json', BACKUP),
    });
  }
  if (mayKeepReadable) actions.push({ label: 'Keep what was read', onPress: keepReadable });
  actions.push({
    label: 'Erase all data',
    destructive: true,
    onPress: () => erase('every record, readable or not', async () => onRecovered(await recovery.erase())),
  });

  return (
    <MessageScreen
      glyph="warning"
      tone="warning"
      title="Some records could not be read"
      message={`Nothing has been changed. Doorbook could read ${describeCounts((collection) => readable.list(collection).length)}. Restarting the phone may help. An export from here includes your notes.`}
      actions={actions}
    />
  );
}
