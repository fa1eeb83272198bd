import { useState, type ReactNode } from 'react';

import { Menu } from '@/components/overlays/Menu';
import { DateField } from '@/components/ui/DateField';
import { outcomeLook } from '@/components/visits/outcomeLooks';
import { useNow } from '@/hooks/clock/useClock';
import { LETTER_SENT, type SharedVisit } from '@/lib/actions/doors';
import { visitProblems } from '@/lib/actions/visits';
import type { Instant } from '@/lib/basics/instants';
import { whatHappened } from '@/lib/format/doorWords';

const VISITS: readonly SharedVisit[] = [
  { outcome: 'not_at_home' },
  LETTER_SENT,
  { outcome: 'literature_left' },
  { outcome: 'conversation' },
  { outcome: 'not_interested' },
  { outcome: 'do_not_call' },
];

interface SharedVisitSheetProps {
  campaignStartedAt: Instant;
  onLog: (visit: SharedVisit) => unknown;
}

/** One outcome at one time, for all the selected doors. */
export function SharedVisitSheet({ campaignStartedAt, onLog }: SharedVisitSheetProps): ReactNode {
  const now = useNow();
  const [at, setAt] = useState<Instant>();
  const problem = visitProblems({ at }, now).at;
  const hint =
    at && at < campaignStartedAt
      ? 'This is before the campaign began, so it will not count in it.'
      : undefined;
  const outcomes = VISITS.map((visit) => ({
    ...outcomeLook(visit),
    label: whatHappened(visit),
    onPress: () => onLog({ ...visit, at }),
  }));

  return (
    <>
      <DateField label="Date and time" value={at ?? now} onChange={setAt} error={problem} hint={hint} />
      {!problem && <Menu items={outcomes} />}
    </>
  );
}
