import type { ListFile } from '@/lib/addresses/source';

import { createErasableStore } from './erasableStore';

interface AddressesState {
  /** The list that is waiting for the user's answer. */
  file?: ListFile;
  /** Counts the files that have been offered. */
  offers: number;
  /** By territory id. It is no draft, since pasted cells may hold names and phones, which are never stored. */
  pasted: Readonly<Record<string, string>>;
}

export const useAddressesStore = createErasableStore<AddressesState>({ offers: 0, pasted: {} });

export function offerListFile(file: ListFile): void {
  useAddressesStore.setState(({ offers }) => ({ file, offers: offers + 1 }));
}

export function dropListFile(file: ListFile): void {
  useAddressesStore.setState((state) => (state.file === file ? { file: undefined } : state));
}

export function keepPasted(territoryId: string, text: string): void {
  useAddressesStore.setState(({ pasted }) => ({ pasted: { ...pasted, [territoryId]: text } }));
}
