import { createDecipheriv, createHash } from 'node:crypto';

/** Opens a locked backup as docs/formats.md says to, with none of the app's code. */
export function openWithNode(file: string, code: string) {
  const key = createHash('sha256').update(code.replace(/\s/g, '')).digest();
  const sealed = Buffer.from(JSON.parse(file).sealed, 'base64');
  const aes = createDecipheriv('aes-256-gcm', key, sealed.subarray(0, 12)).setAuthTag(sealed.subarray(-16));
  return Buffer.concat([aes.update(sealed.subarray(12, -16)), aes.final()]).toString();
}
