import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, type ButtonProps } from '@/components/ui/Button';
import { Row } from '@/components/ui/Stack';
import { MAX_CHROME_SCALE, SPLIT_WIDTH } from '@/constants/theme';
import { useSafeWidth } from '@/hooks/layout/useSafeWidth';
import { useLook } from '@/lib/theme/useLook';

const WIDTH_FOR_ICONS = 360;

/** Two equal columns, or one for large text. On a small phone or in a tablet's side pane, the icons make way. */
export function ActionGrid({ actions }: { actions: readonly (ButtonProps | false)[] }): ReactNode {
  const width = useSafeWidth();
  const { fontScale } = useLook();
  const isStacked = fontScale > MAX_CHROME_SCALE;
  const hasIcons = isStacked || (width >= WIDTH_FOR_ICONS * fontScale && width < SPLIT_WIDTH);

  return (
    <Row wrap style={styles.grid}>
      {actions.map(
        (action) =>
          action && (
            <View key={action.glyph} style={isStacked ? styles.whole : styles.half}>
              <Button variant="tinted" grow {...action} glyph={hasIcons ? action.glyph : undefined} />
            </View>
          ),
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  grid: { alignItems: 'stretch' },
  half: { flexGrow: 1, flexBasis: '45%' },
  whole: { width: '100%' },
});
