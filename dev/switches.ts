import { create } from 'zustand';
import { persist } from 'zustand/middleware';

export const SWITCH_LABELS = {
  offline: 'Offline',
  denyReminders: 'Deny notifications',
  lateReminders: 'Late reminders, as on Android 14 (after a reload)',
  denyLocation: 'Deny location',
  refuseOwner: 'Refuse face, fingerprint and passcode',
  noPasscode: 'No passcode on the phone',
  slowLookup: 'Slow lookup',
  failWrites: 'Fail writes',
  slowWrites: 'Slow writes',
  largeText: 'Twice the text size',
};

export type Switches = Partial<Record<keyof typeof SWITCH_LABELS, boolean>>;

export const useSwitches = create<Switches>()(persist(() => ({}), { name: 'doorbook-switches' }));

export const usePanelIsOpen = create<boolean>(() => false);
