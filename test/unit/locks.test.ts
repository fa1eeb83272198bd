import { underLock } from '@/hooks/lock/underLock';
import { readLockDelay, USUAL_LOCK_DELAY, writeLockDelay } from '@/lib/locks/appLock';
import { readBackupLock, writeBackupLock } from '@/lib/locks/backupLock';
import { LostSecretError } from '@/lib/locks/lostSecrets';
import type { Permission } from '@/lib/services/permission';
import type { Services } from '@/lib/services/services';
import {
  noteLeaving,
  noteOwnerAnswer,
  noteReturning,
  startAppLock,
  useAppLockStore,
} from '@/lib/stores/appLock.store';
import { MemoryStore } from '@/test/support/MemoryStore';
import { openReady } from '@/test/support/repository';

function phone(permission: Permission = 'granted') {
  const keystore = new Map<string, string>();
  const store = new MemoryStore();
  const leaveAndReturn = async () => {
    noteLeaving({ isInBackground: true });
    noteReturning();
  };
  const services = underLock({
    store,
    secrets: {
      read: async (name: string) => keystore.get(name),
      write: async (name: string, value: string) => void keystore.set(name, value),
      remove: async (name: string) => void keystore.delete(name),
    },
    files: {},
    reminders: {},
    location: {
      permission: async () => permission,
      currentPosition: leaveAndReturn,
      isNeededForLookup: true,
    },
    lookup: leaveAndReturn,
  } as unknown as Services);
  return { ...services, keystore, store };
}

test('a keystore that has been reset switches neither lock off', async () => {
  const { secrets, keystore, store } = phone();
  await writeLockDelay(secrets, 0);
  await writeBackupLock(secrets, { code: 'THECODE', state: 'on' });
  await openReady(store);
  expect([...store.values].join()).not.toContain('THECODE');

  keystore.clear();
  expect(await readLockDelay(secrets)).toBe(USUAL_LOCK_DELAY);
  await expect(readBackupLock(secrets)).rejects.toBeInstanceOf(LostSecretError);

  await Promise.all([writeLockDelay(secrets, undefined), writeBackupLock(secrets, undefined)]);
  expect([await readLockDelay(secrets), await readBackupLock(secrets)]).toEqual([undefined, undefined]);
});

test('a store that cannot be read switches no lock on', async () => {
  const { secrets, store } = phone();
  store.faultAt = () => 'fail';
  expect(await readLockDelay(secrets)).toBeUndefined();
});

test.each([
  ['granted', true],
  ['unasked', false],
] as const)(
  'leaving while a pin is being found, with location %s: locks is %s',
  async (permission, locks) => {
    const { location, lookup } = phone(permission);
    for (const find of [location.currentPosition, () => lookup('3 Elm Street')]) {
      startAppLock(0);
      noteOwnerAnswer('recognised');
      await find();
      expect(useAppLockStore.getState().isLocked).toBe(locks);
    }
  },
);
