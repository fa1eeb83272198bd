import { disk, File } from '@/test/native/fileSystem';
import { isAndroid, kill, launch, relaunch, setStorageFull, stored, whileAway } from '@/test/native/phone';
import { system } from '@/test/native/system';
import { field, isShown, press, see, type } from '@/test/native/user';
import { elmStreet } from '@/test/support/fixtures';

const STREET = 'doorbook:///street/elm';
const RESTORE = /^Restore the safety copy/;
const safetyCopy = new File('file:///documents/safety-copy.json');

/** Two doors logged, the app left, and then its process ended. */
async function afterAMorningsWork() {
  await launch(elmStreet(), STREET);
  await press('Not at home, 1', 'Not at home, 2');
  await whileAway();
  kill();
}

test('on a full phone a tap and a note say that they were not saved, and the note is saved once there is room', async () => {
  await afterAMorningsWork();
  const filesBefore = new Map(disk.files);
  await launch(undefined, STREET);
  await press('Not at home, 3');
  setStorageFull(true);
  await press('Not at home, 4');
  await see(/^Not saved: 4 Elm Street/);
  expect(await see('Not at home ×1')).toHaveLength(3);

  await press('Answered, 5', 'Log visit with notes', 'Conversation');
  await type('Conversation notes', 'A long talk');
  await press('Save');
  await whileAway();
  expect(field('Conversation notes')).toHaveDisplayValue('A long talk');
  expect(disk.files).toEqual(filesBefore);

  setStorageFull(false);
  await press('Save');
  await relaunch();
  expect(
    (await stored())
      .list('visits')
      .map(({ houseId, notes }) => houseId + notes)
      .sort(),
  ).toEqual(['h1', 'h2', 'h3', 'h5A long talk']);
});

test('a store with a part cut short is left as it is until the user chooses', async () => {
  await afterAMorningsWork();
  const [key, text] = [...system.store.values].find(([name]) => name.startsWith('v:'))!;
  system.store.values.set(key, text.slice(0, 20));
  const damaged = new Map(system.store.values);
  await launch();
  await see('Some records could not be read');
  expect([system.store.values, isShown(RESTORE)]).toEqual([damaged, isAndroid]);

  await (isAndroid ? press(RESTORE) : press('Keep what was read', 'Keep and carry on'));
  await see('North 4');
  const records = await stored();
  expect([records.list('houses').length, records.list('visits').length]).toEqual([5, isAndroid ? 2 : 0]);
});

if (isAndroid) {
  test('after Android wipes the store, the safety copy’s file brings everything back', async () => {
    await afterAMorningsWork();
    system.store.values.clear();
    await launch();
    await see(RESTORE);
    expect(isShown('Keep what was read')).toBe(false);
    await press(RESTORE, /^Continue/);
    expect(await see('Not at home ×1')).toHaveLength(2);
  });

  test.each([
    ['is sound but there is no room to restore it', () => setStorageFull(true), false],
    ['is itself damaged', async () => safetyCopy.write((await safetyCopy.text()).slice(0, 300)), true],
  ])(
    'when the safety copy %s, carrying on is offered only if that loses nothing',
    async (_name, spoil, isOffered) => {
      await afterAMorningsWork();
      system.store.values.clear();
      await spoil();
      await launch();
      await press(RESTORE, 'OK');
      expect([isShown('Keep what was read'), safetyCopy.exists]).toEqual([isOffered, true]);
    },
  );
} else {
  test('an iPhone keeps no safety copy, since its folder would go to iCloud', async () => {
    await afterAMorningsWork();
    expect(disk.files.size).toBe(0);
  });
}
