import { useSwitches } from '@/dev/switches';
import type { Services } from '@/lib/services/services';
import { fixedLookup } from '@/test/support/fixedLookup';

import { BrowserDateInput } from './BrowserDateInput';
import { browserCipher } from './browserCipher';
import { browserFiles } from './browserFiles';
import { askForOwner, browserSecrets } from './browserLocks';
import { browserStore } from './browserStore';
import { recordedReminders } from './recordedReminders';
import { TilelessMap } from './TilelessMap';

const HERE = { lat: 51.5025, lng: -0.098 };

export const standInServices: Services = {
  store: browserStore,
  secrets: browserSecrets,
  cipher: browserCipher,
  checkOwner: askForOwner,
  // A browser has no app switcher.
  hideInSwitcher: () => () => undefined,
  newId: () => crypto.randomUUID(),
  files: browserFiles,
  reminders: recordedReminders,
  location: {
    permission: async () => (useSwitches.getState().denyLocation ? 'denied' : 'granted'),
    currentPosition: async () => (useSwitches.getState().denyLocation ? 'denied' : HERE),
  },
  lookup: async (addressText) =>
    useSwitches.getState().offline || !navigator.onLine ? null : fixedLookup(addressText),
  openLink: browserFiles.shareText,
  haptics: { tick: () => report('haptic', 'tick'), alarm: () => report('haptic', 'alarm') },
  announce: (message) => report('announce', message),
  useIsOnline: () => !useSwitches(({ offline }) => offline) && navigator.onLine,
  useFontScale: () => (useSwitches(({ largeText }) => largeText) ? 2 : 1),
  MapCanvas: TilelessMap,
  DateInput: BrowserDateInput,
};

/** What a browser cannot do becomes an event on `window`, for tests to listen to. */
function report(kind: 'haptic' | 'announce', detail: string): void {
  window.dispatchEvent(new CustomEvent(kind, { detail }));
}
