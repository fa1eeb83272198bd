import { render } from '@testing-library/react-native';
import { Text, View, type ViewStyle } from 'react-native';

import { sampleRecords } from '@/dev/samples/sampleRecords';
import { SAMPLES } from '@/dev/samples/shapes';
import { ROOT_KEY } from '@/lib/storage/layout';
import { textFaults } from '@/test/layout/textFaults';
import { security } from '@/test/native/locks';
import '@/test/native/mapsAndLocation';
import { launch, NOW, relaunch, setStorageFull, setWindow } from '@/test/native/phone';
import { willPick } from '@/test/native/picker';
import { system } from '@/test/native/system';
import { press, see, type } from '@/test/native/user';
import { testFile } from '@/test/support/fixtures';
import { flatsOf } from '@/test/support/flats';

const records = sampleRecords({ ...SAMPLES.Small, housesEach: 8, visits: 100 }, Date.parse(NOW));
records.houses.push(
  ...flatsOf('Wharf House', 2, 4).map((flat) => ({ ...flat, streetId: records.streets[0].id })),
);

const territory = `/territory/${records.territories[0].id}`;
const street = `/street/${records.streets[0].id}`;
const house = `/house/${records.returnVisits[0].houseId}`;
const person = `/return-visit/${records.returnVisits[0].id}`;

/** Each with the text that proves it opened, and any presses on the way. */
const SCREENS: Record<string, [path: string, shows: string | RegExp, ...presses: (string | RegExp)[]]> = {
  Home: ['/', 'Due return visits'],
  History: ['/history', 'January 2027'],
  'a territory': [territory, 'Streets'],
  'a territory’s form': [`${territory}/edit`, 'Edit territory'],
  'a territory’s menu': [territory, 'Sort streets', 'Territory options'],
  Export: [territory, 'Include notes', 'Export'],
  Partner: [`${territory}/partner`, /^Choose a street/],
  'Hand back': [territory, 'A PDF to hand in', 'Hand back'],
  'not-at-homes': [`${territory}/not-at-home`, 'Untried now'],
  'a street': [street, 'Undo', 'Not at home, 1'],
  Answered: [street, 'Log visit with notes', 'Answered, 1'],
  'Next door': [street, /^Next door/, 'Street options', 'Add as I walk'],
  Select: [street, 'Log outcome', 'Street options', 'Select'],
  'a building': [`${street}/building?number=Wharf%20House`, '101'],
  'Add houses': [`${street}/add-houses`, 'Step'],
  'a house': [house, 'Log visit'],
  'a visit’s form': [house, 'Call again', 'Log visit', 'Conversation'],
  'Return Visits': ['/return-visits', 'Due now'],
  'a person': [person, 'Log call'],
  'a person’s form': [`${person}/edit`, 'Edit return visit'],
  'the next date': [person, 'Pick a date', 'Reschedule'],
  Map: ['/map', 'Any day'],
  Plan: ['/plan?day=2027-01-07', 'Shortest way'],
  Settings: ['/settings', 'Exact timing'],
  'the backup code': ['/settings', /^Keep this code/, 'Lock backups'],
  'a dialog': ['/settings', 'Erase all data?', 'Erase all data'],
};

const typedTexts = Object.values(records)
  .flat()
  .flatMap((record) => Object.values(record))
  .filter((value) => typeof value === 'string' && /\D{4}/.test(value));
/** A title or preview may shorten what a user typed. The app's own words must show whole. */
const hasTypedText = (text: string) => typedTexts.some((typed) => text.includes(typed));

async function expectTextToFit() {
  const faults = [];
  for (const fontScale of [1, 2]) {
    // The smallest phone, less its status bar.
    await setWindow(320, 548, fontScale);
    faults.push(...(await textFaults(hasTypedText)).map((fault) => `at ${fontScale}×, ${fault}`));
  }
  expect(faults).toEqual([]);
}

function launchAt(path: string) {
  // "10:06 AM" is the longer way.
  system.uses24hourClock = false;
  return launch(records, `doorbook://${path}`);
}

describe('at 320 points, with normal and double text, nothing is cut on', () => {
  test.each(Object.entries(SCREENS))('%s', async (_name, [path, shows, ...presses]) => {
    await launchAt(path);
    await press(...presses);
    await see(shows);
    await expectTextToFit();
  });

  test('a first launch', async () => {
    await launch();
    await see('No territories yet');
    await expectTextToFit();
  });

  test.each([
    ['statuses.json', 'Import records'],
    ['addresses/scheduler.csv', /Custom1/],
  ])('the preview of %s', async (name, shows) => {
    willPick(name, testFile('cases', name));
    await launchAt('/settings');
    await press('Import');
    await see(shows);
    await expectTextToFit();
  });

  test('a failed save', async () => {
    await launchAt(street);
    setStorageFull(true);
    await press('Not at home, 1', 'Not at home, 2');
    await see(/^Not saved/);
    await expectTextToFit();
  });

  test('recovery', async () => {
    await launchAt('/');
    system.store.values.set(ROOT_KEY, '{');
    await relaunch();
    await see('Some records could not be read');
    await expectTextToFit();
  });

  test('pasted addresses', async () => {
    await launchAt('/paste');
    await type('Addresses', 'Oak Rd 1-9 odd\nMill Lane 2 to 8\nDNC the blue house');
    await see(/could not be placed/);
    await expectTextToFit();
  });

  test('the lock screen', async () => {
    await launchAt('/settings');
    await press('Lock Doorbook');
    security.recognises = async () => false;
    await relaunch();
    await see('Doorbook is locked');
    await expectTextToFit();
  });

  test('a search', async () => {
    await launchAt('/');
    await type('Search territories', '3 Elm');
    await see('Addresses');
    await expectTextToFit();
  });
});

test.each<{ fault: string; style: ViewStyle; lines?: number }>([
  { fault: 'off the screen', style: { paddingLeft: 100, width: 500 } },
  { fault: 'outside its box', style: { height: 20, borderWidth: 1 } },
  { fault: 'cut off below', style: { height: 20, flexDirection: 'row' } },
  { fault: 'cut short', style: { width: 200 }, lines: 1 },
  { fault: 'split within a word', style: { width: 100 } },
])('the check finds text that is $fault', async ({ fault, style, lines }) => {
  render(
    <View>
      <View style={style}>
        <Text numberOfLines={lines} style={{ fontSize: 32 }}>
          Conversation notes left
        </Text>
      </View>
    </View>,
  );
  expect(await textFaults()).toEqual([`${fault}: Conversation notes left`]);
});
