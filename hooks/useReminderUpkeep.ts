import { useEffect } from 'react';
import { AppState } from 'react-native';

import { watchReminders } from '@/lib/reminders/watchReminders';
import { closeSheet, dismissDialog } from '@/lib/stores/overlay.store';
import { usePhoneStore } from '@/lib/stores/phone.store';

import { goTo } from './navigation';
import { useRepository } from './useRepository';
import { useServices } from './useServices';

/** Keeps the phone's reminders in step with the records, and opens the one that is tapped. */
export function useReminderUpkeep(): void {
  const repository = useRepository();
  const { reminders } = useServices();

  useEffect(() => {
    const watch = watchReminders(repository, reminders, (reminderStatus) =>
      usePhoneStore.setState({ reminderStatus }),
    );
    void watch.match();
    const foreground = AppState.addEventListener('change', (state) => state === 'active' && watch.match());
    return () => {
      watch.stop();
      foreground.remove();
    };
  }, [repository, reminders]);

  useEffect(
    () =>
      reminders.onOpened((id) => {
        closeSheet();
        dismissDialog();
        goTo('/return-visit/[id]', { id });
      }),
    [reminders],
  );
}
