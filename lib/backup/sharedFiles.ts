import { forgetsHousehold } from '@/lib/actions/forget';
import type { FileService } from '@/lib/services/files';
import type { Repository } from '@/lib/storage/repository';

/** Long enough for a mail app to have finished reading a shared file. */
const SHARED_FILE_LIFE_MS = 24 * 60 * 60 * 1000;

/** Removes day-old exports now, and every export whenever a household is forgotten. Returns how to stop. */
export function watchSharedFiles(
  repository: Repository,
  files: Pick<FileService, 'removeSharedFiles'>,
  onLeftBehind: () => unknown,
): () => void {
  // The next launch tries again.
  files.removeSharedFiles(Date.now() - SHARED_FILE_LIFE_MS).catch(() => undefined);
  return repository.onStored((changes) => {
    if (forgetsHousehold(changes)) files.removeSharedFiles(Infinity).catch(onLeftBehind);
  });
}
