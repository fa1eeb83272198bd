import * as Location from 'expo-location';
import { useNetworkState } from 'expo-network';
import { Platform } from 'react-native';

// A test file that imports this runs a build with map keys, on a phone whose location it can set.

const fresh = () => ({
  isOnline: true,
  permission: 'granted' as 'granted' | 'undetermined' | 'refused once' | 'denied',
  /** What the user says if asked. */
  allows: true,
  questions: 0,
  lookupMs: 0,
  lookedUp: [] as string[],
});

export const place = fresh();
export const HERE = { latitude: 51.5025, longitude: -0.098 };
export const FOUND = { latitude: 51.501, longitude: -0.1 };

const native = Location as unknown as Record<keyof typeof Location, jest.Mock>;

const permission = async () => ({
  granted: place.permission === 'granted',
  canAskAgain: place.permission !== 'denied',
});

function ask() {
  place.questions++;
  const isFinal = Platform.OS === 'ios' || place.permission === 'refused once';
  if (place.allows) place.permission = 'granted';
  else place.permission = isFinal ? 'denied' : 'refused once';
  return permission();
}

async function geocode(address: string) {
  if (Platform.OS === 'android' && place.permission !== 'granted') throw new Error('Not authorized');
  place.lookedUp.push(address);
  await new Promise((resolve) => setTimeout(resolve, place.lookupMs));
  if (!place.isOnline) throw new Error('Network unavailable');
  return [FOUND];
}

beforeEach(() => {
  Object.assign(place, fresh());
  Object.assign(process.env, { EXPO_PUBLIC_MAPS_KEY_ANDROID: 'key', EXPO_PUBLIC_MAPS_KEY_IOS: 'key' });
  jest.mocked(useNetworkState).mockImplementation(() => ({ isConnected: place.isOnline }));
  native.getForegroundPermissionsAsync.mockImplementation(permission);
  native.requestForegroundPermissionsAsync.mockImplementation(ask);
  native.getCurrentPositionAsync.mockResolvedValue({ coords: HERE });
  native.geocodeAsync.mockImplementation(geocode);
});
