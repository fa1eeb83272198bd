import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { RADIUS, SPACE, TOUCH_TARGET } from '@/constants/theme';
import { dismissProblems } from '@/lib/stores/overlay.store';
import { themedStyles } from '@/lib/theme/themedStyles';

/** Failed saves. It lies over the title, so it moves no row, blocks no door and leaves Back free. */
export function ProblemBanner({ problems }: { problems: readonly string[] }): ReactNode {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <Row role="alert" gap="xs" style={[styles.banner, { top, left, right }]}>
      <ScrollView tabIndex={0} style={styles.words}>
        {problems.map((problem, index) => (
          <Text key={index} size="small" weight="semibold" color="onBrand" isChrome>
            Not saved: {problem}
          </Text>
        ))}
        <Text size="caption" color="onBrand" isChrome>
          Check the phone’s free space, then try again.
        </Text>
      </ScrollView>
      <IconButton glyph="close" label="Dismiss" color="onBrand" onPress={dismissProblems} />
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  banner: {
    position: 'absolute',
    margin: SPACE.xs,
    marginLeft: TOUCH_TARGET + SPACE.xs,
    paddingLeft: SPACE.md,
    borderRadius: RADIUS.control,
    backgroundColor: colors.dangerFill,
  },
  words: { flex: 1, maxHeight: 104, marginVertical: SPACE.sm },
}));
