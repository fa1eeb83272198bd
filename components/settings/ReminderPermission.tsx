import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ListRow } from '@/components/ui/ListRow';
import { useServices } from '@/hooks/phone/useServices';
import type { ReminderStatus } from '@/lib/reminders/matchReminders';
import { noteReminderStatus, usePhoneStore } from '@/lib/stores/phone.store';

const DETAILS: Record<ReminderStatus, string> = {
  granted: 'Allowed',
  unasked: 'Not asked yet. Tap to allow.',
  denied: 'Not allowed. Tap to open the phone’s settings.',
  failed: 'A reminder could not be set. Tap to check the phone’s settings.',
};

export function ReminderPermission(): ReactNode {
  const { reminders } = useServices();
  const status = usePhoneStore(({ reminderStatus }) => reminderStatus);

  const request = async (): Promise<void> => {
    noteReminderStatus(await reminders.requestPermission().catch(() => 'failed' as const));
  };

  return (
    <View>
      <ListRow
        glyph={status === 'denied' ? 'bellOff' : 'bell'}
        tone={status === 'denied' ? 'warning' : 'brand'}
        label="Reminder permission"
        detail={status && DETAILS[status]}
        trailing="next"
        onPress={status === 'unasked' ? request : reminders.openSystemSettings}
      />
      {reminders.openExactAlarmSettings && (
        <ListRow
          glyph="alarm"
          label="Exact timing"
          detail="Allow “Alarms and reminders”, or Android may be an hour late."
          trailing="next"
          onPress={reminders.openExactAlarmSettings}
        />
      )}
    </View>
  );
}
