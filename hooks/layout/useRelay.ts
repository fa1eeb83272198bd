import { useLayoutEffect, useState } from 'react';
import { createStore, type StoreApi } from 'zustand';

/** Passes a value to the rows of a list without drawing the list again. */
export function useRelay<T extends object>(value: T): StoreApi<T> {
  const [store] = useState(() => createStore(() => value));
  useLayoutEffect(() => store.setState(value), [store, value]);
  return store;
}
