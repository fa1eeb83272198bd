import * as s from 'superstruct';

import { finishGently, type Steps } from '@/lib/basics/steps';
import { decodeInSteps, encodeInSteps } from '@/lib/basics/utf8';
import { FileError, MAX_FILE_BYTES, MAX_FILE_MEGABYTES } from '@/lib/exchange/format';
import type { OutgoingFile } from '@/lib/services/files';
import type { Cipher } from '@/lib/services/locks';

// docs/formats.md describes the file, and how to open it without Doorbook.

const LOCK_VERSION = 1;
/** Sealed by itself, so that a wrong code is told at once, and told apart from a damaged file. */
const PROOF = 'Doorbook';

/** Decoders overlook the spare bits and padding at the end of Base64, so a change there is looked for here. */
const SOUND_ENDING = /^[A-Za-z\d+/]+(?:[AQgw]==|[AEIMQUYcgkosw048]=)?$/;
const Sealed = s.refine(
  s.string(),
  'sealed',
  (text) => text.length % 4 === 0 && SOUND_ENDING.test(text.slice(-4)),
);
const VersionSchema = s.type({ doorbookLocked: s.number() });
const LockedSchema = s.type({ doorbookLocked: s.literal(LOCK_VERSION), proof: Sealed, sealed: Sealed });

export type LockedFile = s.Infer<typeof LockedSchema>;

function refuseAsDamaged(): never {
  throw new FileError('This locked backup is damaged: it was changed or cut short. Try another copy.');
}

export async function lockFile(file: OutgoingFile, code: string, cipher: Cipher): Promise<OutgoingFile> {
  const seal = async (text: string): Promise<string> =>
    cipher.seal(await finishGently(encodeInSteps(text)), code);
  // Base64 needs no escaping, and searching all of it for some would stall the screen.
  const text = `{"doorbookLocked":${LOCK_VERSION},"proof":"${await seal(PROOF)}","sealed":"${await seal(file.text)}"}`;
  if (text.length > MAX_FILE_BYTES) {
    throw new FileError(
      `Locked, the file would pass ${MAX_FILE_MEGABYTES} MB, which is too large to import. With Lock backups off, it fits.`,
    );
  }
  return { ...file, name: file.name.replace(/\.json$/, '-locked.json'), text };
}

/** Undefined for any other kind of file, which it tells from the first few characters. */
export function asLockedFile(text: string): LockedFile | undefined {
  if (!/^\s*\{\s*"doorbookLocked"/.test(text.slice(0, 100))) return undefined;
  try {
    const json: unknown = JSON.parse(text);
    if (VersionSchema.create(json).doorbookLocked <= LOCK_VERSION) return LockedSchema.create(json);
  } catch {
    refuseAsDamaged();
  }
  throw new FileError('The file was locked by a newer version of Doorbook. Update the app first.');
}

export function fitsLock({ proof }: LockedFile, code: string, cipher: Cipher): Promise<boolean> {
  return cipher.open(proof, code).then(
    () => true,
    () => false,
  );
}

/** Gives the steps to the backup's text. The code must be one that `fitsLock`. */
export function unlockFile({ sealed }: LockedFile, code: string, cipher: Cipher): Promise<Steps<string>> {
  // The phone's quick decoder reads only files, and the unlocked records are not to be written to one.
  return cipher.open(sealed, code).then(decodeInSteps, refuseAsDamaged);
}
