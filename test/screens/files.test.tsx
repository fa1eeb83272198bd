import { shareAsync } from 'expo-sharing';

import { ROOT_KEY } from '@/lib/storage/layout';
import { disk, File } from '@/test/native/fileSystem';
import { centre } from '@/test/native/notifications';
import { isAndroid, launch, relaunch, stored } from '@/test/native/phone';
import { willCancelPicker, willPick } from '@/test/native/picker';
import { system } from '@/test/native/system';
import { press, see } from '@/test/native/user';
import { aPerson, CASES_TEXT, elmStreet } from '@/test/support/fixtures';

const SETTINGS = 'doorbook:///settings';

test('a cancelled picker changes nothing, and opens again', async () => {
  await launch(undefined, SETTINGS);
  willCancelPicker();
  await press(/^Import/);
  await see('Erase all data');

  willPick('backup.json', CASES_TEXT);
  await press(/^Import/);
  await see('Import records');
  expect([disk.files.size, (await stored()).list('houses')]).toEqual([0, []]);
});

test('a backup that is faulty only near its end is refused, and nothing of it is stored or kept', async () => {
  await launch(elmStreet(), SETTINGS);
  const before = new Map(system.store.values);
  willPick('backup.json', CASES_TEXT.replace(/^([^]*"outcome": ")\w+/, '$1chat'));
  await press(/^Import/);
  await see(/outcome/);
  await press('OK');
  expect([system.store.values, disk.files.size]).toEqual([before, 0]);
});

// The share sheet answers alike whether the user finishes or cancels.
test('a cancelled share is not counted as a backup, and can be tried again', async () => {
  await launch(elmStreet(), SETTINGS);
  await press(/^Back up everything/, /^No/);
  await relaunch(SETTINGS);
  await see('No backup yet');

  await press(/^Back up everything/, 'Yes, it is saved');
  await see('Last backup today');
  expect(await new File(jest.mocked(shareAsync).mock.lastCall![0]).text()).toContain('Elm Street');
});

test('Erase leaves no record, reminder or file, even the copy of an import that was killed midway', async () => {
  const returnVisits = [aPerson('h3', { nextVisitAt: '2027-01-09T10:00:00.000Z' })];
  await launch({ ...elmStreet(), returnVisits }, 'doorbook:///street/elm');
  await press('Not at home, 1');
  await relaunch(SETTINGS);
  await press(/^Back up everything/, 'Yes, it is saved');

  willPick('backup.json', CASES_TEXT);
  const deletion = jest.spyOn(disk.files, 'delete').mockReturnValue(true);
  await press(/^Import/);
  deletion.mockRestore();
  await relaunch(SETTINGS);
  expect([...disk.files.keys()].join()).toMatch(
    isAndroid ? /safety-copy.*exports.*DocumentPicker/ : /exports.*Inbox/,
  );
  expect(centre.pending).toHaveLength(1);

  await press('Erase all data', 'Erase everything');
  expect([[...disk.files.keys()], centre.pending, [...system.store.values.keys()]]).toEqual([
    [],
    [],
    [ROOT_KEY],
  ]);
});
