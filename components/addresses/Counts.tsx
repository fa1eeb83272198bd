import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { MAX_CHROME_SCALE } from '@/constants/theme';
import type { ListPreview } from '@/lib/addresses/previewList';
import { doorsIn } from '@/lib/addresses/previewWords';
import { countedRecords, formatCount, RECORD_NOUNS } from '@/lib/format/words';
import { useLook } from '@/lib/theme/useLook';

function Figure({
  count,
  noun,
  isDanger,
}: {
  count: number;
  noun: [one: string, many?: string];
  isDanger?: boolean;
}): ReactNode {
  const [one, many = `${one}s`] = noun;
  const isLarge = useLook().fontScale > MAX_CHROME_SCALE;
  const label = count === 1 ? one : many;
  return (
    <Column
      accessible
      role="group"
      aria-label={`${formatCount(count)} ${label}`}
      style={isLarge && styles.half}
    >
      <Text size="title" weight="bold" color={isDanger && count > 0 ? 'danger' : 'text'}>
        {formatCount(count)}
      </Text>
      <Text size="caption" color="quiet">
        {label}
      </Text>
    </Column>
  );
}

/** What is about to be imported or, while nothing is ticked, what the whole list holds. */
export function Counts({ preview: { territories, taken } }: { preview: ListPreview }): ReactNode {
  const counted = taken.length > 0 ? taken : territories;
  const doors = doorsIn(counted);
  return (
    <Card>
      <Row wrap spread gap="md">
        <Figure count={counted.length} noun={RECORD_NOUNS.territories} />
        <Figure count={counted.flatMap(({ streets }) => streets).length} noun={RECORD_NOUNS.streets} />
        <Figure count={doors.length} noun={RECORD_NOUNS.houses} />
        <Figure
          isDanger
          count={doors.filter(({ house }) => house.doNotCall).length}
          noun={['do not call', 'do not call']}
        />
      </Row>
      {territories.length > 1 && (
        <Text size="caption" color="quiet">
          {taken.length > 0
            ? `Ticked, out of ${countedRecords(territories.length, 'territories')}`
            : 'In the whole list. Tick yours below.'}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ half: { width: '47%' } });
