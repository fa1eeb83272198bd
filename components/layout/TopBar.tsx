import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { SPACE, TOUCH_TARGET } from '@/constants/theme';
import { goBack } from '@/hooks/navigation/go';
import { themedStyles } from '@/lib/theme/themedStyles';

import { readable } from './readable';

interface BarProps {
  title: string;
  /** An icon button or one short word, at the far end. */
  action?: ReactNode;
  /** Controls that stay under the title. */
  children?: ReactNode;
}

function Surface({ children }: { children: ReactNode }): ReactNode {
  const paddingTop = useSafeAreaInsets().top + SPACE.xs;
  return <View style={[useStyles().surface, { paddingTop }]}>{children}</View>;
}

export function TabTopBar({ title, action, children }: BarProps): ReactNode {
  const styles = useStyles();
  return (
    <Surface>
      <View style={readable}>
        <Row spread style={styles.tabTitle}>
          <Text role="heading" size="title" weight="bold" isChrome>
            {title}
          </Text>
          {action}
        </Row>
        {children}
      </View>
    </Surface>
  );
}

export interface TopBarProps extends BarProps {
  subtitle?: ReactNode;
  /** Null for a pane that has no way back of its own. */
  onBack?: (() => void) | null;
}

export function TopBar({ title, subtitle, onBack = goBack, action, children }: TopBarProps): ReactNode {
  const styles = useStyles();
  return (
    <Surface>
      <Row gap="xs" style={styles.pushedTitle}>
        <View style={styles.side}>{onBack && <IconButton glyph="back" label="Back" onPress={onBack} />}</View>
        <Column fill>
          <Text role="heading" centered size="heading" weight="semibold" numberOfLines={2} isChrome>
            {title}
          </Text>
          {subtitle !== undefined && (
            <Text centered size="caption" color="quiet" numberOfLines={2} isChrome>
              {subtitle}
            </Text>
          )}
        </Column>
        <View style={styles.side}>{action}</View>
      </Row>
      {children}
    </Surface>
  );
}

const useStyles = themedStyles((colors) => ({
  surface: {
    paddingBottom: SPACE.xs,
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  tabTitle: { minHeight: 52, marginRight: -SPACE.md },
  pushedTitle: { minHeight: 52, paddingHorizontal: SPACE.xs },
  side: { minWidth: TOUCH_TARGET },
}));
