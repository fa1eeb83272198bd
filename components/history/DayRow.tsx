import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/theme';
import { useToday } from '@/hooks/clock/useClock';
import { formatDay } from '@/lib/format/dates';
import { counted, listed } from '@/lib/format/words';
import type { HistoryDay } from '@/lib/history/tally';

const MOST_STREETS = 3;

export function DayRow({ day }: { day: HistoryDay }): ReactNode {
  const counts = { door: day.doors, conversation: day.conversations, call: day.calls, letter: day.letters };
  const unnamed = day.streets.length - MOST_STREETS;
  const streets = day.streets.slice(0, MOST_STREETS).concat(unnamed > 0 ? `${unnamed} more` : []);
  return (
    <Column accessible style={styles.row}>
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
  );
}

const styles = StyleSheet.create({ row: { gap: 2, paddingVertical: SPACE.md } });
