import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { TYPE } from '@/constants/theme';
import { useRecords } from '@/hooks/records/useRecords';
import type { Instant } from '@/lib/basics/instants';
import { houseSummary } from '@/lib/doors/status';
import { triesAt, untriedTimes } from '@/lib/doors/tries';
import { formatWeekdayTime } from '@/lib/format/dates';
import { TIME_OF_WEEK_LABELS } from '@/lib/format/words';
import type { House } from '@/lib/records/types';
import { useLook } from '@/lib/theme/useLook';

/** The longest hint, in points at normal text size, allowing for where its words break. */
const HINT_WIDTH = 316;
const TIGHT_ROOM = 200;

function hintFor(tries: readonly Instant[]): string {
  const untried = untriedTimes(tries).map((time) => TIME_OF_WEEK_LABELS[time]);
  return untried.length > 0 ? `Untried: ${untried.join(', ')}` : 'Tried at all times of the week';
}

/** When a door was tried, newest first. The line scrolls and never wraps, so a new try cannot resize the row. */
export function Tries({ house, room }: { house: House; room: number }): ReactNode {
  const tries = useRecords((records) => triesAt(records, house.id));
  const isStillOut = useRecords((records) => houseSummary(records, house.id).status === 'not_at_home');
  const { fontScale } = useLook();
  if (tries.length === 0) return null;

  const hintLines = Math.ceil(HINT_WIDTH / room) + (room < TIGHT_ROOM ? 1 : 0);
  return (
    <View>
      <ScrollView horizontal tabIndex={0} showsHorizontalScrollIndicator={false}>
        <View>
          <Text size="caption" color="secondary">
            Tried {tries.map(formatWeekdayTime).reverse().join(' · ')}
          </Text>
        </View>
      </ScrollView>
      <Text
        size="caption"
        weight="medium"
        color="brand"
        numberOfLines={hintLines}
        style={{ height: TYPE.caption.lineHeight * fontScale * hintLines }}
      >
        {isStillOut && hintFor(tries)}
      </Text>
    </View>
  );
}
