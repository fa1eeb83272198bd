import { noticingLoss } from '@/lib/locks/lostSecrets';
import type { LocationService } from '@/lib/services/location';
import type { Services } from '@/lib/services/services';
import { hidesApp, startErrand, useAppLockStore, whenUnlocked } from '@/lib/stores/appLock.store';

/** Android answers a shared text before its sheet has even opened. */
const SHEET_OPENS_MS = 2000;

type Call = (...args: never[]) => Promise<unknown>;

/** For a call that puts the phone's own screen over the app's. It waits for the lock, and does not trip it. */
function asErrand<C extends Call>(call: C, lingerMs?: number): C {
  const errand: Call = async (...args) => {
    if (useAppLockStore.getState().isLocked) await whenUnlocked();
    const end = startErrand(lingerMs);
    return call(...args).finally(end);
  };
  return errand as C;
}

/** Only the question about permission is an errand. Pocketing the phone while it looks for a pin is not. */
function asErrandIfAsking<C extends Call>(call: C, location: LocationService): C {
  const either: Call = async (...args) => {
    const permission = await location.permission().catch(() => undefined);
    return (permission === 'unasked' ? asErrand(call) : call)(...args);
  };
  return either as C;
}

/** The services as the app uses them, so that no screen has to think about the lock. */
export function underLock(services: Services): Services {
  const { files, reminders, location, lookup, announce } = services;
  return {
    ...services,
    secrets: noticingLoss(services.secrets, services.store),
    files: {
      ...files,
      shareFile: asErrand(files.shareFile),
      shareText: asErrand(files.shareText, SHEET_OPENS_MS),
      pickFile: asErrand(files.pickFile),
    },
    // Android counts its questions about permission as leaving the app.
    reminders: { ...reminders, requestPermission: asErrand(reminders.requestPermission) },
    location: { ...location, currentPosition: asErrandIfAsking(location.currentPosition, location) },
    lookup: location.isNeededForLookup ? asErrandIfAsking(lookup, location) : lookup,
    announce(message) {
      if (!hidesApp(useAppLockStore.getState())) announce(message);
    },
  };
}
