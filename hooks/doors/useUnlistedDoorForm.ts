import { useFocusEffect } from 'expo-router';
import { useCallback, useRef } from 'react';

import { goTo } from '@/hooks/navigation/go';
import { useRepository } from '@/hooks/records/useRepository';
import { useSave } from '@/hooks/records/useSave';
import { addHouses } from '@/lib/actions/houses';
import { isEmptyHouse } from '@/lib/actions/otherCalls';
import { streetAddress } from '@/lib/places/address';
import type { Street } from '@/lib/records/types';
import { addedIds } from '@/lib/storage/repository';
import { useUnstoredDrafts } from '@/lib/stores/drafts.store';

/** `onUnlisted` is called if the door does not end up on the street. */
type OpenForm = (number: string, onUnlisted: () => void) => Promise<void>;

/**
 * Opens the visit form for a door that is not listed yet. The house comes first, since the form's draft must belong
 * to one, and it goes again if the form is left blank.
 */
export function useUnlistedDoorForm(street: Street): OpenForm {
  const { records } = useRepository();
  const save = useSave();
  const onReturn = useRef<() => void>(undefined);
  useFocusEffect(
    useCallback(() => {
      onReturn.current?.();
      onReturn.current = undefined;
    }, []),
  );

  return async (number, onUnlisted) => {
    const address = streetAddress({ house: { number }, street });
    const listing = await save(addHouses(street.id, [{ number }]), { subject: address });
    const [houseId] = listing ? addedIds(listing, 'houses') : [];
    if (!listing || !houseId) return onUnlisted();

    onReturn.current = () => {
      const hasUnstoredText = useUnstoredDrafts.getState().drafts.some(({ ownerId }) => ownerId === houseId);
      if (hasUnstoredText || !isEmptyHouse(records, houseId)) return;
      void save(listing.undo, { subject: `Removing ${address}` });
      onUnlisted();
    };
    goTo('/visit/new', { houseId });
  };
}
