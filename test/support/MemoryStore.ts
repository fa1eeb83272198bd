import type { KeyValueStore } from '@/lib/services/keyValue';

const ANDROID_VALUE_LIMIT = 2 * 1024 * 1024;

export interface Step {
  /** Counts from 0 over the store's life. */
  index: number;
  operation: 'keys' | 'get' | 'set' | 'remove';
  key?: string;
}

/** `fail` does nothing, `fail-but-land` reports failure after doing it, and `kill` fails every later step too. */
export type Fault = 'fail' | 'fail-but-land' | 'kill';

/** AsyncStorage with the worst of both phones: no atomic writes, unreadable big values, and a fault at any key. */
export class MemoryStore implements KeyValueStore {
  steps = 0;
  faultAt: (step: Step) => Fault | undefined = () => undefined;
  /** Awaited before each write, to make the store slow. */
  pause: (() => Promise<void>) | undefined;
  private killed = false;
  private readonly wanted: string[] = [];
  private batch: ReturnType<KeyValueStore['multiGet']> | undefined;

  constructor(readonly values = new Map<string, string>()) {}

  /** What the next launch would find. */
  afterRestart(): MemoryStore {
    return new MemoryStore(new Map(this.values));
  }

  async getAllKeys() {
    return this.step('keys', undefined, () => [...this.values.keys()]);
  }

  /** As in AsyncStorage, calls made together are one read, and fail together. */
  async multiGet(keys: readonly string[]) {
    this.wanted.push(...keys);
    this.batch ??= Promise.resolve().then(() => {
      this.batch = undefined;
      return this.read(this.wanted.splice(0));
    });
    return (await this.batch).filter(([key]) => keys.includes(key));
  }

  private read(keys: readonly string[]) {
    return keys.map((key) =>
      this.step('get', key, () => {
        const value = this.values.get(key) ?? null;
        const mayBeTooBig = value !== null && value.length * 3 > ANDROID_VALUE_LIMIT;
        if (mayBeTooBig && Buffer.byteLength(value) > ANDROID_VALUE_LIMIT) throw new Error('Row too big');
        return [key, value] as const;
      }),
    );
  }

  async multiSet(entries: [string, string][]) {
    await this.pause?.();
    for (const [key, value] of entries) this.step('set', key, () => this.values.set(key, value));
  }

  async multiRemove(keys: readonly string[]) {
    for (const key of keys) this.step('remove', key, () => this.values.delete(key));
  }

  private step<T>(operation: Step['operation'], key: string | undefined, perform: () => T): T {
    const fault = this.killed ? 'kill' : this.faultAt({ index: this.steps++, operation, key });
    if (!fault) return perform();
    if (fault === 'fail-but-land') perform();
    this.killed = fault === 'kill';
    throw new Error(`The store failed to ${operation}`);
  }
}
