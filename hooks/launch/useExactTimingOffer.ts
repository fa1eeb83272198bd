import { useEffect, useRef } from 'react';

import { useServices } from '@/hooks/phone/useServices';
import { useRecords } from '@/hooks/records/useRecords';
import { useRepository } from '@/hooks/records/useRepository';
import { changeSettings } from '@/lib/actions/settings';
import type { Records } from '@/lib/records/records';
import { settingsOf } from '@/lib/records/settings';
import { ask, useOverlayStore, type Question } from '@/lib/stores/overlay.store';

const OFFER: Question<true> = {
  title: 'Exact timing',
  message:
    'Android may show a reminder up to an hour late. To get yours on time, allow Doorbook in “Alarms and reminders”.',
  answers: [{ label: 'Allow exact timing', value: true }],
  dismissLabel: 'Not now',
};

function callsForOffer(records: Records): boolean {
  return (
    !settingsOf(records).exactTimingOffered &&
    records.list('returnVisits').some(({ notificationId }) => notificationId !== undefined)
  );
}

/** Where reminders come late by default, offers the cure once the first is set. Settings keeps it for later. */
export function useExactTimingOffer(): void {
  const repository = useRepository();
  const { reminders } = useServices();
  const isDue = useRecords((records) => reminders.isLateByDefault === true && callsForOffer(records));
  // Asking would dismiss any other question.
  const mayAsk = useOverlayStore(({ sheet, dialog, progress }) => isDue && !sheet && !dialog && !progress);
  const hasAsked = useRef(false);

  useEffect(() => {
    if (!mayAsk || hasAsked.current) return;
    hasAsked.current = true;
    // If the note cannot be stored, the next launch only asks again.
    void Promise.allSettled([
      repository.save(changeSettings({ exactTimingOffered: true })).stored,
      ask(OFFER).then((agrees) => agrees && reminders.openExactAlarmSettings?.()),
    ]);
  }, [mayAsk, repository, reminders]);
}
