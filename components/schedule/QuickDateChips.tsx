import { isSameDay } from 'date-fns/isSameDay';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Stack';
import { useNow } from '@/hooks/clock/useClock';
import type { Instant } from '@/lib/basics/instants';
import { QUICK_DATES, quickDate, type QuickDate } from '@/lib/returnVisits/quickDates';

interface QuickDateChipsProps {
  /** Empty for no date. A chip keeps its time of day. */
  value: Instant;
  onChange: (date: Instant) => void;
  choices?: readonly QuickDate[];
  /** Further chips, at the end of the row. */
  children?: ReactNode;
}

export function QuickDateChips({
  value,
  onChange,
  choices = QUICK_DATES,
  children,
}: QuickDateChipsProps): ReactNode {
  const now = useNow();
  return (
    <Row wrap style={styles.chips}>
      {choices.map((choice) => {
        const date = quickDate(choice, now, value || undefined);
        return (
          <Chip key={choice} label={choice} isOn={isSameDay(date, value)} onPress={() => onChange(date)} />
        );
      })}
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({ chips: { rowGap: 0 } });
