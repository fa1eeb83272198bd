/** Murmur3's last step, after which every bit depends on every other. */
function scrambled(value: number): number {
  const first = Math.imul(value ^ (value >>> 16), 0x85ebca6b);
  const second = Math.imul(first ^ (first >>> 13), 0xc2b2ae35);
  return (second ^ (second >>> 16)) >>> 0;
}

function hex(value: number): string {
  return scrambled(value).toString(16).padStart(8, '0');
}

/**
 * A UUID (version 8) that follows from its parts alone, so that a list gives the same ids on every phone.
 * Stored records have these ids, so the result must never change.
 */
export function contentId(...parts: string[]): string {
  const text = parts.join('\n');
  const { imul } = Math;
  let a = 0x811c9dc5;
  let b = 0x6a09e667;
  let c = 0x3c6ef372;
  let d = 0x510e527f;
  for (let index = 0; index < text.length; index += 1) {
    const code = text.charCodeAt(index);
    a = imul(a ^ code, 0x9e3779b1) ^ (d >>> 15);
    b = imul(b ^ code, 0x85ebca77) ^ (a >>> 13);
    c = imul(c ^ code, 0xc2b2ae3d) ^ (b >>> 16);
    d = imul(d ^ code, 0x27d4eb2f) ^ (c >>> 14);
  }
  const digits = hex(a ^ c) + hex(b ^ d) + hex(c) + hex(d);
  return `${digits.slice(0, 8)}-${digits.slice(8, 12)}-8${digits.slice(13, 16)}-8${digits.slice(17, 20)}-${digits.slice(20)}`;
}
