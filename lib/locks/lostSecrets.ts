import type { KeyValueStore } from '@/lib/services/keyValue';
import type { SecretStore } from '@/lib/services/locks';

/** The secret was written and never removed, and the phone no longer has it. */
export class LostSecretError extends Error {}

const markOf = (name: string): string => `has-${name}`;

/**
 * When Android resets its keystore, every secret reads as absent, which would switch both locks off unnoticed.
 * So each leaves a mark in the ordinary store, which says only that it exists.
 */
export function noticingLoss(secrets: SecretStore, store: KeyValueStore): SecretStore {
  // A store that cannot be read must not lock a user out of recovery who never chose a lock.
  const isMarked = (name: string): Promise<boolean> =>
    store.multiGet([markOf(name)]).then(
      (entries) => entries.some(([, value]) => value !== null),
      () => false,
    );

  return {
    async read(name) {
      const value = await secrets.read(name);
      if (value === undefined && (await isMarked(name))) throw new LostSecretError();
      return value;
    },
    async write(name, value) {
      await secrets.write(name, value);
      // The lock works without its mark.
      await store.multiSet([[markOf(name), 'true']]).catch(() => undefined);
    },
    async remove(name) {
      await store.multiRemove([markOf(name)]);
      await secrets.remove(name);
    },
  };
}

/** For a `catch` where a lost secret is the same as none. */
export function noneIfLost(error: unknown): undefined {
  if (!(error instanceof LostSecretError)) throw error;
}
