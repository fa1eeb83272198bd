import {
  aesDecryptAsync,
  aesEncryptAsync,
  AESEncryptionKey,
  AESSealedData,
  CryptoDigestAlgorithm,
  digestStringAsync,
  getRandomValues,
} from 'expo-crypto';

import { NONCE_BYTES, type Cipher } from '@/lib/services/locks';

const NONCE_CHARACTERS = (NONCE_BYTES / 3) * 4;

async function keyFor(code: string): Promise<AESEncryptionKey> {
  return AESEncryptionKey.import(await digestStringAsync(CryptoDigestAlgorithm.SHA256, code), 'hex');
}

export const deviceCipher: Cipher = {
  // Not `getRandomBytes`, which may fall back on `Math.random` in a development build.
  randomBytes: (count) => getRandomValues(new Uint8Array(count)),

  async seal(plain, code) {
    const sealed = await aesEncryptAsync(plain, await keyFor(code), { nonce: { length: NONCE_BYTES } });
    return sealed.combined('base64');
  },

  async open(text, code) {
    // Android's `fromCombined` takes no Base64, whatever its type says.
    const sealed = AESSealedData.fromParts(text.slice(0, NONCE_CHARACTERS), text.slice(NONCE_CHARACTERS));
    const plain = await aesDecryptAsync(sealed, await keyFor(code));
    // Android hands back its whole buffer, which the system may have sized generously.
    return plain.subarray(0, sealed.combinedSize - sealed.ivSize - sealed.tagSize);
  },
};
