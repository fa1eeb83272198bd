import { Dimensions, type LayoutRectangle } from 'react-native';

import { settle } from '@/test/native/user';

import { isScroller, layOut, type Box } from './layOut';
import { wrap } from './text';

/** Rounding to pixels moves an edge by less than this. */
const SLACK = 1;
/** At double size, a word longer than this fits no card on a small phone. */
const LONGEST_WORD = 14;

type Axis = readonly ['x', 'width'] | readonly ['y', 'height'];
const ACROSS: Axis = ['x', 'width'];
const DOWN: Axis = ['y', 'height'];

const sticksOut = (part: LayoutRectangle, whole: LayoutRectangle, [start, length]: Axis) =>
  part[start] < whole[start] - SLACK || part[start] + part[length] > whole[start] + whole[length] + SLACK;

const hasEdges = ({ style, host }: Box) =>
  style.overflow === 'hidden' ||
  style.backgroundColor ||
  style.borderWidth ||
  host.props.accessible ||
  isScroller(host);

function placeFault({ inner, parent, paragraph }: Box, axis: Axis) {
  for (let around = parent; around; around = around.parent) {
    const scrolls = isScroller(around.host) && !!around.host.props.horizontal === (axis === ACROSS);
    if (scrolls) return around.height < paragraph!.lineHeight ? 'no room to scroll to' : undefined;
    if (hasEdges(around) && sticksOut(inner, around, axis)) return 'outside its box';
  }
  return sticksOut(inner, { x: 0, y: 0, ...Dimensions.get('window') }, axis) ? 'off the screen' : undefined;
}

function fitFault({ host, inner, paragraph }: Box, mayShorten: (text: string) => boolean) {
  const { text, pieces, lineHeight } = paragraph!;
  const { numberOfLines, adjustsFontSizeToFit, minimumFontScale = 0.75 } = host.props;
  const room = inner.width / (adjustsFontSizeToFit ? minimumFontScale : 1) + SLACK;
  const lines = wrap(paragraph!, room).length;
  const shown = Math.min(lines, numberOfLines || lines);
  if (shown * lineHeight > inner.height + SLACK) return 'cut off below';
  // Even a preview must show a few letters.
  if (shown < lines) return mayShorten(text) && room > 2 * lineHeight ? undefined : 'cut short';
  return pieces.some((word) => word.inkWidth > room && word.text.trim().length <= LONGEST_WORD)
    ? 'split within a word'
    : undefined;
}

/** Each text that is cut or off the screen. `mayShorten` names those that may end in an ellipsis. */
export async function textFaults(mayShorten: (text: string) => boolean = () => false) {
  // Some parts arrange themselves by the size that they are given.
  const listening = (await layOut())
    .filter(({ host, isListRow }) => host.props.onLayout && !isListRow)
    .map((box) => ({ ...box, onLayout: box.host.props.onLayout }));
  await settle(() => {
    for (const { onLayout, x, y, width, height, parent } of listening) {
      const layout = { x: x - (parent?.x ?? 0), y: y - (parent?.y ?? 0), width, height };
      onLayout({ nativeEvent: { layout }, persist: () => undefined });
    }
  });

  const texts = (await layOut()).filter(({ paragraph }) => paragraph?.text.trim());
  if (texts.length === 0) throw new Error('No text was laid out');
  const faults = texts.flatMap((box) => {
    // A field scrolls its own text.
    const isField = String(box.host.type) === 'TextInput';
    const fault =
      placeFault(box, ACROSS) ?? placeFault(box, DOWN) ?? (isField ? undefined : fitFault(box, mayShorten));
    return fault ? `${fault}: ${box.paragraph!.text}` : [];
  });
  return [...new Set(faults)];
}
