import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/Notice';
import { useServices } from '@/hooks/phone/useServices';
import { usePhoneStore } from '@/lib/stores/phone.store';

/** Says so when the phone will not show reminders, and otherwise shows nothing. */
export function RemindersOffNotice(): ReactNode {
  const status = usePhoneStore(({ reminderStatus }) => reminderStatus);
  const { reminders } = useServices();
  if (status === 'failed') {
    return (
      <Notice
        tone="warning"
        title="A reminder could not be set"
        message="Doorbook tries again each time you open it."
      />
    );
  }
  if (status !== 'denied') return null;
  return (
    <Notice
      tone="warning"
      title="Reminders off – enable in Settings"
      actions={[{ label: 'Turn on', onPress: reminders.openSystemSettings }]}
    />
  );
}
