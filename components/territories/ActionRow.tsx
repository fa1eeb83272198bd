import type { ReactNode } from 'react';

import { Icon, type Glyph } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACE } from '@/constants/theme';
import { themedStyles } from '@/lib/theme/themedStyles';
import { useLook } from '@/lib/theme/useLook';

interface Action {
  glyph: Glyph;
  label: string;
  onPress: () => unknown;
}

/** One slim row, so that the streets beneath it lead the screen. Large text takes two. */
export function ActionRow({ actions }: { actions: readonly (Action | false)[] }): ReactNode {
  const styles = useStyles();
  const isTextLarge = useLook().fontScale > 1;
  return (
    <Row wrap={isTextLarge} gap="xs" style={styles.row}>
      {actions.map(
        (action) =>
          action && (
            <Touchable
              key={action.glyph}
              onPress={action.onPress}
              style={[styles.action, isTextLarge && styles.twoToARow]}
            >
              <Icon glyph={action.glyph} color="brand" />
              <Text centered size="caption" weight="semibold" color="brand">
                {action.label}
              </Text>
            </Touchable>
          ),
      )}
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { alignItems: 'stretch' },
  action: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    gap: 2,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.control,
    backgroundColor: colors.tint,
  },
  twoToARow: { flexBasis: '45%' },
}));
