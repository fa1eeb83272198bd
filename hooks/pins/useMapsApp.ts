import { Platform } from 'react-native';

import { useServices } from '@/hooks/phone/useServices';
import { useRecords } from '@/hooks/records/useRecords';
import { lookupAddress } from '@/lib/map/lookupAddress';
import { mapsLink } from '@/lib/map/mapsLink';
import { coordinatesOf, placeOf } from '@/lib/places/address';
import type { ReturnVisit } from '@/lib/records/types';
import { tell } from '@/lib/stores/overlay.store';

/** Shows where someone lives in the phone's own maps app. Undefined if they have neither pin nor address. */
export function useMapsApp(person: ReturnVisit): (() => Promise<void>) | undefined {
  const { openLink } = useServices();
  const where = useRecords((records) => {
    const house = records.get('houses', person.houseId);
    return (
      coordinatesOf(person) ?? coordinatesOf(house) ?? (house && lookupAddress(placeOf(records, house.id)))
    );
  });
  if (!where) return undefined;
  return () =>
    openLink(mapsLink(where, Platform.OS)).catch(() =>
      tell('No maps app', 'Install a maps app on this phone, then try again.'),
    );
}
