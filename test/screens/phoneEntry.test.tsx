import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { shareAsync } from 'expo-sharing';
import { AppRegistry, BackHandler, Platform } from 'react-native';

import { storeRecords } from '@/dev/samples/storeRecords';
import { Doorbook } from '@/Doorbook';
import { createDeviceServices } from '@/lib/device/deviceServices';
import { deviceSafetyCopy } from '@/lib/device/safetyCopy';
import type { Services } from '@/lib/services/services';
import { ROOT_KEY } from '@/lib/storage/layout';
import { useOverlayStore } from '@/lib/stores/overlay.store';
import { disk } from '@/test/native/fileSystem';
import { aVisit, caseRecords, CASES_TEXT, elmStreet } from '@/test/support/fixtures';
import { MemoryStore } from '@/test/support/MemoryStore';
import { nextId } from '@/test/support/repository';

const PATIENCE = { timeout: 20_000 };
const see = (text: string | RegExp) => screen.findByText(text, {}, PATIENCE);

async function press(...names: (string | RegExp)[]) {
  for (const name of names) {
    const control = await screen.findByRole(/button|tab$/, { name }, PATIENCE);
    await act(async () => void fireEvent.press(control));
  }
}

const type = (label: string, text: string) =>
  act(async () => fireEvent.changeText(screen.getByLabelText(label), text));

async function launchOnAndroid(overrides: Partial<Services> = {}) {
  const system = jest.replaceProperty(Platform, 'OS', 'android');
  const services = { ...createDeviceServices(), ...overrides };
  system.restore();
  render(<Doorbook services={services} />);
  await screen.findAllByRole('heading', {}, PATIENCE);
}

beforeEach(async () => {
  await AsyncStorage.clear();
  disk.files.clear();
  useOverlayStore.setState(useOverlayStore.getInitialState(), true);
});

test('the phone’s own entry logs a visit, and finds it when mounted again', async () => {
  const register = jest.spyOn(AppRegistry, 'registerComponent');
  jest.requireActual('@/index');
  const PhoneApp = register.mock.calls.find(([name]) => name === 'main')![1]();

  render(<PhoneApp />);
  await press('Create territory');
  await type('Name', 'North 4');
  await press('Save', /North 4/, 'Add street');
  await type('Street name', 'Elm Street');
  await press('Save', /Elm Street/, 'Add a list');
  await type('House numbers', '3');
  await press('Add houses', 'Not at home, 3');
  screen.unmount();

  render(<PhoneApp />);
  await press(/Continue/);
  expect(await see('Not at home ×1')).toBeOnTheScreen();
});

test('on a street of 500 houses, a tap draws only its row, the totals and the toast', async () => {
  await storeRecords(
    AsyncStorage,
    { ...elmStreet(500), visits: [aVisit('h1', '2026-01-02T10:00:00.000Z')] },
    nextId,
  );
  await launchOnAndroid();
  await press(/Continue/);
  expect((await screen.findAllByText('Unvisited')).length).toBeGreaterThan(3);

  // A host element gets new props whenever its component renders.
  const propsOfRows = () => screen.getAllByTestId(/^door-|^totals$/).map(({ props }) => props);
  const before = propsOfRows();
  await press('Not at home, 3');
  expect(
    propsOfRows()
      .filter((props) => !before.includes(props))
      .map(({ testID }) => testID),
  ).toEqual(['door-3', 'totals']);
});

test('after Android wipes the store, the safety copy is offered, and Erase removes every file', async () => {
  await storeRecords(AsyncStorage, elmStreet(), nextId);
  await launchOnAndroid();
  await press(/North 4/, /Elm Street/, 'Not at home, 1');
  await waitFor(() => expect(disk.files.size).toBe(1));
  screen.unmount();

  await AsyncStorage.clear();
  await launchOnAndroid();
  await see(/Restore the safety copy/);
  expect(screen.queryByText('Keep what was read')).toBeNull();
  await press(/Restore the safety copy/);
  expect(await see('Elm Street, at 1')).toBeOnTheScreen();

  // The share sheet resolves the same way when it is cancelled, so the wording promises only a file.
  await press('Settings', 'Back up everything');
  await see('Backup file last created today');
  expect([jest.mocked(shareAsync).mock.calls.length, disk.files.size]).toEqual([1, 2]);
  await press('Erase all data', 'Erase everything');
  await waitFor(() => expect(disk.files.size).toBe(0));
  expect(await AsyncStorage.getAllKeys()).toEqual([ROOT_KEY]);
});

test.each([
  ['is sound but there is no room to restore it', CASES_TEXT, 0],
  ['is itself damaged', CASES_TEXT.slice(0, 900), 1],
])(
  'when the safety copy %s, carrying on is offered only if that loses nothing',
  async (_name, text, offers) => {
    await deviceSafetyCopy.write(text);
    const store = new MemoryStore();
    store.faultAt = ({ operation }) => (operation === 'set' ? 'fail' : undefined);
    await launchOnAndroid({ store });
    await press(/Restore the safety copy/, 'OK');
    expect(screen.queryAllByText('Keep what was read')).toHaveLength(offers);
  },
);

test('a build without a map key says so and lists the return visits', async () => {
  await storeRecords(AsyncStorage, caseRecords(), nextId);
  await launchOnAndroid();
  await press('Map');
  await see('Map unavailable');
  expect(await see('Older man, blue door')).toBeOnTheScreen();
});

test('Android’s Back closes a sheet and leaves the screen where it is', async () => {
  await launchOnAndroid();
  await press('Settings');
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  const system = jest.replaceProperty(Platform, 'OS', 'android');
  await press('Export');
  system.restore();
  await see('Include notes');

  await act(async () => expect((listen.mock.lastCall![1] as () => boolean)()).toBe(true));
  expect(screen.queryByText('Include notes')).toBeNull();
  expect(screen.getByText('Erase all data')).toBeOnTheScreen();
});

test('a screen that crashes shows a way back, and not the error’s text', async () => {
  const log = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  await launchOnAndroid({
    MapCanvas: () => {
      throw new Error('A private note');
    },
  });
  await press('Map');
  await see('Something went wrong');
  expect(screen.queryByText(/A private note/)).toBeNull();
  await press('Try again');
  await see('No territories yet');
  log.mockRestore();
});
