import { useRepository } from '@/hooks/records/useRepository';
import { useSave } from '@/hooks/records/useSave';
import { closeReturnVisit, scheduleReturnVisit } from '@/lib/actions/returnVisits';
import { currentInstant, type Instant } from '@/lib/basics/instants';
import { addressOf } from '@/lib/places/address';
import { callsOn } from '@/lib/places/order';
import type { ReturnVisit } from '@/lib/records/types';
import { missedReminder } from '@/lib/reminders/words';
import { wasRefused } from '@/lib/returnVisits/contact';
import { awaitsNextDate } from '@/lib/returnVisits/nextDate';
import type { Receipt } from '@/lib/storage/repository';
import { openSheet } from '@/lib/stores/overlay.store';

import { NextDateSheet } from './NextDateSheet';

interface Scheduling {
  setDate: (person: ReturnVisit, date: Instant | undefined, done: string, follows?: Receipt) => void;
  askToReschedule: (person: ReturnVisit) => void;
  /** Asks when to call again. Undo then takes back the answer and the call together. */
  askAfterCall: (person: Pick<ReturnVisit, 'id'>, call: Receipt) => void;
}

export function useScheduling(): Scheduling {
  const { records } = useRepository();
  const save = useSave();
  const subjectFor = ({ houseId }: ReturnVisit): string => `Next visit at ${addressOf(records, houseId)}`;

  const setDate: Scheduling['setDate'] = (person, nextVisitAt, done, follows) => {
    const now = currentInstant();
    const missed = nextVisitAt && nextVisitAt > now && missedReminder({ ...person, nextVisitAt }, now);
    void save(scheduleReturnVisit(person.id, nextVisitAt), {
      subject: subjectFor(person),
      done: missed ? `No reminder: too soon. ${done}` : done,
      follows,
    });
  };

  const askToReschedule: Scheduling['askToReschedule'] = (person) =>
    openSheet({
      title: 'Reschedule',
      content: (
        <NextDateSheet
          person={person}
          lastCallAt={callsOn(records, person)[0]?.at}
          noDateLabel="No date"
          onChoose={(date) => setDate(person, date, 'Return visit rescheduled')}
        />
      ),
    });

  const askAfterCall: Scheduling['askAfterCall'] = ({ id }, follows) => {
    const person = records.get('returnVisits', id);
    if (person?.state !== 'active') return;
    const [lastCall] = callsOn(records, person);
    const subject = subjectFor(person);
    const done = 'Call logged';
    const close = (): void =>
      void save(closeReturnVisit(id), { subject, done: 'Return visit closed', follows });
    openSheet({
      title: 'When is the next visit?',
      content: (
        <NextDateSheet
          person={person}
          lastCallAt={lastCall?.at}
          noDateLabel="Not now"
          onChoose={(date) => setDate(person, date, done, follows)}
          onCloseVisit={wasRefused(lastCall) ? close : undefined}
        />
      ),
      needsAnswer: awaitsNextDate(person, currentInstant()),
      // Leaving it unanswered changes nothing, but the call's Undo may have run out behind the sheet.
      onDismiss: () => void save(() => ({}), { subject, done, follows }),
    });
  };

  return { setDate, askToReschedule, askAfterCall };
}
