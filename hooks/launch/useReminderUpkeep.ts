import { useEffect } from 'react';
import { AppState } from 'react-native';

import { goTo } from '@/hooks/navigation/go';
import { useServices } from '@/hooks/phone/useServices';
import { useRepository } from '@/hooks/records/useRepository';
import { watchReminders } from '@/lib/reminders/watchReminders';
import { closeSheet, dismissDialog } from '@/lib/stores/overlay.store';
import { noteReminderStatus } from '@/lib/stores/phone.store';

import { useExactTimingOffer } from './useExactTimingOffer';

/** Keeps the phone's reminders in step with the records, and opens the one that is tapped. */
export function useReminderUpkeep(): void {
  const repository = useRepository();
  const { reminders } = useServices();
  useExactTimingOffer();

  useEffect(() => {
    const watch = watchReminders(repository, reminders, noteReminderStatus);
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
