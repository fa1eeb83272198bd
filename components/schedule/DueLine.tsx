import type { ReactNode } from 'react';

import { Icon, type Glyph } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { ColorName } from '@/constants/theme';
import { useNow } from '@/hooks/clock/useClock';
import type { Instant } from '@/lib/basics/instants';
import { formatDateTime, formatNearDate } from '@/lib/format/dates';
import type { ReturnVisit } from '@/lib/records/types';
import { dueStateOf, type DueState } from '@/lib/returnVisits/due';

const LOOKS: Record<DueState, { glyph: Glyph; color: ColorName }> = {
  due: { glyph: 'bell', color: 'danger' },
  upcoming: { glyph: 'calendar', color: 'brand' },
  no_date: { glyph: 'calendar', color: 'quiet' },
  closed: { glyph: 'check', color: 'quiet' },
};

function dueText({ nextVisitAt, closedAt }: ReturnVisit, state: DueState, now: Instant): string {
  if (state === 'closed') return closedAt ? `Closed ${formatNearDate(closedAt, now)}` : 'Closed';
  if (!nextVisitAt) return 'Not scheduled';
  return `${state === 'due' ? 'Due' : 'Next'}: ${formatDateTime(nextVisitAt, now)}`;
}

export function DueLine({ person }: { person: ReturnVisit }): ReactNode {
  const now = useNow();
  const state = dueStateOf(person, now);
  const { glyph, color } = LOOKS[state];
  return (
    <Row>
      <Icon glyph={glyph} size={16} color={color} />
      <Text size="small" weight="medium" color={color}>
        {dueText(person, state, now)}
      </Text>
    </Row>
  );
}
