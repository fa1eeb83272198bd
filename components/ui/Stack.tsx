import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { SPACE } from '@/constants/theme';

interface StackProps extends ViewProps {
  gap?: keyof typeof SPACE;
  /** Takes the room that its siblings leave. */
  fill?: boolean;
}

export function Column({ gap, fill, style, ...rest }: StackProps): ReactNode {
  return <View style={[gap && GAPS[gap], fill && styles.fill, style]} {...rest} />;
}

interface RowProps extends StackProps {
  wrap?: boolean;
  /** Pushes the children to the two ends. */
  spread?: boolean;
}

export function Row({ gap = 'sm', wrap, spread, style, ...rest }: RowProps): ReactNode {
  return (
    <Column gap={gap} style={[styles.row, wrap && styles.wrap, spread && styles.spread, style]} {...rest} />
  );
}

/** Registered like any other style, so that a browser too lets a caller's `rowGap` win. */
const GAPS = StyleSheet.create(
  Object.fromEntries(Object.entries(SPACE).map(([name, gap]) => [name, { gap }])),
);

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
});
