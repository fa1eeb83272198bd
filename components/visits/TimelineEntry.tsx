import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Folded } from '@/components/ui/Folded';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACE } from '@/constants/theme';
import { useToday } from '@/hooks/clock/useClock';
import { useLooseNotes } from '@/hooks/drafts/useLooseNotes';
import { goTo } from '@/hooks/navigation/go';
import { useRecords } from '@/hooks/records/useRecords';
import { markOf } from '@/lib/drafts/looseNotes';
import { formatDateTime } from '@/lib/format/dates';
import { whatHappened } from '@/lib/format/doorWords';
import { FIELDS } from '@/lib/records/fields/table';
import type { Visit } from '@/lib/records/types';
import { useLook } from '@/lib/theme/useLook';
import { REPEATED_FIELDS } from '@/lib/visits/recentValues';
import { personCalledOn } from '@/lib/visits/target';

import { outcomeLook } from './outcomeLooks';
import { Wishes } from './Wishes';

/** The scripture read, what was left, and any text of the visit's that is not saved in it. */
function Tags({ visit }: { visit: Visit }): ReactNode {
  const backgroundColor = useLook().colors.tones.neutral.fill;
  const marks = [...new Set(useLooseNotes([visit.id]).map(markOf))];
  const names = REPEATED_FIELDS.filter((name) => visit[name]);
  if (marks.length + names.length === 0) return null;
  return (
    <Row wrap gap="xs" style={styles.tags}>
      {names.map((name) => (
        <View key={name} style={[styles.tag, { backgroundColor }]}>
          <Text size="caption" tone="neutral">
            {FIELDS.visits[name].label}{' '}
            <Text size="caption" weight="semibold" tone="neutral">
              {visit[name]}
            </Text>
          </Text>
        </View>
      ))}
      {marks.map((mark) => (
        <Badge key={mark} tone="warning" label={mark} />
      ))}
    </Row>
  );
}

interface TimelineEntryProps {
  visit: Visit;
  /** Among one person's calls, the date tells entries apart better than the outcome does. */
  ofOnePerson?: boolean;
  showsAll: boolean;
  onShowAll: (id: string) => void;
}

export const TimelineEntry = memo(function TimelineEntry({
  visit,
  ofOnePerson,
  showsAll,
  onShowAll,
}: TimelineEntryProps): ReactNode {
  const { id, notes } = visit;
  const personLabel = useRecords((records) => personCalledOn(records, visit)?.personLabel);
  const when = formatDateTime(visit.at, useToday());
  const what = whatHappened(visit);

  return (
    <Folded
      texts={[notes, visit.interests, visit.requests]}
      showsAll={showsAll}
      onShowAll={() => onShowAll(id)}
    >
      {(shown) => (
        <Touchable
          testID="visit"
          accessibilityHint="Edits or deletes this visit"
          onPress={() => goTo('/visit/[id]', { id })}
          style={styles.entry}
        >
          <IconTile {...outcomeLook(visit)} />
          <Column fill>
            <Row spread>
              <Text weight="semibold" isChrome>
                {ofOnePerson ? when : what}
              </Text>
              <Icon glyph="edit" size={16} color="quiet" />
            </Row>
            <Text size="caption" color="quiet">
              {ofOnePerson ? what : when}
            </Text>
            {!ofOnePerson && personLabel !== undefined && (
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
            <Tags visit={visit} />
          </Column>
        </Touchable>
      )}
    </Folded>
  );
});

const styles = StyleSheet.create({
  entry: { flexDirection: 'row', gap: SPACE.md, paddingVertical: SPACE.md },
  tags: { marginTop: SPACE.xs },
  tag: { maxWidth: '100%', paddingHorizontal: SPACE.sm, paddingVertical: 2, borderRadius: RADIUS.control },
});
