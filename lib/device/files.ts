import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { FileFormat, FileService, OutgoingFile } from '@/lib/services/files';

/** In the cache, which iOS leaves out of iCloud backups. */
const EXPORTS_FOLDER = 'exports';
/** The last two are where the libraries leave a file if the app is killed midway. */
const FOLDERS_WITH_RECORDS = [EXPORTS_FOLDER, 'Print', 'DocumentPicker'];

const FILE_TYPES: Record<FileFormat, { mimeType: string; UTI: string }> = {
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
  json: { mimeType: 'application/json', UTI: 'public.json' },
  pdf: { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
};

/** In points: as wide as A4 and as tall as Letter, so that it prints unscaled on either. Only iOS reads the margins. */
const PAGE = { width: 595, height: 792, margins: { top: 45, right: 45, bottom: 45, left: 45 } };

async function writeExport({ name, format, text }: OutgoingFile): Promise<File> {
  const folder = new Directory(Paths.cache, EXPORTS_FOLDER);
  folder.create({ idempotent: true });
  const file = new File(folder, name);
  try {
    if (file.exists) file.delete();
    if (format === 'pdf') await new File((await printToFileAsync({ html: text, ...PAGE })).uri).move(file);
    else file.write(text);
    return file;
  } catch (error) {
    if (file.exists) file.delete();
    throw error;
  }
}

const SHEET_OPENS_MS = 1000;

let isSharing = false;

/** Android rejects a second share sheet and iOS stacks it, so neither gets the chance. */
async function oneAtATime(share: () => Promise<unknown>): Promise<void> {
  if (isSharing) throw new Error('A share sheet is already open.');
  isSharing = true;
  try {
    await share();
  } finally {
    isSharing = false;
  }
}

export const deviceFiles: FileService = {
  shareFile: (file) =>
    oneAtATime(async () => shareAsync((await writeExport(file)).uri, FILE_TYPES[file.format])),

  // expo-sharing takes files only. On iOS, Share never answers if the user backs out of the app they chose.
  shareText: (message) =>
    oneAtATime(() =>
      Promise.race([Share.share({ message }), new Promise((resolve) => setTimeout(resolve, SHEET_OPENS_MS))]),
    ),

  async pickFile(checkSize) {
    // Any type, because mail and chat apps label JSON unreliably.
    const picked = (await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true })).assets?.[0];
    if (!picked) return undefined;
    const copy = new File(picked.uri);
    try {
      checkSize(copy.size);
      return await copy.bytes();
    } finally {
      if (copy.exists) copy.delete();
    }
  },

  async removeSharedFiles(madeBefore) {
    const folders = FOLDERS_WITH_RECORDS.map((name) => new Directory(Paths.cache, name));
    for (const entry of folders.flatMap((folder) => (folder.exists ? folder.list() : []))) {
      if ((entry.info().modificationTime ?? 0) <= madeBefore) entry.delete();
    }
  },
};
