import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { ToneName } from '@/constants/theme';
import { formatCount } from '@/lib/format/words';
import { useLook } from '@/lib/theme/useLook';

export interface Figure {
  count: number;
  words: string;
  /** A zero stays grey. */
  tone?: ToneName;
}

/** Counts side by side, each above what it counts. Large text takes two rows. */
export function Figures({ figures }: { figures: readonly Figure[] }): ReactNode {
  const isTextLarge = useLook().fontScale > 1;
  return (
    <Row spread wrap gap="xs" style={styles.figures}>
      {figures.map(({ count, words, tone }) => (
        <Column
          key={words}
          accessible
          role="group"
          aria-label={`${formatCount(count)} ${words}`}
          style={isTextLarge && styles.twoToARow}
        >
          <Text size="heading" weight="semibold" tone={count > 0 ? tone : 'neutral'}>
            {formatCount(count)}
          </Text>
          <Text size="caption" color="quiet">
            {words}
          </Text>
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ figures: { alignItems: 'flex-start' }, twoToARow: { width: '48%' } });
