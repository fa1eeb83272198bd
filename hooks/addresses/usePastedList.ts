import { useMemo } from 'react';
import { Keyboard } from 'react-native';

import { NO_PARENT } from '@/lib/records/types';
import { keepPasted, useAddressesStore } from '@/lib/stores/addresses.store';

import { useListImport, type ListImport } from './useListImport';

/** More than a keyboard's suggestion adds at once. */
const LONGEST_TYPED = 20;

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
  const setText = (typed: string): void => {
    // After a paste, the keyboard would only hide the preview.
    if (typed.length - text.length > LONGEST_TYPED) Keyboard.dismiss();
    keepPasted(owner, typed);
  };
  return { text, setText, list: useListImport(source, () => setText('')) };
}
