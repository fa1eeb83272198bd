import { createCipheriv, createDecipheriv, createHash, randomBytes, randomFillSync } from 'node:crypto';

// expo-crypto over Node's, with Android's habits: no Base64 for `fromCombined`, and a buffer with room to spare.

export { randomUUID } from 'node:crypto';

const TAG_BYTES = 16;

export const CryptoDigestAlgorithm = { SHA256: 'sha256' };
export const getRandomValues = (array: Uint8Array) => randomFillSync(array);
export const digestStringAsync = async (algorithm: string, text: string) =>
  createHash(algorithm).update(text).digest('hex');
export const AESEncryptionKey = {
  import: async (key: string, encoding: 'hex') => Buffer.from(key, encoding),
};

export class AESSealedData {
  tagSize = TAG_BYTES;
  constructor(
    readonly nonce: Buffer,
    readonly tagged: Buffer,
  ) {}
  static fromParts = (nonce: string, tagged: string) =>
    new AESSealedData(Buffer.from(nonce, 'base64'), Buffer.from(tagged, 'base64'));
  get ivSize() {
    return this.nonce.length;
  }
  get combinedSize() {
    return this.nonce.length + this.tagged.length;
  }
  combined = async (encoding: 'base64') => Buffer.concat([this.nonce, this.tagged]).toString(encoding);
}

export async function aesEncryptAsync(
  plain: Uint8Array,
  key: Buffer,
  options: { nonce: { length: number } },
) {
  const nonce = randomBytes(options.nonce.length);
  const cipher = createCipheriv('aes-256-gcm', key, nonce);
  return new AESSealedData(nonce, Buffer.concat([cipher.update(plain), cipher.final(), cipher.getAuthTag()]));
}

export async function aesDecryptAsync({ nonce, tagged }: AESSealedData, key: Buffer) {
  const decipher = createDecipheriv('aes-256-gcm', key, nonce).setAuthTag(tagged.subarray(-TAG_BYTES));
  const pieces = [decipher.update(tagged.subarray(0, -TAG_BYTES)), decipher.final()];
  return new Uint8Array(Buffer.concat(pieces, tagged.length));
}
