import type { ReactNode } from 'react';
import { View } from 'react-native';

import { PageList } from '@/components/layout/PageList';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { RADIUS, SPACE } from '@/constants/theme';
import { useToday } from '@/hooks/clock/useClock';
import { EPOCH, type Instant } from '@/lib/basics/instants';
import { formatDate } from '@/lib/format/dates';
import type { Visit } from '@/lib/records/types';
import { themedStyles } from '@/lib/theme/themedStyles';

import { TimelineEntry } from './TimelineEntry';

interface TimelineProps {
  /** Newest first. */
  visits: readonly Visit[];
  /** Where to draw the divider. */
  campaignStartedAt?: Instant;
  emptyText: string;
  /** What scrolls above the visits. */
  children: ReactNode;
}

export function Timeline({
  visits,
  campaignStartedAt = EPOCH,
  emptyText,
  children,
}: TimelineProps): ReactNode {
  const styles = useStyles();
  const today = useToday();
  const isOld = (visit: Visit | undefined): boolean => visit !== undefined && visit.at < campaignStartedAt;

  return (
    <PageList
      isJoined
      items={visits}
      header={children}
      empty={
        <Card>
          <Text size="small" color="quiet">
            {emptyText}
          </Text>
        </Card>
      }
      renderItem={(visit, index) => (
        <View style={[styles.slice, index === 0 && styles.first, index === visits.length - 1 && styles.last]}>
          {isOld(visit) && !isOld(visits[index - 1]) && (
            <Row style={styles.divider}>
              <View style={styles.rule} />
              <Text centered size="caption" color="quiet">
                Campaign began {formatDate(campaignStartedAt, today)}
              </Text>
              <View style={styles.rule} />
            </Row>
          )}
          <TimelineEntry visit={visit} />
        </View>
      )}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  slice: {
    paddingHorizontal: SPACE.lg,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  first: {
    paddingTop: SPACE.sm,
    borderTopWidth: 1,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  last: {
    paddingBottom: SPACE.sm,
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
  divider: { paddingVertical: SPACE.sm },
  rule: { flex: 1, minWidth: SPACE.lg, height: 1, backgroundColor: colors.border },
}));
