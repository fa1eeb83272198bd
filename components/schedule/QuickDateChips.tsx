import { isSameDay } from 'date-fns/isSameDay';
import { useState, type ReactNode } from 'react';

import { Chip, ChipRow } from '@/components/ui/Chip';
import { useNow } from '@/hooks/clock/useClock';
import type { Instant } from '@/lib/basics/instants';
import { QUICK_DATES, quickDate, type QuickDate } from '@/lib/returnVisits/quickDates';

interface QuickDateChipsProps {
  /** Empty for no date. A chip keeps its time of day. */
  value: Instant;
  onChange: (date: Instant) => void;
  choices?: readonly QuickDate[];
}

export function QuickDateChips({ value, onChange, choices = QUICK_DATES }: QuickDateChipsProps): ReactNode {
  const now = useNow();
  const dateOf = (choice: QuickDate): Instant => quickDate(choice, now, value || undefined);
  // Two can mean one day, as "Saturday" and "Next week" do on a Saturday.
  const [tapped, setTapped] = useState<QuickDate>();
  const chosen = [tapped, ...choices].find((choice) => choice && isSameDay(dateOf(choice), value));
  const choose = (choice: QuickDate): void => {
    setTapped(choice);
    onChange(dateOf(choice));
  };

  return (
    <ChipRow>
      {choices.map((choice) => (
        <Chip key={choice} label={choice} isOn={choice === chosen} onPress={() => choose(choice)} />
      ))}
      {value !== '' && <Chip label="No date" onPress={() => onChange('')} />}
    </ChipRow>
  );
}
