import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { RADIUS, SPACE, type ToneName } from '@/constants/theme';
import { useLook } from '@/lib/theme/useLook';

import { Icon, type Glyph } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface NoticeButtonProps {
  tone: ToneName;
  glyph: Glyph;
  title: string;
  detail?: string;
  onPress: () => unknown;
}

/** A short notice that leads, as a whole, to where it can be dealt with. */
export function NoticeButton({ tone, glyph, title, detail, onPress }: NoticeButtonProps): ReactNode {
  const backgroundColor = useLook().colors.tones[tone].fill;
  return (
    <Touchable onPress={onPress} style={[styles.notice, { backgroundColor }]}>
      <Icon glyph={glyph} tone={tone} />
      <Row fill wrap style={styles.words}>
        <Text size="small" weight="semibold" tone={tone}>
          {title}
        </Text>
        {detail !== undefined && (
          <Text size="small" tone={tone} numberOfLines={1}>
            {detail}
          </Text>
        )}
      </Row>
      <Icon glyph="next" tone={tone} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    padding: SPACE.md,
    borderRadius: RADIUS.control,
  },
  words: { rowGap: 0 },
});
