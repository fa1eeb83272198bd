import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { DueLine } from '@/components/schedule/DueLine';
import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { MAX_CHROME_SCALE } from '@/constants/theme';
import { useNow } from '@/hooks/clock/useClock';
import { usePersonFacts } from '@/hooks/returnVisits/usePersonFacts';
import { formatTime } from '@/lib/format/dates';
import { STATUS_LABELS } from '@/lib/format/words';
import type { ReturnVisit } from '@/lib/records/types';
import { useLook } from '@/lib/theme/useLook';

/** Room for "10:00" and for "10:00 AM", so that the names line up. */
const TIME_WIDTHS = { digits: 46, withDayPeriod: 76 };

export interface PersonSummaryProps {
  person: ReturnVisit;
  /** Under a heading that gives the day, the time is enough. */
  leadsWithTime?: boolean;
  /** Two lines, for Home. */
  isBrief?: boolean;
  hidesAddress?: boolean;
}

export function PersonSummary({
  person,
  leadsWithTime,
  isBrief,
  hidesAddress,
}: PersonSummaryProps): ReactNode {
  const { personLabel, nextTopic, nextVisitAt, isStudy } = person;
  const { address, isFlagged, contact } = usePersonFacts(person);
  const { fontScale } = useLook();
  const now = useNow();
  const isStacked = fontScale > MAX_CHROME_SCALE;
  const topic = isBrief ? [nextTopic, address].filter(Boolean).join(' · ') : nextTopic;

  let time: ReactNode;
  if (leadsWithTime && nextVisitAt) {
    const text = formatTime(nextVisitAt);
    const minWidth = TIME_WIDTHS[text.length > 5 ? 'withDayPeriod' : 'digits'] * fontScale;
    time = (
      <Text weight="bold" color={nextVisitAt <= now ? 'danger' : 'text'} style={{ minWidth, flexShrink: 0 }}>
        {text}
      </Text>
    );
  }

  return (
    <Row gap="md">
      {!isStacked && time}
      <Column fill style={styles.lines}>
        {isStacked && time}
        <Row wrap gap="xs">
          <Text weight="semibold" numberOfLines={2}>
            {personLabel}
          </Text>
          {isStudy && !isBrief && <Badge label="Study" tone="brand" />}
          {isFlagged && !hidesAddress && <Badge label={STATUS_LABELS.do_not_call} tone="danger" />}
        </Row>
        {topic !== undefined && (
          <Text size="small" color="secondary" numberOfLines={2}>
            {topic}
          </Text>
        )}
        {!isBrief && (
          <Text size="caption" color="quiet" numberOfLines={4}>
            {hidesAddress ? contact.replace(/^./, (first) => first.toUpperCase()) : `${address} · ${contact}`}
          </Text>
        )}
        {!time && <DueLine person={person} />}
      </Column>
      {!isBrief && <Icon glyph="next" color="quiet" />}
    </Row>
  );
}

const styles = StyleSheet.create({ lines: { gap: 2 } });
