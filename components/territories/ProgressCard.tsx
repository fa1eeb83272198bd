import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { VisitedBar } from '@/components/progress/VisitedBar';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { percentVisited, type Progress } from '@/lib/doors/progress';
import { countedRecords, formatCount } from '@/lib/format/words';
import { FIGURES } from '@/lib/territories/figures';
import { useLook } from '@/lib/theme/useLook';

/** `children` go at its foot. */
export function ProgressCard({ progress, children }: { progress: Progress; children: ReactNode }): ReactNode {
  const isTextLarge = useLook().fontScale > 1;
  return (
    <Card>
      <Row wrap accessible style={styles.headline}>
        <Text size="display" weight="bold" isChrome>
          {percentVisited(progress)}%
        </Text>
        <Text size="small" color="secondary">
          of {countedRecords(progress.houses, 'houses')} visited
        </Text>
      </Row>
      <VisitedBar progress={progress} />
      <Row spread wrap gap="xs" style={styles.figures}>
        {FIGURES.map(({ count, words, tone }) => (
          <View key={count} accessible style={isTextLarge && styles.twoToARow}>
            <Text size="heading" weight="semibold" tone={progress[count] > 0 ? tone : 'neutral'}>
              {formatCount(progress[count])}
            </Text>
            <Text size="caption" color="quiet">
              {words}
            </Text>
          </View>
        ))}
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  headline: { alignItems: 'baseline', rowGap: 0 },
  figures: { alignItems: 'flex-start' },
  twoToARow: { width: '48%' },
});
