import { contextOf } from '@/lib/changes/changeSet';
import { holdsDamage } from '@/lib/recovery/salvage';
import type { Repository } from '@/lib/storage/repository';

import { openRepository, type LaunchResult, type OpenOptions, type Recovery } from './openRepository';

/**
 * Gives the store one writer for the life of the runtime. Two would remove each other's parts, and Android
 * mounts the app again, with all its old callbacks alive, whenever the text size changes.
 */
export class Launcher {
  private result: LaunchResult | undefined;
  private turn: Promise<unknown> = Promise.resolve();
  private checksFields = false;
  private readonly listeners = new Set<() => void>();

  constructor(private readonly options: OpenOptions) {}

  /** Undefined until the store has been read. */
  current = (): LaunchResult | undefined => this.result;

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Reads the store, unless it is open already. */
  open(): Promise<LaunchResult | undefined> {
    return this.inTurn(async (result) => (result?.state === 'ready' ? result : this.read()));
  }

  /** Carries on with the repository that one of the recovery's choices gives. */
  async recover(choose: (recovery: Recovery) => Promise<Repository>): Promise<void> {
    await this.inTurn(async (result) =>
      result?.state === 'damaged' ? { state: 'ready', repository: await choose(result.recovery) } : result,
    );
  }

  /** Goes to recovery if a damaged record may be what made something fail. */
  async checkAfterFailure(): Promise<void> {
    await this.inTurn(async (result) => {
      if (result?.state !== 'ready' || !holdsDamage(result.repository.records, contextOf(this.options)))
        return result;
      await result.repository.close();
      this.checksFields = true;
      return this.read();
    });
  }

  private read(): Promise<LaunchResult> {
    return openRepository({ ...this.options, checksFields: this.checksFields });
  }

  private inTurn(
    step: (result: LaunchResult | undefined) => Promise<LaunchResult | undefined>,
  ): Promise<LaunchResult | undefined> {
    const done = this.turn.then(async () => {
      this.result = await step(this.result);
      this.listeners.forEach((listener) => listener());
      return this.result;
    });
    this.turn = done.catch(() => undefined);
    return done;
  }
}
