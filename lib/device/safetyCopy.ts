import { File, Paths } from 'expo-file-system';

import type { SafetyCopy } from '@/lib/services/files';

const finished = (): File => new File(Paths.document, 'safety-copy.json');
const unfinished = (): File => new File(Paths.document, 'safety-copy.partial');

/** For Android alone: on iOS this folder goes into iCloud backups, and the store does not wipe itself. */
export const deviceSafetyCopy: SafetyCopy = {
  async writtenAt() {
    const file = finished();
    return file.exists ? (file.info().modificationTime ?? 0) : undefined;
  },

  read: () => finished().text(),

  async write(text) {
    const file = unfinished();
    try {
      file.create({ overwrite: true });
      file.write(text);
    } catch (error) {
      // On a full disk, half a copy would hold the room that the next save needs.
      if (file.exists) file.delete();
      throw error;
    }
    file.moveSync(finished(), { overwrite: true });
  },

  async remove() {
    for (const file of [finished(), unfinished()]) if (file.exists) file.delete();
  },
};
