import { fireEvent, screen } from '@testing-library/react-native';

import { nativeMap } from '@/test/native/maps';
import { HERE, place } from '@/test/native/mapsAndLocation';
import { isAndroid, launch, NOW, whileAway } from '@/test/native/phone';
import { system } from '@/test/native/system';
import { isShown, press, see, settle, wait } from '@/test/native/user';
import { aPerson, elmStreet } from '@/test/support/fixtures';

const OFFLINE = 'Map unavailable offline';

const maps = () => screen.queryAllByTestId('native-map', { includeHiddenElements: true });
const markers = () => maps()[0].findAll(({ type }) => String(type) === 'Marker');
const markerTitles = () =>
  markers()
    .map(({ props }) => props.title)
    .sort();
const send = (event: string, ...details: unknown[]) => settle(() => fireEvent(maps()[0], event, ...details));

async function openMap() {
  const returnVisits = [
    aPerson('h1', { personLabel: 'Ana', lat: 51.5, lng: -0.1, nextVisitAt: NOW }),
    aPerson('h2', { personLabel: 'Tom', lat: 51.51, lng: -0.11 }),
  ];
  await launch({ ...elmStreet(), returnVisits });
  expect(maps()).toEqual([]);
  await press('Map');
}

test('there is one map, only while its tab is in view, and it opens again where it was left', async () => {
  await openMap();
  expect(maps().map(({ props }) => props)).toMatchObject([{ provider: 'google', toolbarEnabled: false }]);
  nativeMap.moves.length = 0;
  const region = { latitude: 48, longitude: 2, latitudeDelta: 0.02, longitudeDelta: 0.01 };
  await send('regionChangeComplete', region, { isGesture: true });
  expect(nativeMap.moves).toEqual([]);

  await press('Territories');
  expect(maps()).toEqual([]);
  await wait(20_000);
  await press('Map');
  expect(maps().map(({ props }) => props.initialRegion)).toMatchObject([
    {
      latitude: expect.closeTo(48, 4),
      longitude: expect.closeTo(2, 4),
      longitudeDelta: expect.closeTo(0.01, 4),
    },
  ]);
  expect(isShown(OFFLINE)).toBe(false);
});

test('a map is not called offline for being in the background or on the move, only for never loading on Android', async () => {
  await openMap();
  await whileAway(() => wait(20_000));
  await send('regionChangeStart');
  await wait(20_000);
  expect(isShown(OFFLINE)).toBe(false);

  await send('regionChangeComplete', maps()[0].props.initialRegion, { isGesture: false });
  await wait(10_000);
  expect(isShown(OFFLINE)).toBe(isAndroid);
  await send('mapLoaded');
  expect(isShown(OFFLINE)).toBe(false);
});

test('offline, the pins show and open their cards, and none is left behind as they change', async () => {
  place.isOnline = false;
  await openMap();
  await see(OFFLINE);
  expect(markerTitles()).toEqual(['Ana', 'Tom']);

  await settle(() => fireEvent.press(markers()[0]));
  await send('press', { nativeEvent: { action: 'marker-press', coordinate: HERE } });
  await see('Ana');
  await send('press', { nativeEvent: { coordinate: HERE } });
  expect([isShown('Ana'), nativeMap.strandedChildren]).toEqual([false, 0]);
});

test('a map that is not ready still shows its pins, and catches up once it is', async () => {
  nativeMap.getsReady = false;
  await openMap();
  await press('My position');
  await wait(2000);
  await press('Pin: Ana');
  await see('Ana');

  await send('mapReady');
  expect(screen.queryByLabelText('Pin: Ana')).toBeNull();
  expect([markerTitles(), nativeMap.moves.length]).toEqual([['Ana', 'Tom', 'You are here'], 1]);
});

test('the position is asked for only on request, and a refusal leads to Settings', async () => {
  Object.assign(place, { permission: 'undetermined', allows: false });
  await openMap();
  expect(place.questions).toBe(0);
  await press('My position', 'Open Settings');
  expect([place.questions, system.opened, markerTitles()]).toEqual([1, ['app settings'], ['Ana', 'Tom']]);
});

test('Maps hands the phone one pin or one address, and nothing about the person', async () => {
  const returnVisits = [
    aPerson('h1', { personLabel: 'Ana', lat: 51.5, lng: -0.1, nextVisitAt: NOW }),
    aPerson('h2', { personLabel: 'Tom', nextVisitAt: NOW }),
  ];
  await launch({ ...elmStreet(), returnVisits }, 'doorbook:///plan?day=2027-01-07');
  await press('Maps, Ana', 'Maps, Tom');
  const start = isAndroid ? 'geo:0,0?q=' : 'maps://?q=';
  expect(system.opened).toEqual([`${start}51.500000,-0.100000`, `${start}2%20Elm%20Street`]);
});
