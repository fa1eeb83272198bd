import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/Notice';
import { useToday } from '@/hooks/clock/useClock';
import { useRecords } from '@/hooks/records/useRecords';
import { privateTexts } from '@/lib/exchange/export/noteLines';
import { formatDate } from '@/lib/format/dates';
import { shortened } from '@/lib/format/shortened';
import { lastNoted, personCalledOn, type VisitTarget } from '@/lib/visits/target';

/** What was said last time, and by whom if that could be someone else. */
export function LastNote({ target, isCall }: { target: VisitTarget; isCall: boolean }): ReactNode {
  const today = useToday();
  const visit = useRecords((records) => lastNoted(records, target));
  const speaker = useRecords((records) => (isCall ? undefined : personCalledOn(records, visit)));
  if (!visit) return null;

  return (
    <Notice
      tone="neutral"
      title={`Last note, ${formatDate(visit.at, today)}${speaker ? ` · ${speaker.personLabel}` : ''}`}
      message={shortened(privateTexts('visits', visit).join('\n'))}
      maxLines={3}
    />
  );
}
