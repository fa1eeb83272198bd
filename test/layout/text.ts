import type { Font } from 'fontkit';
import { readFileSync } from 'node:fs';
import { TextDecoder } from 'node:util';
import { StyleSheet, type TextStyle } from 'react-native';
import type { ReactTestInstance } from 'react-test-renderer';

// Expo puts in a decoder that knows only UTF-8, and fontkit asks for others as it loads.
Object.assign(globalThis, { TextDecoder });
const { create } = jest.requireActual<typeof import('fontkit')>('fontkit');

/** Inter's own, for text that sets no line height. */
const LINE_SPACING = 1.21;
/** A word with the space or break after it. A line may also end after a hyphen, dash or slash. */
const PIECE = /[^ \n/–-]*[/–-]* *\n?/g;

interface Piece {
  text: string;
  width: number;
  /** Without the space after it, which may hang past a line's end. */
  inkWidth: number;
}

export interface Paragraph {
  text: string;
  pieces: Piece[];
  lineHeight: number;
}

const fonts = new Map<string, Font>();
const widths = new Map<string, number>();

function widthOf(
  text: string,
  { fontFamily = 'Inter_400Regular', fontSize = 14, letterSpacing = 0 }: TextStyle,
) {
  if (!fonts.has(fontFamily)) {
    const file = `node_modules/@expo-google-fonts/inter/${fontFamily.split('_')[1]}/${fontFamily}.ttf`;
    fonts.set(fontFamily, create(readFileSync(file)) as Font);
  }
  const font = fonts.get(fontFamily)!;
  const key = fontFamily + text;
  if (!widths.has(key)) widths.set(key, font.layout(text).advanceWidth / font.unitsPerEm);
  return widths.get(key)! * fontSize + text.length * letterSpacing;
}

function piecesOf(node: ReactTestInstance | string, style: TextStyle): Piece[] {
  if (typeof node !== 'string') {
    const own = typeof node.type === 'string' ? StyleSheet.flatten(node.props.style) : undefined;
    return node.children.flatMap((child) => piecesOf(child, { ...style, ...own }));
  }
  const shown = style.textTransform === 'uppercase' ? node.toUpperCase() : node;
  return shown
    .match(PIECE)!
    .filter(Boolean)
    .map((text) => ({
      text,
      width: widthOf(text.replace('\n', ''), style),
      inkWidth: widthOf(text.trimEnd(), style),
    }));
}

/** What a native text or text field holds, in Inter's real widths. */
export function paragraphOf(host: ReactTestInstance): Paragraph {
  const { value, placeholder } = host.props;
  const style: TextStyle = StyleSheet.flatten(host.props.style) ?? {};
  const pieces = piecesOf(String(host.type) === 'Text' ? host : value || placeholder || '', style);
  return {
    text: pieces.map(({ text }) => text).join(''),
    pieces,
    lineHeight: style.lineHeight ?? (style.fontSize ?? 14) * LINE_SPACING,
  };
}

/** The width of each line when wrapped to `room`. A word too long for a line is split, as on a phone. */
export function wrap({ pieces }: Paragraph, room: number): number[] {
  const lines = [0];
  let used = 0;
  for (const { text, width, inkWidth } of pieces) {
    if (used > 0 && used + inkWidth > room) {
      lines.push(0);
      used = 0;
    }
    for (; room >= 1 && used + inkWidth > room; used -= room) lines.splice(-1, 0, room);
    lines[lines.length - 1] = used + inkWidth;
    used += width;
    if (text.endsWith('\n')) {
      lines.push(0);
      used = 0;
    }
  }
  return lines;
}
