import { create } from 'zustand';

import { usePanelIsOpen, useSwitches } from '@/dev/switches';
import { currentInstant } from '@/lib/basics/instants';
import type { Permission } from '@/lib/services/permission';
import type { Reminder, ReminderService } from '@/lib/services/reminders';

interface ReminderLog {
  scheduled: readonly Reminder[];
  calls: readonly string[];
  /** The reminder whose banner is showing. */
  fired?: Reminder;
}

export const useReminderLog = create<ReminderLog>(() => ({ scheduled: [], calls: [] }));

const listeners = new Set<(returnVisitId: string) => void>();
const permission = async (): Promise<Permission> =>
  useSwitches.getState().denyReminders ? 'denied' : 'granted';

const openPanel = async (): Promise<void> => usePanelIsOpen.setState(true);

function record(call: string, id: string, added: Reminder[]): void {
  useReminderLog.setState(({ scheduled, calls }) => ({
    scheduled: [...scheduled.filter((other) => other.id !== id), ...added],
    calls: [...calls, `${call} ${id}`],
  }));
}

export function fireDueReminder(): void {
  const fired = useReminderLog.getState().scheduled.find(({ at }) => at <= currentInstant());
  if (!fired) return;
  record('fire', fired.id, []);
  useReminderLog.setState({ fired });
}

export function openReminder({ returnVisitId }: Reminder): void {
  useReminderLog.setState({ fired: undefined });
  listeners.forEach((listener) => listener(returnVisitId));
}

export const recordedReminders: ReminderService = {
  permission,
  requestPermission: permission,
  openSystemSettings: openPanel,
  ...(useSwitches.getState().lateReminders && { isLateByDefault: true, openExactAlarmSettings: openPanel }),
  scheduled: async () => [...useReminderLog.getState().scheduled],
  schedule: async (reminder) => record('schedule', reminder.id, [reminder]),
  cancel: async (id) => record('cancel', id, []),
  onOpened(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
};
