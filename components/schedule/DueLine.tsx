import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type Glyph } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { ColorName } from '@/constants/theme';
import { useNow } from '@/hooks/clock/useClock';
import type { Instant } from '@/lib/basics/instants';
import { formatDateTime, formatNearDate } from '@/lib/format/dates';
import { REPEAT_LABELS } from '@/lib/format/people';
import type { ReturnVisit } from '@/lib/records/types';
import { dueStateOf, type DueState } from '@/lib/returnVisits/due';
import { ownDates } from '@/lib/returnVisits/nextDate';

const LOOKS: Record<DueState, { glyph: Glyph; color: ColorName }> = {
  due: { glyph: 'bell', color: 'danger' },
  upcoming: { glyph: 'calendar', color: 'brand' },
  no_date: { glyph: 'calendar', color: 'secondary' },
  closed: { glyph: 'check', color: 'secondary' },
};

function dueText(person: ReturnVisit, state: DueState, now: Instant): string {
  const { nextVisitAt, closedAt } = person;
  if (state === 'closed') return closedAt ? `Closed ${formatNearDate(closedAt, now)}` : 'Closed';
  if (nextVisitAt) return `${state === 'due' ? 'Due' : 'Next'}: ${formatDateTime(nextVisitAt, now)}`;
  const { keep } = ownDates(person, now);
  return keep ? `Was: ${formatDateTime(keep, now)}` : 'Not scheduled';
}

export function DueLine({ person }: { person: ReturnVisit }): ReactNode {
  const now = useNow();
  const state = dueStateOf(person, now);
  const { glyph, color } = LOOKS[state];
  const repeat = state !== 'closed' && person.repeatWeeks && REPEAT_LABELS[person.repeatWeeks].toLowerCase();
  return (
    <Row style={styles.line}>
      <Icon glyph={repeat ? 'repeat' : glyph} size={16} color={color} />
      <Text size="small" weight="medium" color={color}>
        {[dueText(person, state, now), repeat].filter(Boolean).join(' · ')}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ line: { maxWidth: '100%' } });
