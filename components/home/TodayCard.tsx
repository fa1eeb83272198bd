import { Fragment, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { PersonRow } from '@/components/returnVisits/PersonRow';
import { Card } from '@/components/ui/Card';
import { Icon, type Glyph } from '@/components/ui/Icon';
import { Rule } from '@/components/ui/Rule';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { MAX_CHROME_SCALE, SPACE, type ToneName } from '@/constants/theme';
import { useTodaysWork } from '@/hooks/home/useTodaysWork';
import { goTo } from '@/hooks/navigation/go';
import { openList, openPerson, openPlan } from '@/hooks/returnVisits/open';
import { currentInstant } from '@/lib/basics/instants';
import { counted } from '@/lib/format/words';
import type { Tally } from '@/lib/history/streetDays';
import { useLook } from '@/lib/theme/useLook';

import { DueCount } from './DueCount';

/** More would push the territories off the screen. */
const MOST_CALLS = 4;

function describeDone({ doors, conversations, letters }: Tally): string {
  return [
    `${counted(doors, 'door')} so far`,
    conversations > 0 && counted(conversations, 'conversation'),
    letters > 0 && counted(letters, 'letter'),
  ]
    .filter(Boolean)
    .join(', ');
}

interface LineProps {
  glyph: Glyph;
  label: string;
  tone?: ToneName;
  /** Names where it leads. */
  link: string;
  onPress: () => void;
}

function Line({ glyph, label, tone, link, onPress }: LineProps): ReactNode {
  const isStacked = useLook().fontScale > MAX_CHROME_SCALE;
  return (
    <>
      <Rule />
      <Touchable onPress={onPress} style={[styles.line, isStacked && styles.wraps]}>
        <Row gap="md" style={styles.words}>
          <Icon glyph={glyph} size={18} color="secondary" tone={tone} />
          <Text size="small" color="secondary" tone={tone}>
            {label}
          </Text>
        </Row>
        <Text size="small" weight="semibold" color="brand" style={styles.link}>
          {link}
        </Text>
      </Touchable>
    </>
  );
}

export function TodayCard(): ReactNode {
  const { calls, awaiting, done } = useTodaysWork();
  const [waiting] = awaiting;

  return (
    <Card variant="rows">
      <Column style={styles.rows}>
        <Row spread style={styles.wraps}>
          <Text role="heading" size="heading" weight="semibold">
            Today
          </Text>
          <DueCount />
        </Row>
        {calls.slice(0, MOST_CALLS).map((person) => (
          <Fragment key={person.id}>
            <Rule />
            <PersonRow person={person} leadsWithTime isBrief />
          </Fragment>
        ))}
        {calls.length > MOST_CALLS && (
          <Line
            glyph="route"
            label={counted(calls.length - MOST_CALLS, 'more call')}
            link="Plan"
            onPress={() => openPlan(currentInstant())}
          />
        )}
        {waiting && (
          <Line
            glyph="calendar"
            tone="warning"
            label={`${counted(awaiting.length, 'person needs', 'people need')} a next date`}
            link="Answer"
            onPress={() => (awaiting.length === 1 ? openPerson(waiting.id) : openList('upcoming'))}
          />
        )}
        <Line
          glyph="steps"
          label={done ? describeDone(done) : 'Counting doors…'}
          link="History"
          onPress={() => goTo('/history')}
        />
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  rows: { marginVertical: -SPACE.xs },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACE.sm,
    maxWidth: '100%',
    paddingVertical: SPACE.xs,
  },
  wraps: { flexWrap: 'wrap', alignContent: 'center', rowGap: 0 },
  words: { flexShrink: 1, maxWidth: '100%' },
  link: { flexShrink: 0 },
});
