import { useState, type ReactNode } from 'react';

import { DateTile } from '@/components/schedule/DateTile';
import { Button } from '@/components/ui/Button';
import { DateField } from '@/components/ui/DateField';
import { Row } from '@/components/ui/Stack';
import { useToday } from '@/hooks/clock/useClock';
import type { Instant } from '@/lib/basics/instants';
import { formatWeekdayDate } from '@/lib/format/dates';
import { localDay } from '@/lib/format/localTime';
import { startOf } from '@/lib/plan/days';
import { QUICK_DATES, quickDate } from '@/lib/returnVisits/quickDates';

interface MoveSheetProps {
  /** The day being planned. */
  from: string;
  onChoose: (day: string) => void;
}

export function MoveSheet({ from, onChoose }: MoveSheetProps): ReactNode {
  const today = useToday();
  const [picked, setPicked] = useState<Instant>();

  if (picked) {
    const isPast = picked < today;
    return (
      <>
        <DateField
          label="Day"
          mode="date"
          value={picked}
          error={isPast ? 'That day has passed' : undefined}
          onChange={setPicked}
        />
        <Button label="Save" onPress={() => !isPast && onChoose(localDay(picked))} />
      </>
    );
  }

  const options = [
    { label: 'Today', at: today },
    ...QUICK_DATES.map((label) => ({ label, at: quickDate(label, today) })),
  ];
  return (
    <Row wrap>
      {options
        .filter(({ at }) => localDay(at) !== from)
        .map(({ label, at }) => (
          <DateTile
            key={label}
            label={label}
            detail={formatWeekdayDate(at, today)}
            onPress={() => onChoose(localDay(at))}
          />
        ))}
      <DateTile
        label="Pick a date"
        detail="Any other day"
        onPress={() => setPicked(quickDate('Tomorrow', startOf(from)))}
      />
    </Row>
  );
}
