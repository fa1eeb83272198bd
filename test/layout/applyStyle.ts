import type { ViewStyle } from 'react-native';
import {
  Align,
  Display,
  Edge,
  FlexDirection,
  Gutter,
  Justify,
  Overflow,
  PositionType,
  Wrap,
  type Node,
} from 'yoga-layout/load';

const NUMBERS = /^((min|max)?(width|height)|flex(Grow|Shrink|Basis)?|aspectRatio)$/i;
const GUTTERS: Record<string, Gutter> = { gap: Gutter.All, rowGap: Gutter.Row, columnGap: Gutter.Column };
const CHOICES: Record<string, object> = {
  alignContent: Align,
  alignItems: Align,
  alignSelf: Align,
  display: Display,
  flexDirection: FlexDirection,
  flexWrap: { ...Wrap, Nowrap: Wrap.NoWrap },
  justifyContent: Justify,
  overflow: Overflow,
};

/** "space-between" as "SpaceBetween". */
const titled = (name: string) => name.replace(/(?:^|-)(.)/g, (_, letter: string) => letter.toUpperCase());
const member = (choices: object, name: string) => Reflect.get(choices, titled(name));

/** Yoga's setter for a style, with its parameters, or nothing if the style does not bear on layout. */
function settingFor(name: string, value: string): [string, ...unknown[]] | undefined {
  if (NUMBERS.test(name)) return [name, value];
  if (name in CHOICES) return [name, member(CHOICES[name], value)];
  if (name in GUTTERS) return ['gap', GUTTERS[name], value];
  if (name === 'position') return ['positionType', member(PositionType, value)];
  if (/^(top|right|bottom|left|start|end)$/.test(name)) return ['position', member(Edge, name), value];
  const [, kind, edge] = /^(margin|padding|inset)(.*)$/.exec(name) ?? /^(border)(.*)Width$/.exec(name) ?? [];
  return kind ? [kind === 'inset' ? 'position' : kind, member(Edge, edge || 'all'), value] : undefined;
}

export function applyStyle(node: Node, style: ViewStyle) {
  for (const [name, value] of Object.entries(style)) {
    const [setter, ...parameters] = (value !== undefined && value !== null && settingFor(name, value)) || [];
    if (parameters.includes(undefined)) throw new Error(`No Yoga setting for ${name}: ${value}`);
    if (setter) Reflect.get(node, `set${titled(setter)}`).apply(node, parameters);
  }
}
