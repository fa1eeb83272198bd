import { create, type StoreApi, type UseBoundStore } from 'zustand';

const resets: (() => void)[] = [];

/** A store that holds or points at records, so that erasing them must empty it too. */
export function createErasableStore<State extends object>(initial: State): UseBoundStore<StoreApi<State>> {
  const store = create<State>(() => initial);
  resets.push(() => store.setState(initial, true));
  return store;
}

export function resetErasableStores(): void {
  resets.forEach((reset) => reset());
}
