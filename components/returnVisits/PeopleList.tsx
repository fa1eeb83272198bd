import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { PageList } from '@/components/layout/PageList';
import { RemindersOffNotice } from '@/components/schedule/RemindersOffNotice';
import { CardSlice } from '@/components/ui/CardSlice';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Column, Row } from '@/components/ui/Stack';
import { TextLink } from '@/components/ui/TextLink';
import { SPACE, TOUCH_TARGET } from '@/constants/theme';
import { useToday } from '@/hooks/clock/useClock';
import { openPlan } from '@/hooks/returnVisits/open';
import type { ReturnVisitList } from '@/hooks/returnVisits/useReturnVisitList';
import { formatDay } from '@/lib/format/dates';
import { formatCount } from '@/lib/format/words';
import { reminderFor } from '@/lib/reminders/wanted';
import type { Section } from '@/lib/returnVisits/lists';

import { ListFilters } from './ListFilters';
import { NobodyListed } from './NobodyListed';
import { PersonRow } from './PersonRow';

const FIRST_PEOPLE = 4;
const TITLES = { due: 'Due now', awaiting: 'Needs a date', no_date: 'No date', closed: 'Last closed first' };

function SectionHeading({ section: { kind, day, people } }: { section: Section }): ReactNode {
  const today = useToday();
  const dayName = day && formatDay(day, today);
  return (
    <Row spread style={styles.heading}>
      <SectionTitle>
        {kind === 'day' ? `${dayName} · ${formatCount(people.length)}` : TITLES[kind]}
      </SectionTitle>
      {day !== undefined && (
        <TextLink glyph="route" label="Plan" aria-label={`Plan, ${dayName}`} onPress={() => openPlan(day)} />
      )}
    </Row>
  );
}

export interface PeopleListProps {
  list: ReturnVisitList;
  chosenId: string;
  onOpen: ((id: string) => void) | undefined;
}

export function PeopleList({ list, chosenId, onOpen }: PeopleListProps): ReactNode {
  return (
    <PageList
      isJoined
      firstCount={FIRST_PEOPLE}
      items={list.rows}
      header={
        <Column gap="sm" style={styles.top}>
          <ListFilters list={list} />
          {list.rows.some(({ person }) => reminderFor(person)) && <RemindersOffNotice />}
        </Column>
      }
      renderItem={({ person, section }) => (
        <>
          {person === section.people[0] && <SectionHeading section={section} />}
          <CardSlice isFirst={person === section.people[0]} isLast={person === section.people.at(-1)}>
            <PersonRow
              person={person}
              leadsWithTime={section.kind === 'day'}
              isChosen={person.id === chosenId}
              onOpen={onOpen}
            />
          </CardSlice>
        </>
      )}
      empty={<NobodyListed list={list} />}
    />
  );
}

const styles = StyleSheet.create({
  heading: { minHeight: TOUCH_TARGET },
  // Chips and headings bring their own room.
  top: { marginTop: -SPACE.sm, marginBottom: -SPACE.md },
});
