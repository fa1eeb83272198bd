import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Folded } from '@/components/ui/LongText';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SPACE } from '@/constants/theme';
import { useToday } from '@/hooks/clock/useClock';
import { goTo } from '@/hooks/navigation/go';
import { useRecords } from '@/hooks/records/useRecords';
import { findDraft } from '@/lib/actions/drafts';
import { formatDateTime } from '@/lib/format/dates';
import { OUTCOME_LABELS } from '@/lib/format/words';
import { EARLIER_VERSION, type Visit } from '@/lib/records/types';

import { OUTCOME_LOOKS } from './outcomeLooks';
import { Wishes } from './Wishes';

export const TimelineEntry = memo(function TimelineEntry({ visit }: { visit: Visit }): ReactNode {
  const { id, outcome, at, notes, returnVisitId = '' } = visit;
  const personLabel = useRecords((records) => records.get('returnVisits', returnVisitId)?.personLabel);
  const hasEarlierVersion = useRecords(
    (records) => findDraft(records, { ownerId: id, form: EARLIER_VERSION }) !== undefined,
  );
  const today = useToday();

  return (
    <Folded texts={[notes, visit.interests, visit.requests]}>
      {(shown) => (
        <Touchable
          testID="visit"
          accessibilityHint="Edits or deletes this visit"
          onPress={() => goTo('/visit/[id]', { id })}
          style={styles.entry}
        >
          <IconTile {...OUTCOME_LOOKS[outcome]} />
          <Column fill>
            <Row spread>
              <Text weight="semibold" isChrome>
                {OUTCOME_LABELS[outcome]}
              </Text>
              <Icon glyph="edit" size={16} color="quiet" />
            </Row>
            <Text size="caption" color="quiet">
              {formatDateTime(at, today)}
            </Text>
            {personLabel !== undefined && (
              <Text size="small" weight="medium" color="brand">
                Call on {personLabel}
              </Text>
            )}
            {notes !== '' && (
              <Text size="small" color="secondary">
                {shown(notes)}
              </Text>
            )}
            <Wishes of={visit} shown={shown} />
            {hasEarlierVersion && (
              <Text size="caption" tone="warning">
                An import replaced text here. Tap to compare.
              </Text>
            )}
          </Column>
        </Touchable>
      )}
    </Folded>
  );
});

const styles = StyleSheet.create({
  entry: { flexDirection: 'row', gap: SPACE.md, paddingVertical: SPACE.sm },
});
