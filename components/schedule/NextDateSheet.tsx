import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Menu } from '@/components/overlays/Menu';
import { Button } from '@/components/ui/Button';
import { DateField } from '@/components/ui/DateField';
import type { Glyph } from '@/components/ui/Icon';
import { ListRow, type ListRowProps } from '@/components/ui/ListRow';
import { useNow } from '@/hooks/clock/useClock';
import type { Instant } from '@/lib/basics/instants';
import { formatDateTime } from '@/lib/format/dates';
import { QUICK_DATES } from '@/lib/format/words';
import { daysLater } from '@/lib/returnVisits/due';
import { closeSheet } from '@/lib/stores/overlay.store';

interface NextDateSheetProps {
  /** A date to offer again, if it still lies ahead. */
  keepable?: Instant;
  /** Words the choice of no date. */
  noDateLabel: string;
  onChoose: (nextVisitAt: Instant | undefined) => void;
}

export function NextDateSheet({ keepable, noDateLabel, onChoose }: NextDateSheetProps): ReactNode {
  const now = useNow();
  const [picked, setPicked] = useState<Instant>();

  const kept = keepable !== undefined && keepable > now ? keepable : undefined;

  if (picked) {
    const accept = (): void => {
      closeSheet();
      onChoose(picked);
    };
    return (
      <>
        <DateField
          label="Next visit"
          hint={picked <= now ? 'That time has passed, so this will be due at once.' : undefined}
          value={picked}
          onChange={setPicked}
        />
        <Button label="Save" onPress={accept} />
      </>
    );
  }

  const option = (label: string, glyph: Glyph, date: Instant): ListRowProps => ({
    label,
    glyph,
    detail: formatDateTime(date),
    onPress: () => onChoose(date),
  });
  return (
    <View>
      <Menu
        items={[
          kept !== undefined && option('Keep', 'check', kept),
          ...QUICK_DATES.map(({ label, days }) => option(label, 'returnVisits', daysLater(now, days))),
        ]}
      />
      <ListRow glyph="calendar" label="Pick a date" onPress={() => setPicked(kept ?? daysLater(now, 1))} />
      <Menu
        items={[{ glyph: 'close', tone: 'neutral', label: noDateLabel, onPress: () => onChoose(undefined) }]}
      />
    </View>
  );
}
