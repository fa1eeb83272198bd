import { File } from 'expo-file-system';
import { Linking, Platform } from 'react-native';

import type { IncomingFile } from '@/lib/services/files';

import { incoming, openedInbox } from './incomingFiles';

const HAS_EXTENSION = /\.\w{3,4}$/;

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
  if (copy?.exists) return incoming(copy, copy.name);
  if (!link.startsWith('content:')) return undefined;
  // Android lends the other app's own file, so there is no copy. Its link often ends in a code, not a name.
  const lent = new File(link);
  const name = HAS_EXTENSION.test(lent.name) ? lent.name.replace(/^.*[/:]/, '') : 'Shared file';
  return lent.exists ? { ...incoming(lent, name), discard: () => undefined } : undefined;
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
