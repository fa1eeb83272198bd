import { useState, type ReactNode } from 'react';

import { DateField } from '@/components/ui/DateField';
import { Notice } from '@/components/ui/Notice';
import { useTimeAdvice } from '@/hooks/visits/useTimeAdvice';
import type { VisitEntry } from '@/lib/actions/saveVisit';
import { currentInstant, type Instant } from '@/lib/basics/instants';
import { ignoreSecondTap } from '@/lib/stores/overlay.store';
import type { VisitTarget } from '@/lib/visits/target';

interface VisitTimeFieldProps {
  target: VisitTarget;
  entry: VisitEntry;
  value: Instant;
  onChange: (at: Instant) => void;
}

export function VisitTimeField({ target, entry, value, onChange }: VisitTimeFieldProps): ReactNode {
  const { error, hint, stale } = useTimeAdvice(target, entry, value);
  // A time that has just been picked is meant, however old it is.
  const [picked, setPicked] = useState<Instant>();
  const pick = (at: Instant): void => {
    setPicked(at);
    onChange(at);
  };
  const dateItNow = (): void => {
    ignoreSecondTap();
    pick(currentInstant());
  };

  return (
    <>
      {stale && picked !== value && (
        <Notice tone="warning" {...stale} actions={[{ label: 'Date it now', onPress: dateItNow }]} />
      )}
      <DateField isCompact label="Date and time" value={value} onChange={pick} error={error} hint={hint} />
    </>
  );
}
