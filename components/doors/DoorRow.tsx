import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { readable } from '@/components/layout/readable';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SPACE } from '@/constants/theme';
import { useToday } from '@/hooks/clock/useClock';
import { goTo } from '@/hooks/navigation/go';
import { useRecords } from '@/hooks/records/useRecords';
import type { Instant } from '@/lib/basics/instants';
import { houseSummary, type HouseSummary } from '@/lib/doors/status';
import { formatBrief, formatMonth } from '@/lib/format/dates';
import { statusLabel } from '@/lib/format/words';
import { houseLabel } from '@/lib/places/address';
import type { WalkingOrder } from '@/lib/records/preferences';
import type { House } from '@/lib/records/types';
import { activeReturnVisits } from '@/lib/returnVisits/due';
import { themedStyles } from '@/lib/theme/themedStyles';
import { useLook } from '@/lib/theme/useLook';

import { DoorButtons } from './DoorButtons';
import { NARROW_ROOM, rowShape } from './rowShape';
import { StatusChip } from './StatusChip';
import { Tries } from './Tries';

export interface DoorRowProps {
  house: House;
  /** The row's width over the text scale. */
  room: number;
  order?: WalkingOrder;
  showsTries?: boolean;
}

const NUMBER_WIDTH = 52;
/** Keeps an empty line's height. */
const BLANK_LINE = '\u00a0';

function whenLine(
  house: House,
  { lastVisitAt, nextVisitAt }: HouseSummary & { nextVisitAt?: Instant },
  today: Instant,
): string {
  if (house.doNotCall) return house.doNotCallSince ? `Since ${formatMonth(house.doNotCallSince)}` : '';
  if (nextVisitAt) return `Due ${formatBrief(nextVisitAt, today)}`;
  return lastVisitAt ? formatBrief(lastVisitAt, today) : '';
}

export const DoorRow = memo(function DoorRow({ house, room, order, showsTries }: DoorRowProps): ReactNode {
  const { id, number, unit } = house;
  const styles = useStyles();
  const { fontScale } = useLook();
  const today = useToday();
  // A list can hold on to a row for a moment after its house is deleted.
  const summary = useRecords(
    (records) =>
      records.get('houses', id) && {
        ...houseSummary(records, id),
        nextVisitAt: activeReturnVisits(records, id)[0]?.nextVisitAt,
      },
  );
  if (!summary) return null;

  const shape = rowShape(house, room);
  const isInline = shape === 'inline';
  const when = whenLine(house, summary, today);
  return (
    <View testID={`door-${houseLabel(house)}`} style={styles.divided}>
      <Column gap="xs" style={[readable, styles.padded]}>
        <View style={shape === 'stacked' ? styles.lines : styles.line}>
          <Touchable
            aria-label={`House ${houseLabel(house)}: ${statusLabel(summary)}`}
            accessibilityHint={when}
            onPress={() => goTo('/house/[id]', { id })}
            style={styles[shape]}
          >
            <View style={isInline && { minWidth: NUMBER_WIDTH * fontScale }}>
              {/* In a block of flats, it is the unit that tells one door from the next. */}
              {isInline && unit !== undefined && (
                <Text size="caption" color="secondary">
                  {number} unit
                </Text>
              )}
              <Text size="heading" weight="bold">
                {isInline ? (unit ?? number) : houseLabel(house)}
              </Text>
            </View>
            <View style={shape === 'stacked' && room >= NARROW_ROOM ? styles.line : styles.status}>
              <StatusChip summary={summary} />
              {(when !== '' || !isInline) && (
                <Text size="caption" color="quiet" numberOfLines={1}>
                  {when || BLANK_LINE}
                </Text>
              )}
            </View>
          </Touchable>
          <DoorButtons house={house} order={order} isStacked={shape === 'stacked'} />
        </View>
        {showsTries && <Tries house={house} room={room} />}
      </Column>
    </View>
  );
});

const useStyles = themedStyles((colors) => ({
  divided: { borderBottomWidth: 1, borderColor: colors.border },
  padded: { paddingVertical: SPACE.sm, paddingLeft: SPACE.lg, paddingRight: SPACE.md },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  lines: { gap: SPACE.sm },
  inline: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: SPACE.xs,
  },
  narrow: { flex: 1 },
  stacked: { gap: SPACE.xs },
  status: { flexShrink: 1, alignItems: 'flex-start', gap: 2 },
}));
