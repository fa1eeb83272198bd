import type { Steps } from './steps';

// For text as long as a backup, which in one piece would stall the screen.

const PIECE_LENGTH = 65_536;
const LAST_SINGLE_UNIT = 0xffff;

export function* encodeInSteps(text: string): Steps<Uint8Array<ArrayBuffer>> {
  const encoder = new TextEncoder();
  const pieces: Uint8Array[] = [];
  for (let start = 0, end = 0; start < text.length; start = end) {
    end = start + PIECE_LENGTH;
    // An emoji's two halves must stay together.
    if ((text.codePointAt(end - 1) ?? 0) > LAST_SINGLE_UNIT) end += 1;
    pieces.push(encoder.encode(text.slice(start, end)));
    yield start / text.length;
  }
  const bytes = new Uint8Array(pieces.reduce((sum, { length }) => sum + length, 0));
  let offset = 0;
  for (const piece of pieces) {
    bytes.set(piece, offset);
    offset += piece.length;
    yield 1;
  }
  return bytes;
}

export function* decodeInSteps(bytes: Uint8Array): Steps<string> {
  const decoder = new TextDecoder();
  const pieces: string[] = [];
  for (let start = 0; start < bytes.length; start += PIECE_LENGTH) {
    pieces.push(decoder.decode(bytes.subarray(start, start + PIECE_LENGTH), { stream: true }));
    yield start / bytes.length;
  }
  return pieces.join('');
}
