import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconTile } from '@/components/ui/IconTile';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/theme';
import { themedStyles } from '@/lib/theme/themedStyles';

interface CoverProps {
  title: string;
  message?: string;
  /** Goes at the foot, under the thumb. */
  children?: ReactNode;
}

export function Cover({ title, message, children }: CoverProps): ReactNode {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <View
      accessibilityViewIsModal
      collapsable={false}
      style={[StyleSheet.absoluteFill, styles.cover, { paddingTop: top, paddingBottom: bottom }]}
    >
      <Column fill style={styles.column}>
        <Column fill gap="sm" style={styles.centre}>
          <IconTile glyph="lock" size={72} />
          <Text role="heading" centered size="title" weight="bold" isChrome style={styles.title}>
            {title}
          </Text>
          {message !== undefined && (
            <Text centered color="secondary" isChrome>
              {message}
            </Text>
          )}
        </Column>
        {children}
      </Column>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  cover: { alignItems: 'center', backgroundColor: colors.background },
  column: { width: '100%', maxWidth: 400, padding: SPACE.xl },
  centre: { alignItems: 'center', justifyContent: 'center' },
  title: { marginTop: SPACE.md },
}));
