import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SPACE } from '@/constants/theme';
import { counted } from '@/lib/format/words';
import { ignoreSecondTap, tell } from '@/lib/stores/overlay.store';
import { dismissProblems, noteBannerHeight, type Problem } from '@/lib/stores/problems.store';
import { themedStyles } from '@/lib/theme/themedStyles';
import { useLook } from '@/lib/theme/useLook';

const MOST_SHOWN = 3;
/** The screen's height, at normal text size, that each line must be able to draw on. */
const HEIGHT_PER_LINE = 240;

/** Failed saves. It takes room of its own beneath the screen, so it moves no row and covers no button. */
export function ProblemBanner({ problems }: { problems: readonly Problem[] }): ReactNode {
  const styles = useStyles();
  const { bottom, left, right } = useSafeAreaInsets();
  const room = Math.floor(useWindowDimensions().height / useLook().fontScale / HEIGHT_PER_LINE);
  const shown = problems.slice(0, Math.max(1, Math.min(room, MOST_SHOWN)));

  const showAll = (): Promise<void> =>
    tell(`${counted(problems.length, 'change')} not saved`, problems.map(({ text }) => text).join('\n'));
  const dismiss = (): void => {
    ignoreSecondTap();
    dismissProblems();
  };

  return (
    <KeyboardStickyView onLayout={({ nativeEvent }) => noteBannerHeight(nativeEvent.layout.height)}>
      <Row
        role="alert"
        gap="xs"
        style={[styles.banner, { paddingBottom: bottom, paddingLeft: left, paddingRight: right }]}
      >
        <Column fill style={styles.words}>
          {shown.map(({ attempt, text }) => (
            <Text key={attempt} size="small" weight="semibold" color="onBrand" numberOfLines={2} isChrome>
              Not saved: {text}
            </Text>
          ))}
          <Text size="caption" color="onBrand" isChrome>
            Check the phone’s free space, then try again.
          </Text>
        </Column>
        <Column style={styles.buttons}>
          <IconButton glyph="close" label="Dismiss" color="onBrand" onPress={dismiss} />
          {shown.length < problems.length && (
            <Touchable onPress={showAll}>
              <Text centered size="caption" weight="semibold" color="onBrand" isChrome style={styles.link}>
                {problems.length - shown.length} more
              </Text>
            </Touchable>
          )}
        </Column>
      </Row>
    </KeyboardStickyView>
  );
}

const useStyles = themedStyles((colors) => ({
  banner: { backgroundColor: colors.dangerFill },
  words: { paddingLeft: SPACE.lg, paddingVertical: SPACE.sm },
  buttons: { paddingRight: SPACE.sm },
  link: { textDecorationLine: 'underline' },
}));
