import type { ReactNode } from 'react';

import { ButtonBar } from '@/components/layout/ButtonBar';
import { Text } from '@/components/ui/Text';
import { useRepository } from '@/hooks/records/useRepository';
import { useSave } from '@/hooks/records/useSave';
import { moveToDay } from '@/lib/actions/returnVisits';
import { currentInstant } from '@/lib/basics/instants';
import { formatWeekdayDate } from '@/lib/format/dates';
import { counted } from '@/lib/format/words';
import { startOf } from '@/lib/plan/days';
import { mustGet } from '@/lib/records/records';
import { missedReminder } from '@/lib/reminders/words';
import { closeSheet, openSheet } from '@/lib/stores/overlay.store';

import { MoveSheet } from './MoveSheet';

interface MoveBarProps {
  day: string;
  allIds: readonly string[];
  chosenIds: readonly string[];
  onMoved: () => void;
}

/** Moves the chosen calls to another day or, while none is chosen, all of them. */
export function MoveBar({ day, allIds, chosenIds, onMoved }: MoveBarProps): ReactNode {
  const save = useSave();
  const { records } = useRepository();
  const ids = chosenIds.length > 0 ? chosenIds : allIds;
  const calls = counted(ids.length, 'call');

  const outcome = (to: string): string => {
    const now = currentInstant();
    const missed = ids.filter((id) => missedReminder(mustGet(records, 'returnVisits', id), now)).length;
    const warning = missed > 0 ? `. ${missed} ${missed === 1 ? 'is' : 'are'} too soon for a reminder` : '';
    return `${calls} moved to ${formatWeekdayDate(startOf(to), now)}${warning}`;
  };

  const move = (to: string): void => {
    closeSheet();
    onMoved();
    void save(moveToDay(ids, to), { subject: `Moving ${calls}`, done: () => outcome(to) });
  };

  const askWhen = (): void =>
    openSheet({ title: `Move ${calls} to`, content: <MoveSheet from={day} onChoose={move} /> });

  return (
    <ButtonBar buttons={[{ label: chosenIds.length > 0 ? `Move ${calls}` : 'Move all', onPress: askWhen }]}>
      <Text centered size="caption" color="quiet" isChrome>
        Tick the calls to move. Each keeps its time of day.
      </Text>
    </ButtonBar>
  );
}
