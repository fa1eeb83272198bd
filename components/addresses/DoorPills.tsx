import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ShowMore } from '@/components/layout/ShowMore';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { SPACE, type ToneName } from '@/constants/theme';
import { useLook } from '@/lib/theme/useLook';

const SHOWN_AT_FIRST = 40;

export interface DoorPill {
  label: string;
  tone?: ToneName;
}

/** Each door in a box of its own, so that "5-7" is plainly one house. */
export function DoorPills({ doors }: { doors: readonly DoorPill[] }): ReactNode {
  const { tones } = useLook().colors;
  return (
    <Row wrap gap="xs">
      <ShowMore items={doors} atFirst={SHOWN_AT_FIRST} noun={['door']}>
        {({ label, tone = 'neutral' }) => (
          <Text
            centered
            size="small"
            weight="semibold"
            tone={tone}
            style={[styles.pill, { backgroundColor: tones[tone].fill }]}
          >
            {label}
          </Text>
        )}
      </ShowMore>
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: {
    minWidth: SPACE.xxl,
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.xs,
    borderRadius: SPACE.sm,
    overflow: 'hidden',
  },
});
