import type { ReactNode } from 'react';

import { MessageScreen } from '@/components/layout/MessageScreen';
import type { ButtonProps } from '@/components/ui/Button';
import { useRecovery } from '@/hooks/launch/useRecovery';
import { useErase } from '@/hooks/privacy/useErase';
import { useShare } from '@/hooks/sharing/useShare';
import { BACKUP } from '@/lib/exchange/export/scope';
import { formatDate } from '@/lib/format/dates';
import type { Recovery } from '@/lib/launch/openRepository';
import { describeLosses, describeRead } from '@/lib/recovery/report';

export function RecoveryScreen({ recovery }: { recovery: Recovery }): ReactNode {
  const { readable, losses } = recovery;
  const { retry, safetyCopyAt, restoreSafetyCopy, mayKeepReadable, keepReadable, eraseStore } =
    useRecovery(recovery);
  const { shareFile } = useShare();
  const erase = useErase();

  const paragraphs = [
    ...describeLosses(losses),
    `Doorbook could read ${describeRead(readable)}. Nothing has been changed.`,
  ];
  const actions: ButtonProps[] = [{ label: 'Try again', onPress: retry }];
  if (safetyCopyAt) {
    actions.push({
      variant: 'outlined',
      label: `Restore the safety copy of ${formatDate(safetyCopyAt)}`,
      onPress: restoreSafetyCopy,
    });
  }
  if (readable.list('territories').length > 0) {
    paragraphs.push('An export from here includes your notes.');
    actions.push({
      variant: 'outlined',
      label: 'Export what can be read',
      onPress: () => shareFile(readable, 'json', { ...BACKUP, purpose: 'recovered' }),
    });
  }
  if (mayKeepReadable) actions.push({ label: 'Keep what was read', onPress: keepReadable });
  actions.push({
    label: 'Erase all data',
    destructive: true,
    onPress: () => erase('every record, readable or not', eraseStore),
  });

  return (
    <MessageScreen
      glyph="warning"
      tone="warning"
      title="Some records could not be read"
      message={paragraphs.join('\n\n')}
      actions={actions}
    />
  );
}
