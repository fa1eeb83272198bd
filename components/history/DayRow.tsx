import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SPACE } from '@/constants/theme';
import { useToday } from '@/hooks/clock/useClock';
import { formatDay } from '@/lib/format/dates';
import { counted, listed } from '@/lib/format/words';
import { streetsOf, type HistoryDay } from '@/lib/history/tally';

const MOST_STREETS = 3;

interface DayRowProps {
  day: HistoryDay;
  isOpen: boolean;
  onPress: () => void;
}

export function DayRow({ day, isOpen, onPress }: DayRowProps): ReactNode {
  const counts = { door: day.doors, conversation: day.conversations, call: day.calls, letter: day.letters };
  const names = streetsOf(day);
  const unnamed = names.length - MOST_STREETS;
  const streets = names.slice(0, MOST_STREETS).concat(unnamed > 0 ? `${unnamed} more` : []);
  return (
    <Touchable aria-expanded={isOpen} onPress={onPress} style={styles.row}>
      <Column fill style={styles.lines}>
        <Text weight="semibold">{formatDay(day.day, useToday())}</Text>
        <Text size="small" color="secondary">
          {Object.entries(counts)
            .flatMap(([noun, count]) => (count > 0 ? counted(count, noun) : []))
            .join(' · ')}
        </Text>
        {streets.length > 0 && (
          <Text size="caption" color="quiet" numberOfLines={2}>
            {listed(streets)}
          </Text>
        )}
      </Column>
      <Icon glyph={isOpen ? 'up' : 'down'} color="quiet" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm, paddingVertical: SPACE.md },
  lines: { gap: 2 },
});
