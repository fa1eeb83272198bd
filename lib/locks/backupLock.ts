import * as s from 'superstruct';

import type { SecretStore } from '@/lib/services/locks';

const SECRET_NAME = 'backup-lock';

const BackupLockSchema = s.type({
  code: s.string(),
  /** A code locks nothing until the user has typed it back. */
  state: s.enums(['unconfirmed', 'on', 'off']),
});

export type BackupLock = s.Infer<typeof BackupLockSchema>;

/** Undefined if this phone has no code. It rejects if it cannot tell, which must never pass for "no lock". */
export async function readBackupLock(secrets: SecretStore): Promise<BackupLock | undefined> {
  const text = await secrets.read(SECRET_NAME);
  return text === undefined ? undefined : BackupLockSchema.create(JSON.parse(text));
}

export function writeBackupLock(secrets: SecretStore, lock: BackupLock | undefined): Promise<void> {
  return lock ? secrets.write(SECRET_NAME, JSON.stringify(lock)) : secrets.remove(SECRET_NAME);
}

/** The code, if files may have been locked with it. */
export function confirmedCode(lock: BackupLock | undefined): string | undefined {
  return lock?.state === 'unconfirmed' ? undefined : lock?.code;
}
