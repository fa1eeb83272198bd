import { groupBy } from '@/lib/basics/groupBy';
import { finish, finishGently } from '@/lib/basics/steps';
import type { Change } from '@/lib/changes/changeSet';
import { COLLECTIONS, perCollection } from '@/lib/records/tree';
import type { Collection } from '@/lib/records/types';
import type { KeyValueStore } from '@/lib/services/keyValue';

import { garbledPartsToForget } from './garbledParts';
import { partKey, ROOT_KEY, STORAGE_VERSION, type Part, type Root } from './layout';
import { rewriteParts, type CollectionParts } from './rewriteParts';

const MANY_CHANGES = 10_000;

export interface StoredState {
  /** The root as stored, to put back when a save fails. Absent if there is none worth keeping. */
  rootText?: string;
  next: number;
  parts: readonly Part[];
  unread: readonly string[];
  /** Keys that may be removed once a root that does not list them is certain to be stored. */
  leftovers: readonly string[];
}

/** Writes changes so that the store holds the old records or the new ones at every step. One call at a time. */
export class PartWriter {
  private collections: Record<Collection, CollectionParts>;
  private rootText: string | undefined;
  private next: number;
  private unread: readonly string[];
  private leftovers: readonly string[];

  constructor(
    private readonly store: KeyValueStore,
    state: StoredState,
  ) {
    this.collections = splitByCollection(state.parts);
    this.rootText = state.rootText;
    this.next = state.next;
    this.unread = state.unread;
    this.leftovers = state.leftovers;
  }

  get hasUnreadParts(): boolean {
    return this.unread.length > 0;
  }

  async write(changes: readonly Change[]): Promise<void> {
    const collections = { ...this.collections };
    // Android stops timers in the background, so only a save as large as an import may pause.
    const run = changes.length > MANY_CHANGES ? finishGently : finish;
    const entries: [string, string][] = [];
    const replacedKeys: string[] = [];
    for (const [collection, own] of groupBy(changes, (change) => change.collection)) {
      const rewrite = await run(rewriteParts(collection, collections[collection], own, () => this.next++));
      collections[collection] = rewrite.after;
      entries.push(...rewrite.entries);
      replacedKeys.push(...rewrite.replacedKeys);
    }

    const forgotten =
      this.unread.length > 0 ? await garbledPartsToForget(this.store, this.unread, changes) : [];
    const unread = this.unread.filter((key) => !forgotten.includes(key));
    await this.commit(entries, { parts: perCollection((name) => collections[name].serials), unread });
    this.collections = collections;
    this.unread = unread;
    await this.sweep(replacedKeys.concat(forgotten));
  }

  async erase(): Promise<void> {
    const everything = COLLECTIONS.flatMap((collection) =>
      this.collections[collection].parts.map(partKey),
    ).concat(this.unread);
    await this.commit([], { parts: {}, unread: [] });
    this.collections = splitByCollection([]);
    this.unread = [];
    await this.sweep(everything);
  }

  private async commit(entries: [string, string][], contents: Pick<Root, 'parts' | 'unread'>): Promise<void> {
    const newKeys = entries.map(([key]) => key);
    try {
      if (entries.length > 0) await this.store.multiSet(entries);
    } catch (error) {
      await this.remove(newKeys);
      throw error;
    }

    const rootText = JSON.stringify({
      version: STORAGE_VERSION,
      next: this.next,
      ...contents,
    } satisfies Root);
    try {
      await this.store.multiSet([[ROOT_KEY, rootText]]);
    } catch (error) {
      // The root may have landed all the same, so its parts stay unless the previous one is back.
      if (await this.restoreRoot()) await this.remove(newKeys);
      else this.leftovers = this.leftovers.concat(newKeys);
      throw error;
    }
    this.rootText = rootText;
  }

  private async restoreRoot(): Promise<boolean> {
    if (this.rootText === undefined) return false;
    try {
      await this.store.multiSet([[ROOT_KEY, this.rootText]]);
      return true;
    } catch {
      return false;
    }
  }

  private sweep(replaced: readonly string[]): Promise<void> {
    const keys = this.leftovers.concat(replaced);
    this.leftovers = [];
    return this.remove(keys);
  }

  /** A failure only wastes space: the next save or launch tries again. */
  private async remove(keys: readonly string[]): Promise<void> {
    try {
      if (keys.length > 0) await this.store.multiRemove(keys);
    } catch {
      this.leftovers = this.leftovers.concat(keys);
    }
  }
}

function splitByCollection(parts: readonly Part[]): Record<Collection, CollectionParts> {
  return perCollection((collection) => {
    const own = parts.filter((part) => part.collection === collection);
    return { parts: own, serials: own.map(({ serial }) => serial) };
  });
}
