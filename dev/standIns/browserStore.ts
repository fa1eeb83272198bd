import { delMany, getMany, keys, setMany } from 'idb-keyval';

import { useSwitches } from '@/dev/switches';
import type { KeyValueStore } from '@/lib/services/keyValue';

const SLOW_WRITE_MS = 60;

/** On IndexedDB, because a browser's AsyncStorage is too small for the large samples. */
export const browserStore: KeyValueStore = {
  getAllKeys: () => keys<string>(),
  async multiGet(wanted) {
    const values = await getMany<string | undefined>([...wanted]);
    return wanted.map((key, index) => [key, values[index] ?? null]);
  },
  async multiSet(entries) {
    const { slowWrites, failWrites } = useSwitches.getState();
    if (slowWrites) await new Promise((resolve) => setTimeout(resolve, SLOW_WRITE_MS));
    if (failWrites) throw new Error('Writes are switched to fail.');
    await setMany(entries);
  },
  multiRemove: (unwanted) => delMany([...unwanted]),
};
