import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BottomBar } from '@/components/layout/BottomBar';
import { readable } from '@/components/layout/readable';
import { Column } from '@/components/ui/Stack';
import { SPACE } from '@/constants/theme';
import { useTextScale } from '@/hooks/layout/useTextScale';

import type { ButtonsLayout } from './DoorButtons';
import { rowShape } from './rowShape';

interface DoorBarProps {
  width: number;
  caption?: ReactNode;
  /** Says which door the buttons are for. */
  door: ReactNode;
  buttons: (layout: ButtonsLayout) => ReactNode;
}

/** One door and its buttons, kept under the thumb. */
export function DoorBar({ width, caption, door, buttons }: DoorBarProps): ReactNode {
  const shape = rowShape(width, useTextScale({ isChrome: true }));
  const isStacked = shape === 'stacked';
  return (
    <BottomBar>
      <Column testID="bar" gap="sm" style={[readable, styles.bar]}>
        {caption}
        <View style={[styles.parts, !isStacked && styles.line]}>
          <Column fill={!isStacked}>{door}</Column>
          {buttons({ shape, isChrome: true })}
        </View>
      </Column>
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm },
  parts: { gap: SPACE.sm },
  line: { flexDirection: 'row', alignItems: 'center' },
});
