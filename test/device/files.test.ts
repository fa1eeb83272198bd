import { getDocumentAsync } from 'expo-document-picker';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { deviceFiles } from '@/lib/device/files';
import { deviceSafetyCopy } from '@/lib/device/safetyCopy';
import { MAX_FILE_BYTES } from '@/lib/exchange/format';
import { checkFileSize, decodeFile } from '@/lib/exchange/import/readFile';
import type { OutgoingFile } from '@/lib/services/files';
import { disk, File } from '@/test/native/fileSystem';

const CSV: OutgoingFile = { name: 'north.csv', format: 'csv', text: 'Καλημέρα' };
const PICKED = 'file:///cache/DocumentPicker/copy.txt';

function userPicks(text: string, size?: number) {
  disk.files.set(PICKED, { bytes: Buffer.from(text), modifiedAt: 0, size });
  jest
    .mocked(getDocumentAsync)
    .mockResolvedValue({ canceled: false, assets: [{ uri: PICKED, name: 'backup.txt', lastModified: 0 }] });
}

beforeEach(() => {
  jest.clearAllMocks();
  Object.assign(disk, { files: new Map(), isFull: false, reads: 0 });
});

test('a file is shared from the cache, with the extension for iOS and the type for Android', async () => {
  await deviceFiles.shareFile(CSV);
  expect(shareAsync).toHaveBeenCalledWith(
    'file:///cache/exports/north.csv',
    expect.objectContaining({ mimeType: 'text/csv' }),
  );
  expect(await new File('file:///cache/exports/north.csv').text()).toBe(CSV.text);
});

test('a PDF takes its proper name, also the second time in a day', async () => {
  jest.mocked(printToFileAsync).mockImplementation(async (options) => {
    new File('file:///cache/Print/random.pdf').write(options!.html!);
    return { uri: 'file:///cache/Print/random.pdf', numberOfPages: 1 };
  });
  for (const text of ['with notes', 'without'])
    await deviceFiles.shareFile({ name: 'north.pdf', format: 'pdf', text });
  expect([...disk.files].map(([uri, { bytes }]) => `${uri} ${bytes}`)).toEqual([
    'file:///cache/exports/north.pdf without',
  ]);
});

test('a second share is blocked while one is open, and text goes through Share', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });
  const first = deviceFiles.shareFile(CSV);
  await expect(deviceFiles.shareText('early')).rejects.toThrow('already open');
  await first;
  await deviceFiles.shareText('later');
  expect(share.mock.calls).toEqual([[{ message: 'later' }]]);
});

test('a text share that iOS never answers does not block a later backup', async () => {
  jest.spyOn(Share, 'share').mockReturnValue(new Promise(() => undefined));
  await deviceFiles.shareText('abandoned');
  await deviceFiles.shareFile(CSV);
  expect(shareAsync).toHaveBeenCalledTimes(1);
});

test('a full disk shares nothing and leaves no half file', async () => {
  disk.isFull = true;
  await expect(deviceFiles.shareFile(CSV)).rejects.toThrow('No space');
  expect(shareAsync).not.toHaveBeenCalled();
  expect(disk.files.size).toBe(0);
});

test('a picked file of any type is read without its byte-order mark, and its copy deleted', async () => {
  userPicks('\ufeff{"a":"東"}');
  expect(decodeFile((await deviceFiles.pickFile(checkFileSize))!)).toBe('{"a":"東"}');
  expect(getDocumentAsync).toHaveBeenCalledWith(expect.objectContaining({ type: '*/*' }));
  expect(disk.files.size).toBe(0);
});

test('a file over the limit is refused before it is read', async () => {
  userPicks('', MAX_FILE_BYTES + 1);
  await expect(deviceFiles.pickFile(checkFileSize)).rejects.toThrow('over 100 MB');
  expect([disk.reads, disk.files.size]).toEqual([0, 0]);
});

test('a cancelled picker gives nothing', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
  expect(await deviceFiles.pickFile(checkFileSize)).toBeUndefined();
});

test('only old shared files are removed, unless all are asked for', async () => {
  for (const [name, modifiedAt] of Object.entries({
    'exports/old': 1,
    'exports/new': 9,
    'Print/left': 1,
    'fonts/inter': 1,
  })) {
    disk.files.set(`file:///cache/${name}`, { bytes: Buffer.alloc(0), modifiedAt });
  }
  await deviceFiles.removeSharedFiles(5);
  expect([...disk.files.keys()]).toEqual(['file:///cache/exports/new', 'file:///cache/fonts/inter']);
  await deviceFiles.removeSharedFiles(Infinity);
  expect([...disk.files.keys()]).toEqual(['file:///cache/fonts/inter']);
});

test('a failed renewal leaves the old safety copy whole', async () => {
  await deviceSafetyCopy.write('first');
  await deviceSafetyCopy.write('second');
  disk.isFull = true;
  await expect(deviceSafetyCopy.write('third')).rejects.toThrow('No space');
  expect([await deviceSafetyCopy.read(), disk.files.size]).toEqual(['second', 1]);
  await deviceSafetyCopy.remove();
  expect(await deviceSafetyCopy.writtenAt()).toBeUndefined();
});
