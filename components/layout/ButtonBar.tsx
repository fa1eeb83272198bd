import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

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
            <View key={button.label} style={styles.button}>
              <Button isChrome {...button} />
            </View>
          ))}
        </Row>
      </Column>
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  bar: { paddingVertical: SPACE.md },
  buttons: { rowGap: SPACE.xs },
  // Narrower than other rows of buttons allow, since a second line would leave little above a keyboard.
  button: { flexGrow: 1, maxWidth: '100%' },
});
