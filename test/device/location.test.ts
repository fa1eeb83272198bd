import * as Location from 'expo-location';
import { Platform } from 'react-native';

import { deviceLocation, deviceLookup } from '@/lib/device/location';

const native = Location as unknown as Record<keyof typeof Location, jest.Mock>;
const COORDS = { latitude: 51.5, longitude: -0.1 };
const FOUND = { lat: 51.5, lng: -0.1 };

const after = (delay: number, value: unknown) => () =>
  new Promise((resolve) => setTimeout(resolve, delay, value));
const hangs = () => new Promise(() => undefined);
const throws = () => Promise.reject(new Error('Offline'));

async function resultBy(limit: number, work: Promise<unknown>) {
  await jest.advanceTimersByTimeAsync(limit);
  return Promise.race([work, 'still waiting']);
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  native.getForegroundPermissionsAsync.mockResolvedValue({ granted: true });
});

test.each([
  ['is slow', after(7900, [COORDS]), FOUND],
  ['finds nothing', after(10, []), null],
  ['hangs', hangs, null],
  ['throws', throws, null],
])('a lookup that %s ends within 8 seconds', async (_name, geocode, result) => {
  native.geocodeAsync.mockImplementation(geocode);
  expect(await resultBy(8000, deviceLookup('3 Elm Street, Eastwick'))).toEqual(result);
});

test.each([
  ['is slow', after(14_900, { coords: COORDS }), FOUND],
  ['is only approximate', after(10, { coords: { ...COORDS, accuracy: 2000 } }), 'unavailable'],
  ['hangs', hangs, 'unavailable'],
  ['throws', throws, 'unavailable'],
])('a position that %s ends within 15 seconds', async (_name, locate, result) => {
  native.getCurrentPositionAsync.mockImplementation(locate);
  expect(await resultBy(15_000, deviceLocation.currentPosition())).toEqual(result);
});

test.each([
  ['ios', FOUND],
  ['android', null],
] as const)(
  'with permission denied on %s, no position is read and a lookup gives %j',
  async (system, result) => {
    jest.replaceProperty(Platform, 'OS', system);
    native.getForegroundPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });
    native.requestForegroundPermissionsAsync.mockResolvedValue({ granted: false });
    native.geocodeAsync.mockResolvedValue([COORDS]);
    expect(await deviceLocation.currentPosition()).toBe('denied');
    expect(native.getCurrentPositionAsync).not.toHaveBeenCalled();
    expect(await deviceLookup('3 Elm Street')).toEqual(result);
  },
);
