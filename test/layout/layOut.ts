import { screen } from '@testing-library/react-native';
import { Dimensions, StyleSheet, type LayoutRectangle, type ViewStyle } from 'react-native';
import type { ReactTestInstance } from 'react-test-renderer';
import { Edge, Errata, loadYoga, MeasureMode, type MeasureFunction, type Node } from 'yoga-layout/load';

import { applyStyle } from './applyStyle';
import { paragraphOf, wrap, type Paragraph } from './text';

/** A native view, where Yoga put it in the window. */
export interface Box extends LayoutRectangle {
  host: ReactTestInstance;
  style: ViewStyle;
  parent?: Box;
  isListRow: boolean;
  /** Less its padding and border. */
  inner: LayoutRectangle;
  paragraph?: Paragraph;
}

interface Draft extends Pick<Box, 'host' | 'style' | 'isListRow' | 'paragraph'> {
  node: Node;
  children: Draft[];
}

/** A list places its rows by sizes that Jest makes up. Stacking them gives the places that a phone would. */
const STACKED = {
  position: 'relative',
  top: undefined,
  left: undefined,
  width: undefined,
  height: undefined,
  minHeight: undefined,
} as const;

const loading = loadYoga();

export const isScroller = ({ type }: ReactTestInstance) => String(type) === 'RCTScrollView';
const isOutOfView = ({ type, props }: ReactTestInstance) =>
  String(type) === 'RNSScreen' && (props['aria-hidden'] || props.activityState === 0);

function hostsIn({ children }: ReactTestInstance): ReactTestInstance[] {
  return children.flatMap((child) => {
    if (typeof child === 'string' || isOutOfView(child)) return [];
    return typeof child.type === 'string' ? child : hostsIn(child);
  });
}

function isRowOfList({ parent }: ReactTestInstance): boolean {
  return (
    !!parent && typeof parent.type !== 'string' && (parent.props.target === 'Cell' || isRowOfList(parent))
  );
}

/** With what the real ScrollView adds, and its mock leaves out. */
function styleOf(host: ReactTestInstance, parent: ReactTestInstance | undefined): ViewStyle {
  const along = ({ props }: ReactTestInstance) => ({ flexDirection: props.horizontal ? 'row' : 'column' });
  return StyleSheet.flatten([
    isScroller(host) && { flexGrow: 1, flexShrink: 1, overflow: 'scroll', ...along(host) },
    parent && isScroller(parent) && [along(parent), parent.props.contentContainerStyle],
    String(host.type) === 'KeyboardProvider' && { flex: 1 },
    host.props.style,
    [host, ...hostsIn(host)].some(isRowOfList) && STACKED,
  ]);
}

function measuring(paragraph: Paragraph, mostLines: number): MeasureFunction {
  return (width, mode) => {
    const room = mode === MeasureMode.Undefined ? Infinity : width;
    const lines = wrap(paragraph, room + 0.01);
    // Text that wraps takes all the width that it was offered.
    return {
      width: lines.length > 1 && room < Infinity ? room : Math.max(...lines),
      height: Math.min(lines.length, mostLines) * paragraph.lineHeight,
    };
  };
}

function boxesOf({ node, children, ...draft }: Draft, parent?: Box): Box[] {
  if (draft.style.display === 'none') return [];
  const { left, top, width, height } = node.getComputedLayout();
  const [x, y] = [left + (parent?.x ?? 0), top + (parent?.y ?? 0)];
  const edge = (side: Edge) => node.getComputedPadding(side) + node.getComputedBorder(side);
  const inner = {
    x: x + edge(Edge.Left),
    y: y + edge(Edge.Top),
    width: width - edge(Edge.Left) - edge(Edge.Right),
    height: height - edge(Edge.Top) - edge(Edge.Bottom),
  };
  const box = { ...draft, parent, x, y, width, height, inner };
  return [box, ...children.flatMap((child) => boxesOf(child, box))];
}

/** Lays out what is rendered with the phones' own layout engine, set as React Native sets it. */
export async function layOut(): Promise<Box[]> {
  const yoga = await loading;
  const config = yoga.Config.create();
  config.setErrata(Errata.All);
  config.setPointScaleFactor(3);

  const draftOf = (host: ReactTestInstance, parent?: ReactTestInstance): Draft => {
    const type = String(host.type);
    const node = yoga.Node.create(config);
    const style = styleOf(host, parent);
    applyStyle(node, style);
    const paragraph = /^Text(Input)?$/.test(type) ? paragraphOf(host) : undefined;
    const mostLines =
      type === 'TextInput' && !host.props.multiline ? 1 : host.props.numberOfLines || Infinity;
    if (paragraph) node.setMeasureFunc(measuring(paragraph, mostLines));
    const children =
      paragraph || type.startsWith('RNSVG') ? [] : hostsIn(host).map((child) => draftOf(child, host));
    children.forEach((child, index) => node.insertChild(child.node, index));
    return { host, node, style, paragraph, children, isListRow: isRowOfList(host) };
  };

  const root = draftOf(screen.root);
  const { width, height } = Dimensions.get('window');
  root.node.calculateLayout(width, height);
  const boxes = boxesOf(root);
  root.node.freeRecursive();
  config.free();
  return boxes;
}
