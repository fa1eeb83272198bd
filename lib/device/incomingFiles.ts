import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import type { IncomingFile } from '@/lib/services/files';

const BYTE_ORDER_MARK = '\ufeff';
const REPLACEMENT_CHARACTER = '\ufffd';

/** The phone decodes many times faster than JavaScript. It is iOS that throws at what is not UTF-8. */
async function strictText(file: File): Promise<string> {
  const text = await file.text();
  // Android puts this mark in place of bad bytes. A sound file may hold one too, and only the bytes can tell.
  if (text.includes(REPLACEMENT_CHARACTER))
    new TextDecoder('utf-8', { fatal: true }).decode(await file.bytes());
  return text.startsWith(BYTE_ORDER_MARK) ? text.slice(1) : text;
}

export function incoming(copy: File, name: string): IncomingFile {
  return {
    name,
    size: copy.size,
    bytes: () => copy.bytes(),
    text: () => strictText(copy).catch(() => undefined),
    discard() {
      if (copy.exists) copy.delete();
    },
  };
}

export async function pickFile(): Promise<IncomingFile | undefined> {
  const { assets } = await getDocumentAsync({
    // Mail and chat apps label JSON unreliably.
    type: '*/*',
    // The picker on iOS makes a copy by itself. With a second, nobody would know where the first is.
    copyToCacheDirectory: Platform.OS !== 'ios',
  });
  const picked = assets?.[0];
  return picked && incoming(new File(picked.uri), picked.name);
}

/** Where iOS puts its copy of a file that is opened from another app. */
export function openedInbox(): Directory {
  return new Directory(Paths.document, 'Inbox');
}

/** Where a copy is left if the app is killed before it can be discarded. */
export function incomingFolders(): Directory[] {
  const pickerCache = new Directory(Paths.cache, 'DocumentPicker');
  if (Platform.OS !== 'ios') return [pickerCache];
  const temporary = new Directory(Paths.document.parentDirectory, 'tmp');
  const pickerInboxes = (temporary.exists ? temporary.list() : []).filter(
    (entry): entry is Directory => entry instanceof Directory && entry.name.endsWith('-Inbox'),
  );
  return [pickerCache, openedInbox(), ...pickerInboxes];
}
