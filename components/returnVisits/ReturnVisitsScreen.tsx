import type { ReactNode } from 'react';

import { PageList } from '@/components/layout/PageList';
import { Screen } from '@/components/layout/Screen';
import { TabTopBar } from '@/components/layout/TopBar';
import { RemindersOffNotice } from '@/components/schedule/RemindersOffNotice';
import { Choices } from '@/components/ui/Choices';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Column } from '@/components/ui/Stack';
import { goTo } from '@/hooks/navigation/go';
import { useDueGroups } from '@/hooks/returnVisits/useDueGroups';
import { reminderTime } from '@/lib/reminders/wanted';
import { usePhoneStore } from '@/lib/stores/phone.store';
import { showSegment, useReturnVisitsStore, type ReturnVisitSegment } from '@/lib/stores/returnVisits.store';

import { ReturnVisitCard } from './ReturnVisitCard';

const SEGMENTS: Record<ReturnVisitSegment, string> = { due: 'Due', upcoming: 'Upcoming', closed: 'Closed' };

const EMPTY: Record<ReturnVisitSegment, { title: string; message: string }> = {
  due: { title: 'Nobody is due', message: 'A return visit shows here when its time comes.' },
  upcoming: { title: 'Nothing planned', message: 'Add a return visit from a house, or with the + above.' },
  closed: { title: 'None closed', message: 'A closed return visit keeps its history, and can be reopened.' },
};

export function ReturnVisitsScreen(): ReactNode {
  const groups = useDueGroups();
  const segment = useReturnVisitsStore((state) => state.segment);
  const isReminderTrouble = usePhoneStore(
    ({ reminderStatus }) => reminderStatus === 'denied' || reminderStatus === 'failed',
  );
  const people = segment === 'upcoming' ? [...groups.upcoming, ...groups.no_date] : groups[segment];

  return (
    <Screen>
      <TabTopBar
        title="Return Visits"
        action={
          <IconButton
            glyph="add"
            label="Add return visit"
            color="brand"
            onPress={() => goTo('/return-visit/new')}
          />
        }
      >
        <Choices grow isChrome label="Show" options={SEGMENTS} value={segment} onChange={showSegment} />
      </TabTopBar>
      <PageList
        key={segment}
        items={people}
        header={
          isReminderTrouble && segment !== 'closed' && people.some(reminderTime) && <RemindersOffNotice />
        }
        renderItem={(person) => (
          <Column gap="md">
            {person === groups.no_date[0] && <SectionTitle>No date</SectionTitle>}
            <ReturnVisitCard person={person} />
          </Column>
        )}
        empty={<EmptyState glyph="returnVisits" {...EMPTY[segment]} />}
      />
    </Screen>
  );
}
