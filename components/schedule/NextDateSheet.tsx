import { useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { DateField } from '@/components/ui/DateField';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useNow } from '@/hooks/clock/useClock';
import type { Instant } from '@/lib/basics/instants';
import { formatDateTime, formatTime } from '@/lib/format/dates';
import { describeTurn } from '@/lib/format/people';
import type { ReturnVisit } from '@/lib/records/types';
import { missedReminder } from '@/lib/reminders/words';
import { ownDates } from '@/lib/returnVisits/nextDate';
import { QUICK_DATES, quickDate } from '@/lib/returnVisits/quickDates';
import { appointmentOf, repeatOf } from '@/lib/returnVisits/repeat';
import { closeSheet } from '@/lib/stores/overlay.store';

import { DateTile, type DateTileProps } from './DateTile';
import { ownDateTiles } from './ownDateTiles';

interface NextDateSheetProps {
  person: ReturnVisit;
  lastCallAt: Instant | undefined;
  /** Words the choice of no date. */
  noDateLabel: string;
  onChoose: (nextVisitAt: Instant | undefined) => void;
  /** Given, closing the return visit is the first choice. */
  onCloseVisit?: () => void;
}

export function NextDateSheet({
  person,
  lastCallAt,
  noDateLabel,
  onChoose,
  onCloseVisit,
}: NextDateSheetProps): ReactNode {
  const now = useNow();
  const [picked, setPicked] = useState<Instant>();
  const repeat = repeatOf(person);
  const appointment = appointmentOf(person) ?? repeat?.turn;
  const missedAt = (nextVisitAt: Instant): string | undefined =>
    missedReminder({ ...person, nextVisitAt }, now);
  const choose = (date?: Instant): void => {
    closeSheet();
    onChoose(date);
  };

  if (picked) {
    const hint = picked <= now ? 'That time has passed, so this will be due at once.' : missedAt(picked);
    return (
      <>
        <DateField label="Next visit" hint={hint} value={picked} onChange={setPicked} />
        <Button label="Save" onPress={() => choose(picked)} />
      </>
    );
  }

  const likeliest = ownDateTiles(person, ownDates(person, now, lastCallAt), now, choose);
  if (onCloseVisit) {
    const onPress = (): void => {
      closeSheet();
      onCloseVisit();
    };
    likeliest.unshift({
      glyph: 'check',
      label: 'Close return visit',
      detail: 'You can reopen it later',
      onPress,
    });
  }
  const quick = QUICK_DATES.map((label): DateTileProps => {
    const date = quickDate(label, now, appointment);
    const detail = label === 'Tomorrow' ? formatTime(date) : formatDateTime(date, now);
    return { label, detail, warning: missedAt(date) && 'No reminder', onPress: () => choose(date) };
  });
  const startPicking = (): void =>
    setPicked(appointment && appointment > now ? appointment : quickDate('Tomorrow', now, appointment));

  return (
    <>
      <Row wrap>
        {[...likeliest, ...quick].map((tile) => (
          <DateTile key={tile.label} isMain={tile === likeliest[0]} {...tile} />
        ))}
        <DateTile label="Pick a date" detail="Any day and time" onPress={startPicking} />
      </Row>
      {repeat && (
        <Text centered size="caption" color="quiet">
          Whichever you choose, the repeat stays on {describeTurn(repeat)}.
        </Text>
      )}
      <Button variant="bare" label={noDateLabel} onPress={choose} />
    </>
  );
}
