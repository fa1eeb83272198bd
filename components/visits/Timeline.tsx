import { useCallback, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { PageList } from '@/components/layout/PageList';
import { Card } from '@/components/ui/Card';
import { CardSlice } from '@/components/ui/CardSlice';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/theme';
import { useToday } from '@/hooks/clock/useClock';
import { formatDate } from '@/lib/format/dates';
import { momentOf } from '@/lib/records/futureDates';
import type { Territory, Visit } from '@/lib/records/types';

import { TimelineEntry } from './TimelineEntry';

interface TimelineProps {
  /** Newest first. */
  visits: readonly Visit[];
  /** Given one, the start of its campaign is marked. */
  territory?: Territory;
  emptyText: string;
  ofOnePerson?: boolean;
  footer?: ReactNode;
  /** What scrolls above the visits. */
  children: ReactNode;
}

export function Timeline({
  visits,
  territory,
  emptyText,
  ofOnePerson,
  footer,
  children,
}: TimelineProps): ReactNode {
  const today = useToday();
  const isOld = (visit: Visit | undefined): boolean =>
    !!visit && !!territory && momentOf(visit) < momentOf(territory);
  // Kept here, since the list hands one row's component on to other visits as it scrolls.
  const [unfolded, setUnfolded] = useState<readonly string[]>([]);
  const unfold = useCallback((id: string) => setUnfolded((ids) => [...ids, id]), []);

  return (
    <PageList
      isJoined
      items={visits}
      header={children}
      footer={footer}
      empty={
        <Card>
          <Text size="small" color="quiet">
            {emptyText}
          </Text>
        </Card>
      }
      renderItem={(visit, index) => (
        <CardSlice isFirst={index === 0} isLast={index === visits.length - 1}>
          {territory && isOld(visit) && !isOld(visits[index - 1]) && (
            <Row style={styles.divider}>
              <Icon glyph="campaign" size={14} color="quiet" />
              <Text size="caption" weight="medium" color="quiet">
                Campaign began {formatDate(territory.campaignStartedAt, today)}
              </Text>
            </Row>
          )}
          <TimelineEntry
            visit={visit}
            ofOnePerson={ofOnePerson}
            showsAll={unfolded.includes(visit.id)}
            onShowAll={unfold}
          />
        </CardSlice>
      )}
    />
  );
}

const styles = StyleSheet.create({ divider: { justifyContent: 'center', paddingTop: SPACE.md } });
