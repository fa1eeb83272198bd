import type { ReactNode } from 'react';

import { Figures, type Figure } from '@/components/layout/Figures';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import type { ListPreview } from '@/lib/addresses/previewList';
import { doorsIn } from '@/lib/addresses/previewWords';
import { countedRecords, RECORD_NOUNS } from '@/lib/format/words';
import type { TreeCollection } from '@/lib/records/tree';

function figureOf({ length }: readonly unknown[], collection: TreeCollection): Figure {
  const [one, many = `${one}s`] = RECORD_NOUNS[collection];
  return { count: length, words: length === 1 ? one : many };
}

/** What is about to be imported or, while nothing is ticked, what the whole list holds. */
export function Counts({ preview: { territories, taken } }: { preview: ListPreview }): ReactNode {
  const counted = taken.length > 0 ? taken : territories;
  const streets = counted.flatMap((territory) => territory.streets);
  const doors = doorsIn(counted);
  return (
    <Card>
      <Figures
        figures={[
          figureOf(counted, 'territories'),
          figureOf(streets, 'streets'),
          figureOf(doors, 'houses'),
          {
            count: doors.filter(({ house }) => house.doNotCall).length,
            words: 'do not call',
            tone: 'danger',
          },
        ]}
      />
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
