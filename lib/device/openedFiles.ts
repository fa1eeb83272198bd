import { File } from 'expo-file-system';
import { Linking, Platform } from 'react-native';

import { FileError } from '@/lib/exchange/format';
import type { IncomingFile } from '@/lib/services/files';

import { incoming, openedInbox } from './incomingFiles';

const HAS_EXTENSION = /\.\w{3,4}$/;

const refuse = (): Promise<never> =>
  Promise.reject(
    new FileError(
      'The other app did not pass the file on. Save it to the phone, then choose it with Import.',
    ),
  );
const OUT_OF_REACH: IncomingFile = {
  name: '',
  size: 0,
  bytes: refuse,
  text: refuse,
  discard: () => undefined,
};

/** It goes by the name alone, so that no link can have another of the app's files read and then discarded. */
function copyAt(link: string | null): File | undefined {
  const isCopy = Platform.OS === 'ios' && link?.startsWith('file:');
  return link && isCopy ? new File(openedInbox(), new File(link).name) : undefined;
}

export async function launchingCopy(): Promise<File | undefined> {
  return copyAt(await Linking.getInitialURL());
}

function fileAt(link: string): IncomingFile | undefined {
  const copy = copyAt(link);
  if (copy) return copy.exists ? incoming(copy, copy.name) : OUT_OF_REACH;
  if (!link.startsWith('content:')) return undefined;
  // Android lends the other app's own file, so there is no copy. Its link often ends in a code, not a name.
  const lent = new File(link);
  const name = HAS_EXTENSION.test(lent.name) ? lent.name.replace(/^.*[/:]/, '') : 'Shared file';
  return lent.exists ? { ...incoming(lent, name), discard: () => undefined } : OUT_OF_REACH;
}

/** Android gives the launch's link again each time that it rebuilds the screen. */
let hasTakenLaunchLink = false;

export function onFileOpened(listener: (file: IncomingFile) => void): () => void {
  const take = (link: string | null): void => {
    const file = link && fileAt(link);
    if (file) listener(file);
  };
  if (!hasTakenLaunchLink) void Linking.getInitialURL().then(take);
  hasTakenLaunchLink = true;
  const links = Linking.addEventListener('url', ({ url }) => take(url));
  return () => links.remove();
}
