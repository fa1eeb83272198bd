import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Figures } from '@/components/layout/Figures';
import { VisitedBar } from '@/components/progress/VisitedBar';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { percentVisited, type Progress } from '@/lib/doors/progress';
import { countedRecords } from '@/lib/format/words';
import { FIGURES } from '@/lib/territories/figures';

/** `children` go at its foot. */
export function ProgressCard({ progress, children }: { progress: Progress; children: ReactNode }): ReactNode {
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
      <Figures figures={FIGURES.map((figure) => ({ ...figure, count: progress[figure.count] }))} />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ headline: { alignItems: 'baseline', rowGap: 0 } });
