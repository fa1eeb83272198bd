import { screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';

import { DEFAULT_SETTINGS } from '@/lib/records/settings';
import { disk } from '@/test/native/fileSystem';
import { security } from '@/test/native/locks';
import { centre } from '@/test/native/notifications';
import { isAndroid, launch, NOW, relaunch, stored, whileAway } from '@/test/native/phone';
import { system } from '@/test/native/system';
import { control, isShown, press, see, type } from '@/test/native/user';
import { aPerson, aVisit, elmStreet } from '@/test/support/fixtures';
import { openWithNode } from '@/test/support/openLocked';

const SETTINGS = 'doorbook:///settings';
const WRONG_CODE = '0123 4567 89AB CDEF GHJK MNPQ';
const NOTE = 'Recently widowed';
const RECORDS = {
  ...elmStreet(),
  settings: [{ ...DEFAULT_SETTINGS, exactTimingOffered: true as const }],
  returnVisits: [aPerson('h3', { id: 'ann', interests: NOTE, nextVisitAt: '2027-03-01T10:00:00.000Z' })],
  visits: [aVisit('h3', NOW, { notes: NOTE }), aVisit('h4', NOW)],
};

const lastShared = () => disk.files.get(jest.mocked(shareAsync).mock.lastCall![0])!.bytes.toString();
const onThePhone = () =>
  [...system.store.values.values(), ...[...disk.files.values()].map(({ bytes }) => bytes)].join();
const shownCode = () => screen.getByTestId('backup-code').children.join('');

async function lockBackups() {
  await press('Lock backups');
  const code = shownCode();
  await press('I have written it down');
  await type('Backup code', code.toLowerCase());
  await press('Confirm code');
  return code;
}

async function backUp() {
  await press('Back up everything', 'Yes, it is saved');
  return lastShared();
}

function pick(text: string) {
  const uri = 'file:///cache/DocumentPicker/backup.json';
  disk.files.set(uri, { bytes: Buffer.from(text), modifiedAt: Date.now() });
  jest
    .mocked(getDocumentAsync)
    .mockResolvedValueOnce({ canceled: false, assets: [{ uri, name: 'backup.json', lastModified: 0 }] });
  return press('Import');
}

test('the reminder stays until the user says that a backup arrived', async () => {
  await launch(RECORDS);
  expect(isShown(/not backed up/)).toBe(false);
  await whileAway(() => jest.setSystemTime(Date.now() + 7.01 * 86_400_000));
  await press('Back up everything', 'No');
  await relaunch();
  await see('2 visits are not backed up');
  await backUp();
  expect(isShown(/not backed up/)).toBe(false);
  await relaunch(SETTINGS);
  await see('Last backup today');
});

test('no file is locked until the code has been typed back unseen', async () => {
  await launch(RECORDS, SETTINGS);
  await press('Lock backups');
  await see('Keep this code off this phone. Without it nobody can open these backups.');
  const code = shownCode();
  await press('I have written it down');
  expect(screen.queryByTestId('backup-code')).toBeNull();
  await type('Backup code', WRONG_CODE);
  await press('Confirm code');
  await see(/^That code is wrong/);
  await press('Back');
  expect(await control('Lock backups')).not.toBeChecked();
  expect(await backUp()).toContain(NOTE);

  expect(await lockBackups()).toBe(code);
  expect(await backUp()).not.toContain(NOTE);
  expect(openWithNode(lastShared(), code)).toContain(NOTE);
  expect(
    onThePhone()
      .replace(/\s|\\n/g, '')
      .toUpperCase(),
  ).not.toContain(code.replace(/\s/g, ''));
});

test('the code survives switching off and on, and opens this phone’s files unasked', async () => {
  await launch(RECORDS, SETTINGS);
  const code = await lockBackups();
  const locked = await backUp();
  await press('Lock backups');
  await relaunch(SETTINGS);
  expect(await backUp()).toContain(NOTE);
  await pick(locked);
  await see(/Nothing new/);
  await relaunch(SETTINGS);
  await press('Lock backups', 'Show backup code');
  expect(shownCode()).toBe(code);
});

test('Erase warns of the code, after which a locked backup needs it typed', async () => {
  await launch(RECORDS, SETTINGS);
  const code = await lockBackups();
  const locked = await backUp();
  await press('Lock Doorbook', 'Erase all data');
  await see(/also removes the backup code/);
  await press('Show the code first');
  await see(code);
  await press('OK', 'Erase everything');
  expect(security.secrets.size).toBe(0);

  await pick(locked);
  await type('Backup code', WRONG_CODE);
  await press('Open backup');
  await see(/^That code is wrong/);
  await press('Back');
  expect([security.secrets.size, disk.files.size, (await stored()).list('visits')]).toEqual([0, 0, []]);

  await pick(locked);
  await type('Backup code', ` ${code.toLowerCase()} `);
  await press('Open backup', 'Import records');
  expect((await stored()).list('visits')).toHaveLength(2);
  await relaunch(SETTINGS);
  expect(openWithNode(await backUp(), code)).toContain(NOTE);
});

test('a changed byte is refused as damage', async () => {
  await launch(RECORDS, SETTINGS);
  await lockBackups();
  const locked = await backUp();
  await pick(locked.slice(0, 200) + (locked[200] === 'A' ? 'B' : 'A') + locked.slice(201));
  await see(/locked backup is damaged/);
});

test('recovery’s export and the safety copy are never locked, and recovering or importing unlocks nothing', async () => {
  await launch(RECORDS, SETTINGS);
  const fromBefore = await backUp();
  const code = await lockBackups();
  await press('Lock Doorbook');
  await whileAway();
  if (isAndroid)
    expect(disk.files.get('file:///documents/safety-copy.json')?.bytes.toString()).toContain(NOTE);

  disk.files.clear();
  for (const key of system.store.values.keys()) if (/^[cr]:/.test(key)) system.store.values.delete(key);
  await relaunch(SETTINGS);
  await press('Export what can be read');
  expect(lastShared()).toContain(NOTE);
  await press('Keep what was read', 'Keep and carry on');
  await pick(fromBefore);
  await press('Mine', 'Import records');
  await relaunch(SETTINGS);
  expect(await control('Lock Doorbook')).toBeChecked();
  expect(openWithNode(await backUp(), code)).toContain(NOTE);
});

test('a secure store that fails leads to no new code, and to no open file unasked', async () => {
  await launch(RECORDS, SETTINGS);
  const code = await lockBackups();
  security.secretsFail = true;
  await relaunch(SETTINGS);
  await press('Lock backups', 'OK', 'Back up everything', 'Cancel');
  expect(shareAsync).not.toHaveBeenCalled();
  await press('Back up everything', 'Back up without a lock', 'Yes, it is saved');
  expect(lastShared()).toContain(NOTE);
  security.secretsFail = false;
  expect(openWithNode(await backUp(), code)).toContain(NOTE);
});

test.each([
  ['house/h3', 'House options', 'Forget', false],
  ['return-visit/ann', 'Return visit options', 'Forget and mark do not call', true],
])('forgetting from %s leaves no note, reminder, file or Undo', async (path, menu, answer, doNotCall) => {
  await launch(RECORDS, SETTINGS);
  await backUp();
  await whileAway();
  await relaunch(`doorbook:///${path}`);
  expect([centre.pending.length, disk.files.size]).toEqual([1, isAndroid ? 2 : 1]);
  await press(menu, 'Forget this household');
  await see(/Files already sent/);
  await press(answer);
  await see('Household forgotten');
  expect(onThePhone()).not.toContain(NOTE);
  expect([isShown('Undo'), centre.pending, disk.files.size]).toEqual([false, [], isAndroid ? 1 : 0]);
  expect((await stored()).get('houses', 'h3')).toMatchObject({ number: '3', doNotCall });
});
