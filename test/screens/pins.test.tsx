import { fireEvent, screen } from '@testing-library/react-native';

import { coordinatesOf } from '@/lib/places/address';
import { FOUND, place } from '@/test/native/mapsAndLocation';
import { isAndroid, launch, stored, whileAway } from '@/test/native/phone';
import { system } from '@/test/native/system';
import { field, isShown, press, see, settle, type, wait } from '@/test/native/user';
import { aPerson, elmStreet } from '@/test/support/fixtures';

const PIN = { lat: FOUND.latitude, lng: FOUND.longitude };
const LOCATION_OFF = 'Location is off for Doorbook';

function editPerson() {
  const records = { ...elmStreet(), returnVisits: [aPerson('h3', { id: 'man' })] };
  Object.assign(records.houses[2], { lat: 1, lng: 2 });
  return launch(records, 'doorbook:///return-visit/man/edit');
}

async function addPerson() {
  await launch(elmStreet());
  await press('Return Visits', 'Add return visit');
  await type('Person label', 'Ana');
  await type('Street name', 'Elm Street');
  await type('House number', '3');
}

test('with location denied, the form says so, offers only what can work, and recovers after Settings', async () => {
  place.permission = 'denied';
  await editPerson();
  await see(LOCATION_OFF);
  expect(['Use current location', 'Look up address', /can still look up/].map(isShown)).toEqual([
    false,
    !isAndroid,
    !isAndroid,
  ]);

  await press('Use house location');
  await see('Pinned at the house');
  await press('Remove pin', 'Place pin');
  await settle(() =>
    fireEvent.press(screen.getByTestId('native-map'), { nativeEvent: { coordinate: FOUND } }),
  );
  await see('Pinned on the map');

  await press('Open Settings');
  expect(system.opened).toEqual(['app settings']);
  await whileAway(() => (place.permission = 'granted'));
  await press('Use current location');
  await see('Pinned where you are');
  expect(isShown(LOCATION_OFF)).toBe(false);
});

test('only Android asks for location to look up an address, and a refusal is not blamed on the address', async () => {
  Object.assign(place, { permission: 'undetermined', allows: false });
  await editPerson();
  expect([isShown(LOCATION_OFF), place.questions]).toEqual([false, 0]);
  await press('Look up address');
  await see(isAndroid ? /cannot look up an address without it/ : 'Pinned at 3 Elm Street');
  expect([isShown(/Address not found/), place.questions]).toEqual([false, isAndroid ? 1 : 0]);
});

test('a pin found after Save is stored on the new person and their house', async () => {
  place.lookupMs = 5000;
  await addPerson();
  await press('Look up address', 'Save');
  expect((await stored()).list('returnVisits').map(coordinatesOf)).toEqual([undefined]);
  await wait(5000);
  const records = await stored();
  expect([...records.list('returnVisits'), records.get('houses', 'h3')].map(coordinatesOf)).toEqual([
    PIN,
    PIN,
  ]);
  expect(records.list('drafts')).toEqual([]);
});

test.each([
  ['Save', PIN],
  ['Back', undefined],
])('after %s in a house’s form, a lookup under way leaves the house with %j', async (button, pin) => {
  place.lookupMs = 5000;
  await launch(elmStreet(), 'doorbook:///house/h3/edit');
  await press('Look up address', button);
  await wait(5000);
  expect(coordinatesOf((await stored()).get('houses', 'h3'))).toEqual(pin);
});

test('a lookup that fails after Save says so', async () => {
  Object.assign(place, { lookupMs: 3000, isOnline: false });
  await addPerson();
  await press('Look up address', 'Save');
  await wait(3000);
  await see('No pin was added. Address not found or offline');
});

test('the address to look up follows the street, and an answer for the old one is dropped', async () => {
  place.lookupMs = 5000;
  await addPerson();
  await press('Look up address');
  await type('Address to look up', '3 Elm Street, Eastwick');
  await type('Street name', 'Mill Road');
  await wait(5000);
  await see('No pin yet');
  expect(field('Address to look up')).toHaveDisplayValue('3 Mill Road');
  await press('Look up address');
  expect(place.lookedUp).toEqual(['3 Elm Street', '3 Mill Road']);
});
