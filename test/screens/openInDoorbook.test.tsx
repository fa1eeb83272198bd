import { RecordIndex } from '@/lib/changes/RecordIndex';
import { MAX_FILE_BYTES } from '@/lib/exchange/format';
import { disk } from '@/test/native/fileSystem';
import { isAndroid, launch, openLink, remount, stored } from '@/test/native/phone';
import { field, isShown, press, see, type } from '@/test/native/user';
import { exportText } from '@/test/support/exchange';
import { elmStreet } from '@/test/support/fixtures';

const NORTH = exportText(new RecordIndex(elmStreet()), { contents: 'no_notes' });
const LIST = 'Street,Number,Status\nMill Lane,1,\nMill Lane,3,Do not call\n';

/** Android lends the chat app's own file, under a code. iOS makes a copy, which keeps the original's old date. */
function attachment(name: string, content: string, size?: number) {
  const link = isAndroid
    ? `content://chat/item/${name.length}`
    : `file:///documents/Inbox/${encodeURI(name)}`;
  disk.files.set(link, { bytes: Buffer.from(content), modifiedAt: 0, size });
  return link;
}

test('a file that launches the app is previewed once, is imported only on a tap, and leaves no copy', async () => {
  const link = attachment('North 4.json', NORTH);
  await launch(undefined, link);
  await see('Import records');
  expect((await stored()).list('houses')).toHaveLength(0);
  expect(disk.files.has(link)).toBe(isAndroid);

  await press('Import records');
  await see('North 4');
  expect((await stored()).list('houses')).toHaveLength(5);
  await remount();
  await see('North 4');
  expect(isShown(/Import records|Could not import/)).toBe(false);
});

test('a list opened during a note is previewed over the form, which keeps its text', async () => {
  await launch(elmStreet(), 'doorbook://visit/new?houseId=h1');
  await type('Conversation notes', 'Half a thought');
  await openLink(attachment('Mill.csv', LIST));
  await see('Import addresses');
  await press('Back');
  expect(field('Conversation notes')).toHaveDisplayValue('Half a thought');
  expect((await stored()).list('streets')).toHaveLength(1);
});

test('a second file takes the place of the first', async () => {
  await launch(undefined, attachment('Mill.csv', LIST));
  await see('Import addresses');
  await openLink(attachment('Quayside.csv', LIST.replaceAll('Mill Lane', 'Quay Road')));
  await press('Import records');
  expect((await stored()).list('streets')).toMatchObject([{ name: 'Quay Road' }]);
});

test('a file over the limit is refused unread, and leaves no copy either', async () => {
  const link = attachment('film.json', NORTH, MAX_FILE_BYTES + 1);
  await launch(undefined, link);
  await see(/over 100 MB/);
  expect(disk.files.has(link)).toBe(isAndroid);
});

test('a file that was not passed on says so, and no other file of the app’s is touched', async () => {
  await launch(elmStreet());
  const own = 'file:///documents/own.json';
  disk.files.set(own, { bytes: Buffer.from(NORTH), modifiedAt: 0 });
  await openLink(isAndroid ? 'content://chat/item/expired' : own);
  await see(/did not pass the file on/);
  expect(disk.files.has(own)).toBe(true);
});
