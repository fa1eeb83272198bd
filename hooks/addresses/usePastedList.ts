import { useMemo } from 'react';

import { NO_PARENT } from '@/lib/records/types';
import { keepPasted, useAddressesStore } from '@/lib/stores/addresses.store';

import { useListImport, type ListImport } from './useListImport';

interface PastedImport {
  text: string;
  setText: (text: string) => void;
  list: ListImport;
}

/** The text outlasts a trip back, until it is imported. */
export function usePastedList(territoryId: string | undefined): PastedImport {
  const owner = territoryId ?? NO_PARENT;
  const text =
    useAddressesStore(({ pasted }) => (Object.hasOwn(pasted, owner) ? pasted[owner] : undefined)) ?? '';
  const source = useMemo(() => ({ text, territoryId }), [text, territoryId]);
  const setText = (typed: string): void => keepPasted(owner, typed);
  return { text, setText, list: useListImport(source, () => setText('')) };
}
