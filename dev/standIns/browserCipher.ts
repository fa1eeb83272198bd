import { finishGently, type Steps } from '@/lib/basics/steps';
import { NONCE_BYTES, type Cipher } from '@/lib/services/locks';

const PIECE_LENGTH = 65_536;

async function keyFor(code: string): Promise<CryptoKey> {
  const digest = await crypto.subtle.digest('SHA-256', new TextEncoder().encode(code));
  return crypto.subtle.importKey('raw', digest, 'AES-GCM', false, ['encrypt', 'decrypt']);
}

function toBase64(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result).replace(/^.*?,/, ''));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

/** In pieces, since a phone does this natively and a long stall here would be the stand-in's own. */
function* fromBase64(text: string): Steps<Uint8Array<ArrayBuffer>> {
  const bytes = new Uint8Array(Math.ceil(text.length * 0.75));
  let length = 0;
  const append = (binary: string): void => {
    for (let index = 0; index < binary.length; index++) bytes[length++] = binary.charCodeAt(index);
  };
  for (let start = 0; start < text.length; start += PIECE_LENGTH) {
    append(atob(text.slice(start, start + PIECE_LENGTH)));
    yield start / text.length;
  }
  return bytes.subarray(0, length);
}

const randomBytes = (count: number): Uint8Array<ArrayBuffer> => crypto.getRandomValues(new Uint8Array(count));

/** The browser's own AES-GCM, so a file locked here opens on a phone. */
export const browserCipher: Cipher = {
  randomBytes,
  async seal(plain, code) {
    const iv = randomBytes(NONCE_BYTES);
    const encrypted = await crypto.subtle.encrypt({ name: 'AES-GCM', iv }, await keyFor(code), plain);
    return toBase64(new Blob([iv, encrypted]));
  },
  async open(sealed, code) {
    const bytes = await finishGently(fromBase64(sealed));
    const method = { name: 'AES-GCM', iv: bytes.subarray(0, NONCE_BYTES) };
    return new Uint8Array(
      await crypto.subtle.decrypt(method, await keyFor(code), bytes.subarray(NONCE_BYTES)),
    );
  },
};
