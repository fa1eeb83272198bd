import { useSwitches } from '@/dev/switches';
import type { Services } from '@/lib/services/services';

import { BrowserDateInput } from './BrowserDateInput';
import { browserCipher } from './browserCipher';
import { browserFiles } from './browserFiles';
import { askForOwner, browserSecrets } from './browserLocks';
import { browserStore } from './browserStore';
import { fixedLocation, switchedLookup } from './fixedLocation';
import { recordedReminders } from './recordedReminders';
import { TilelessMap } from './TilelessMap';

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
  location: fixedLocation,
  lookup: switchedLookup,
  openLink: browserFiles.shareText,
  haptics: { tick: () => report('haptic', 'tick'), alarm: () => report('haptic', 'alarm') },
  announce: (message) => report('announce', message),
  readClockSettings: () => ({ timeZone: new Intl.DateTimeFormat().resolvedOptions().timeZone }),
  useIsOnline: () => !useSwitches(({ offline }) => offline) && navigator.onLine,
  useFontScale: () => (useSwitches(({ largeText }) => largeText) ? 2 : 1),
  MapCanvas: TilelessMap,
  DateInput: BrowserDateInput,
};

/** What a browser cannot do becomes an event on `window`, for tests to listen to. */
function report(kind: 'haptic' | 'announce', detail: string): void {
  window.dispatchEvent(new CustomEvent(kind, { detail }));
}
