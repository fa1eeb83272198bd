import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button, type ButtonProps } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Stack';
import { SPACE } from '@/constants/theme';

import { BottomBar } from './BottomBar';
import { readable } from './readable';

/** A screen's main actions, under the thumb. `children` go above them. */
export function ButtonBar({
  buttons,
  children,
}: {
  buttons: readonly ButtonProps[];
  children?: ReactNode;
}): ReactNode {
  return (
    <BottomBar>
      <Column gap="sm" style={[readable, styles.bar]}>
        {children}
        <Row wrap style={styles.buttons}>
          {buttons.map((button) => (
            <Button key={button.label} grow isChrome {...button} />
          ))}
        </Row>
      </Column>
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  bar: { paddingVertical: SPACE.md },
  buttons: { rowGap: SPACE.xs },
});
