import * as Location from 'expo-location';
import { Linking, Platform } from 'react-native';

import type { AddressLookup, LocationService } from '@/lib/services/location';
import { withTimeLimit } from '@/lib/services/timeLimit';

const LOOKUP_LIMIT_MS = 8_000;
const POSITION_LIMIT_MS = 15_000;
/** With only an approximate location allowed, the pin would land streets away. */
const ROUGHEST_FIX_METRES = 100;

async function isAllowed(): Promise<boolean> {
  const { granted, canAskAgain } = await Location.getForegroundPermissionsAsync();
  return granted || (canAskAgain && (await Location.requestForegroundPermissionsAsync()).granted);
}

export const deviceLocation: LocationService = {
  async permission() {
    const { granted, canAskAgain } = await Location.getForegroundPermissionsAsync();
    if (granted) return 'granted';
    return canAskAgain ? 'unasked' : 'denied';
  },

  async currentPosition() {
    try {
      if (!(await isAllowed())) return 'denied';
      const finding = Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High });
      const { coords } = await withTimeLimit(POSITION_LIMIT_MS, finding);
      if ((coords.accuracy ?? 0) > ROUGHEST_FIX_METRES) return 'unavailable';
      return { lat: coords.latitude, lng: coords.longitude };
    } catch {
      return 'unavailable';
    }
  },

  openSettings: () => Linking.openSettings(),

  // Android's geocoder needs the permission, although it reads no location.
  get isNeededForLookup() {
    return Platform.OS === 'android';
  },
};

export const deviceLookup: AddressLookup = async (addressText) => {
  try {
    if (deviceLocation.isNeededForLookup && !(await isAllowed())) return null;
    const [found] = await withTimeLimit(LOOKUP_LIMIT_MS, Location.geocodeAsync(addressText));
    return found ? { lat: found.latitude, lng: found.longitude } : null;
  } catch {
    return null;
  }
};
