import { create } from 'zustand';

import { startAbsence, type Absence, type LockDelay } from '@/lib/locks/appLock';
import type { OwnerAnswer } from '@/lib/services/locks';

interface AppLockState {
  /** Undefined while the lock is off. */
  delay?: LockDelay;
  isLocked: boolean;
  /** In the app switcher, or behind another app. */
  isAway: boolean;
  /** Counts the user's returns to a locked app, at each of which the phone asks for its owner. */
  arrivals: number;
  hasNoPasscode: boolean;
}

export const useAppLockStore = create<AppLockState>(() => ({
  isLocked: false,
  isAway: false,
  arrivals: 0,
  hasNoPasscode: false,
}));

export function hidesApp({ delay, isLocked, isAway }: AppLockState): boolean {
  return isLocked || (isAway && delay !== undefined);
}

let absence: Absence | undefined;
let errands: { endsAt: number }[] = [];

const isUnderWay = ({ endsAt }: { endsAt: number }): boolean => performance.now() < endsAt;

export function startAppLock(delay: LockDelay | undefined): void {
  absence = undefined;
  errands = [];
  useAppLockStore.setState({ delay, isLocked: delay !== undefined, isAway: false });
}

export function noteLockDelay(delay: LockDelay | undefined): void {
  useAppLockStore.setState({ delay });
}

/** iOS reports the app switcher, and its own questions, as a state short of the background. */
export function noteLeaving({ isInBackground }: { isInBackground: boolean }): void {
  if (isInBackground) absence ??= startAbsence(errands.some(isUnderWay));
  useAppLockStore.setState({ isAway: true });
}

export function noteReturning(): void {
  const ended = absence;
  absence = undefined;
  useAppLockStore.setState(({ delay, isLocked, arrivals }) => {
    // Coming back from a cancelled passcode screen is no arrival, or it would open again for ever.
    const locks = ended && delay !== undefined && (isLocked ? !ended.isErrand : ended.hasOutlasted(delay));
    return locks ? { isAway: false, isLocked: true, arrivals: arrivals + 1 } : { isAway: false };
  });
}

/** A phone without a passcode can recognise nobody, and that must not lock its owner out. */
export function noteOwnerAnswer(answer: OwnerAnswer): void {
  if (answer !== 'refused')
    useAppLockStore.setState({ isLocked: false, hasNoPasscode: answer === 'no_passcode' });
}

/** Leaving the app now is the app's own doing. Returns how to end that, which takes `lingerMs` more. */
export function startErrand(lingerMs = 0): () => void {
  const errand = { endsAt: Infinity };
  errands = [...errands.filter(isUnderWay), errand];
  return () => {
    errand.endsAt = performance.now() + lingerMs;
  };
}

export function whenUnlocked(): Promise<void> {
  return new Promise((resolve) => {
    const check = (): void => {
      if (useAppLockStore.getState().isLocked) return;
      stop();
      resolve();
    };
    const stop = useAppLockStore.subscribe(check);
    check();
  });
}
