import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { FileFormat, FileService, OutgoingFile } from '@/lib/services/files';

import { incomingFolders, pickFile } from './incomingFiles';
import { launchingCopy, onFileOpened } from './openedFiles';

/** In the cache, which iOS leaves out of iCloud backups. */
const EXPORTS_FOLDER = 'exports';
/** Where expo-print leaves a file if the app is killed midway. */
const PRINT_FOLDER = 'Print';

const FILE_TYPES: Record<FileFormat, { mimeType: string; UTI: string }> = {
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
  json: { mimeType: 'application/json', UTI: 'public.json' },
  pdf: { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
};

/** In points: as wide as A4 and as tall as Letter, so that it prints unscaled on either. Only iOS reads the margins. */
const PAGE = { width: 595, height: 792, margins: { top: 40, right: 45, bottom: 40, left: 45 } };

/** A mail app may read a file long after it was shared, so a later one never takes its path. */
async function writeExport({ name, format, text }: OutgoingFile): Promise<File> {
  const folder = new Directory(Paths.cache, EXPORTS_FOLDER, randomUUID());
  folder.create({ intermediates: true });
  const file = new File(folder, name);
  try {
    if (format === 'pdf') await new File((await printToFileAsync({ html: text, ...PAGE })).uri).move(file);
    else file.write(text);
    return file;
  } catch (error) {
    folder.delete();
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

  pickFile,
  onFileOpened,

  async removeSharedFiles(madeBefore) {
    // A copy keeps its original's date, so the one that is about to be read may look old.
    const spared = madeBefore === Infinity ? undefined : await launchingCopy();
    const outgoing = [EXPORTS_FOLDER, PRINT_FOLDER].map((name) => new Directory(Paths.cache, name));
    for (const folder of [...outgoing, ...incomingFolders()]) {
      for (const entry of folder.exists ? folder.list() : []) {
        if (entry.uri !== spared?.uri && (entry.info().modificationTime ?? 0) <= madeBefore) entry.delete();
      }
    }
  },
};
