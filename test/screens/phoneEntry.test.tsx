import { screen } from '@testing-library/react-native';
import { useNetworkState } from 'expo-network';

import { launch, openLink, relaunch, remount, stored } from '@/test/native/phone';
import { field, isShown, press, see, type } from '@/test/native/user';
import { caseRecords, elmStreet } from '@/test/support/fixtures';

test('a visit logged on a new phone is there after a relaunch', async () => {
  await launch();
  await press('Create territory');
  await type('Name', 'North 4');
  await press('Save', /^North 4/, 'Add street');
  await type('Street name', 'Elm Street');
  await press('Save', 'Add a list');
  await type('House numbers', '3');
  await press('Add houses', 'Not at home, 3');

  await relaunch();
  await press(/^Continue/);
  await see('Not at home ×1');
});

test('a menu left open while React mounts again still saves to the one store', async () => {
  await launch(elmStreet());
  await press(/^North 4/, 'Territory options');
  await remount();
  await press('Archive');
  await openLink('doorbook:///street/elm');
  await press('Not at home, 3');

  await relaunch('doorbook:///street/elm');
  await see('Not at home ×1');
  expect((await stored()).list('territories')).toMatchObject([{ archived: true }]);
});

test('a note that was being typed when the app was killed is there at the next launch', async () => {
  await launch(elmStreet(), 'doorbook:///house/h3');
  await press('Log visit', 'Conversation');
  await type('Conversation notes', 'Asked about the');

  await relaunch('doorbook:///house/h3');
  expect((await stored()).list('visits')).toEqual([]);
  await press('Log visit');
  expect(field('Conversation notes')).toHaveDisplayValue('Asked about the');
  await press('Save');
  expect((await stored()).list('visits')).toMatchObject([
    { outcome: 'conversation', notes: 'Asked about the' },
  ]);
});

test('on a street of 500 houses, a tap draws only its row and the totals', async () => {
  await launch(elmStreet(500), 'doorbook:///street/elm');

  // A host element gets new props whenever its component renders.
  const propsOfRows = () => screen.getAllByTestId(/^door-|^totals$/).map(({ props }) => props);
  const before = propsOfRows();
  expect(before.length).toBeGreaterThan(4);
  await press('Not at home, 3');
  expect(
    propsOfRows()
      .filter((props) => !before.includes(props))
      .map(({ testID }) => testID),
  ).toEqual(['door-3', 'totals']);
});

test('a build without a map key says so and lists the return visits', async () => {
  process.env.EXPO_PUBLIC_MAPS_KEY_ANDROID = process.env.EXPO_PUBLIC_MAPS_KEY_IOS = '';
  await launch(caseRecords());
  await press('Map');
  await see('Map unavailable');
  await see('Older man, blue door');
});

test('a screen that crashes shows a way back, and not the error’s text', async () => {
  process.env.EXPO_PUBLIC_MAPS_KEY_ANDROID = process.env.EXPO_PUBLIC_MAPS_KEY_IOS = 'key';
  await launch(caseRecords());
  const log = jest.spyOn(console, 'error').mockReturnValue();
  const crash = () => {
    throw new Error('A private note');
  };
  await jest.mocked(useNetworkState).withImplementation(crash, () => press('Map'));
  log.mockRestore();

  await see('Something went wrong');
  expect(isShown(/A private note/)).toBe(false);
  await press('Try again');
  expect(isShown('Something went wrong')).toBe(false);
  await press('Territories');
  await see('North 4');
});
