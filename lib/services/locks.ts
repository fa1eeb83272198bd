/** The phone's secure store. It is apart from the records, so no import or recovery can touch it. */
export interface SecretStore {
  read(name: string): Promise<string | undefined>;
  write(name: string, value: string): Promise<void>;
  remove(name: string): Promise<void>;
}

/** AES-256-GCM under the SHA-256 of a code. Sealed text is the nonce, ciphertext and tag, in Base64. */
export interface Cipher {
  randomBytes(count: number): Uint8Array;
  /** Takes a fresh nonce each time. */
  seal(plain: Uint8Array<ArrayBuffer>, code: string): Promise<string>;
  /** Rejects if the code is wrong or a byte has changed. */
  open(sealed: string, code: string): Promise<Uint8Array>;
}

export const NONCE_BYTES = 12;

export type OwnerAnswer = 'recognised' | 'refused' | 'no_passcode';

/** Asks for the phone's own face, fingerprint or passcode. Never rejects. */
export type OwnerCheck = (reason: string) => Promise<OwnerAnswer>;
