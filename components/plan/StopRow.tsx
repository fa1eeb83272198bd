import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACE } from '@/constants/theme';
import { useNow } from '@/hooks/clock/useClock';
import { useMapsApp } from '@/hooks/pins/useMapsApp';
import { useRecords } from '@/hooks/records/useRecords';
import { usePersonFacts } from '@/hooks/returnVisits/usePersonFacts';
import type { Instant } from '@/lib/basics/instants';
import { formatNearDate, formatTime, formatWeekday } from '@/lib/format/dates';
import { STATUS_LABELS } from '@/lib/format/words';
import { formatDistance } from '@/lib/plan/distance';
import type { Stop } from '@/lib/plan/stops';
import { dueStateOf } from '@/lib/returnVisits/due';
import { newestWishes } from '@/lib/returnVisits/wishes';
import { themedStyles } from '@/lib/theme/themedStyles';

const SAME_PLACE_METRES = 5;

function whenText(at: Instant, now: Instant): string {
  const daysLate = differenceInCalendarDays(now, at);
  if (daysLate <= 0) return formatTime(at);
  return `Due since ${daysLate > 1 && daysLate < 7 ? formatWeekday(at) : formatNearDate(at, now)}`;
}

function distanceText({ pin, metres, number }: Stop): string | undefined {
  if (!pin) return 'no pin';
  if (metres === undefined) return undefined;
  if (metres >= SAME_PLACE_METRES) return formatDistance(metres);
  return number === 1 ? 'where you are' : 'same place';
}

interface StopRowProps {
  stop: Stop;
  /** Given while calls are being chosen to move. */
  isChosen: boolean | undefined;
  onPress: () => void;
}

export function StopRow({ stop, isChosen, onPress }: StopRowProps): ReactNode {
  const styles = useStyles();
  const { person } = stop;
  const now = useNow();
  const openMaps = useMapsApp(person);
  const { address, isFlagged } = usePersonFacts(person);
  const topic = useRecords((records) => person.nextTopic ?? newestWishes(records, person).interests);
  const tone = dueStateOf(person, now) === 'due' ? 'danger' : 'brand';
  const isChoosing = isChosen !== undefined;

  return (
    <Row testID="stop" gap="md">
      <Touchable
        role={isChoosing ? 'checkbox' : 'button'}
        aria-checked={isChosen}
        onPress={onPress}
        style={styles.person}
      >
        <View style={[styles.number, styles[tone]]}>
          <Text size="small" weight="bold" tone={tone} isChrome>
            {stop.number}
          </Text>
        </View>
        <Column fill style={styles.words}>
          <Text weight="semibold" numberOfLines={2}>
            {person.personLabel}
          </Text>
          {isFlagged && <Badge label={STATUS_LABELS.do_not_call} tone="danger" />}
          {topic !== '' && (
            <Text size="small" color="secondary" numberOfLines={2}>
              {topic}
            </Text>
          )}
          <Text size="caption" color="quiet">
            {[whenText(person.nextVisitAt ?? now, now), address, distanceText(stop)]
              .filter(Boolean)
              .join(' · ')}
          </Text>
        </Column>
        {isChoosing && (
          <View style={styles.tick}>
            <Icon glyph={isChosen ? 'ticked' : 'unticked'} size={24} color={isChosen ? 'brand' : 'quiet'} />
          </View>
        )}
      </Touchable>
      {!isChoosing && openMaps && (
        <Touchable aria-label={`Maps, ${person.personLabel}`} onPress={openMaps} style={styles.maps}>
          <Icon glyph="directions" color="brand" />
        </Touchable>
      )}
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  person: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACE.md, paddingVertical: SPACE.md },
  number: {
    minWidth: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACE.xs,
    borderRadius: RADIUS.pill,
  },
  brand: { backgroundColor: colors.tones.brand.fill },
  danger: { backgroundColor: colors.tones.danger.fill },
  words: { alignItems: 'flex-start' },
  tick: { paddingHorizontal: SPACE.md },
  maps: { alignItems: 'center', borderRadius: RADIUS.control, backgroundColor: colors.tint },
}));
