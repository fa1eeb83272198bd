import { getDocumentAsync } from 'expo-document-picker';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

import { deviceFiles } from '@/lib/device/files';
import { deviceSafetyCopy } from '@/lib/device/safetyCopy';
import type { OutgoingFile } from '@/lib/services/files';
import { disk, File } from '@/test/native/fileSystem';

const CSV: OutgoingFile = { name: 'north.csv', format: 'csv', text: 'Καλημέρα' };

/** On iOS the picker makes a copy of its own, whether or not the library is asked for one. */
async function userPicks(bytes: Buffer) {
  jest.mocked(getDocumentAsync).mockImplementation(async (options) => {
    const copies = [
      ...(Platform.OS === 'ios' ? ['file:///tmp/app.doorbook.mobile-Inbox/backup.txt'] : []),
      ...(options?.copyToCacheDirectory ? ['file:///cache/DocumentPicker/copy.txt'] : []),
    ];
    for (const uri of copies) disk.files.set(uri, { bytes, modifiedAt: 0 });
    return { canceled: false, assets: [{ uri: copies.at(-1)!, name: 'backup.txt', lastModified: 0 }] };
  });
  return (await deviceFiles.pickFile())!;
}

const sharedUris = () => jest.mocked(shareAsync).mock.calls.map(([uri]) => uri);

beforeEach(() => {
  jest.clearAllMocks();
  Object.assign(disk, { files: new Map(), isFull: false, reads: 0 });
});

test('a file is shared from the cache, with the extension for iOS and the type for Android', async () => {
  await deviceFiles.shareFile(CSV);
  expect(shareAsync).toHaveBeenCalledWith(
    expect.stringMatching('^file:///cache/exports/.+/north.csv$'),
    expect.objectContaining({ mimeType: 'text/csv' }),
  );
  expect(await new File(sharedUris()[0]!).text()).toBe(CSV.text);
});

test.each(['csv', 'json', 'pdf'] as const)(
  'a second %s of the same name leaves the first as it was sent',
  async (format) => {
    jest.mocked(printToFileAsync).mockImplementation(async (options) => {
      new File('file:///cache/Print/random.pdf').write(options!.html!);
      return { uri: 'file:///cache/Print/random.pdf', numberOfPages: 1 };
    });
    const name = `north.${format}`;
    for (const text of ['first', 'second']) await deviceFiles.shareFile({ name, format, text });
    const sent = sharedUris().map((uri) => new File(uri));
    expect(await Promise.all(sent.map((file) => file.text()))).toEqual(['first', 'second']);
    expect([...sent.map((file) => file.name), disk.files.size]).toEqual([name, name, 2]);
  },
);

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

describe.each(['android', 'ios'] as const)('on %s', (os) => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', os));

  test('a picked file of any type is decoded by the phone, and leaves no copy', async () => {
    const file = await userPicks(Buffer.from('\ufeff{"a":"東"}'));
    expect([file.name, file.size, await file.text()]).toEqual(['backup.txt', 14, '{"a":"東"}']);
    expect(getDocumentAsync).toHaveBeenCalledWith(expect.objectContaining({ type: '*/*' }));
    file.discard();
    expect([disk.reads, disk.files.size]).toEqual([0, 0]);
  });

  test.each([
    ['Windows-1252', Buffer.from('Müllerstraße', 'latin1'), undefined],
    ['UTF-8 cut inside an emoji', Buffer.from('Gate 🐕').subarray(0, -1), undefined],
    ['UTF-8 with a replacement mark of its own', Buffer.from('M\ufffdller'), 'M\ufffdller'],
  ])('text is given only for sound UTF-8: %s', async (_kind, bytes, text) => {
    expect(await (await userPicks(bytes)).text()).toBe(text);
  });

  test('erasing removes the copy of a file that was being read when the app was killed', async () => {
    await userPicks(Buffer.from('{}'));
    await deviceFiles.removeSharedFiles(Infinity);
    expect(disk.files.size).toBe(0);
  });
});

test('a cancelled picker gives nothing', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
  expect(await deviceFiles.pickFile()).toBeUndefined();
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
