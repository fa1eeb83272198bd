import type { SecretStore } from '@/lib/services/locks';
import { withTimeLimit } from '@/lib/services/timeLimit';

const SECRET_NAME = 'app-lock';
const READ_LIMIT_MS = 10_000;
/** Time enough to find a file or write the mail that goes with one. After that, the user has gone elsewhere. */
const ERRAND_MINUTES = 10;

const LOCK_DELAYS = [0, 1, 5, 15] as const;
/** The minutes away after which the app locks. */
export type LockDelay = (typeof LOCK_DELAYS)[number];
/** Long enough to pocket the phone between two doors. */
export const USUAL_LOCK_DELAY: LockDelay = 5;

/** Undefined if the lock is off. A setting that cannot be read counts as on, since the owner can always get in. */
export async function readLockDelay(secrets: SecretStore): Promise<LockDelay | undefined> {
  const text = await withTimeLimit(READ_LIMIT_MS, secrets.read(SECRET_NAME)).catch(() => '');
  if (text === undefined) return undefined;
  return LOCK_DELAYS.find((delay) => String(delay) === text) ?? USUAL_LOCK_DELAY;
}

export function writeLockDelay(secrets: SecretStore, delay: LockDelay | undefined): Promise<void> {
  return delay === undefined ? secrets.remove(SECRET_NAME) : secrets.write(SECRET_NAME, String(delay));
}

export interface Absence {
  /** The app itself sent the user away, to share or pick a file or to answer the phone's question. */
  isErrand: boolean;
  hasOutlasted: (delay: LockDelay) => boolean;
}

export function startAbsence(isErrand: boolean): Absence {
  const byCalendar = Date.now();
  const byUptime = performance.now();
  return {
    isErrand,
    hasOutlasted(delay) {
      // The calendar can be set back, and uptime stands still while the phone sleeps, so neither is enough.
      const minutes = Math.max(Math.abs(Date.now() - byCalendar), performance.now() - byUptime) / 60_000;
      return minutes >= delay + (isErrand ? ERRAND_MINUTES : 0);
    },
  };
}
