import type { ReactNode } from 'react';

import { DateTile } from '@/components/schedule/DateTile';
import { DueLine } from '@/components/schedule/DueLine';
import { ownDateTiles } from '@/components/schedule/ownDateTiles';
import { useScheduling } from '@/components/schedule/useScheduling';
import { Button } from '@/components/ui/Button';
import { Folded } from '@/components/ui/Folded';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { TextLink } from '@/components/ui/TextLink';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACE } from '@/constants/theme';
import { useNow } from '@/hooks/clock/useClock';
import { goTo } from '@/hooks/navigation/go';
import type { ReturnVisit, Visit } from '@/lib/records/types';
import { describeReminder } from '@/lib/reminders/words';
import { wasRefused } from '@/lib/returnVisits/contact';
import { dueStateOf } from '@/lib/returnVisits/due';
import { ownDates } from '@/lib/returnVisits/nextDate';
import { usePhoneStore } from '@/lib/stores/phone.store';
import { themedStyles } from '@/lib/theme/themedStyles';

/** A longer one is a note, and is set like one. */
const LONGEST_HEADLINE = 60;

interface NextTimeCardProps {
  person: ReturnVisit;
  lastCall: Visit | undefined;
  onCloseVisit: () => unknown;
}

export function NextTimeCard({ person, lastCall, onCloseVisit }: NextTimeCardProps): ReactNode {
  const styles = useStyles();
  const now = useNow();
  const { setDate, askToReschedule } = useScheduling();
  const { id, nextTopic = '', isStudy, state } = person;
  const { turn, keep } = ownDates(person, now, lastCall?.at);
  const offers = ownDateTiles(person, { turn, keep }, now, (date) => setDate(person, date, 'Next visit set'));
  const areRemindersOff = usePhoneStore(({ reminderStatus }) => reminderStatus === 'denied');
  const reminder = areRemindersOff ? undefined : describeReminder(person, now);
  const isHeadline = nextTopic !== '' && nextTopic.length <= LONGEST_HEADLINE;

  return (
    <Column style={styles.card}>
      <Row spread wrap>
        <Text role="heading" size="caption" weight="semibold" tone="brand" style={styles.title}>
          Next time
        </Text>
        {isStudy && (
          <Text size="caption" weight="semibold" tone="brand" style={styles.study}>
            Study
          </Text>
        )}
      </Row>
      <Folded texts={[nextTopic]}>
        {(shown) => (
          <Touchable
            accessibilityHint="Edits this return visit"
            onPress={() => goTo('/return-visit/[id]/edit', { id })}
          >
            <Text
              size={isHeadline ? 'title' : 'body'}
              weight={isHeadline ? 'bold' : 'regular'}
              color={nextTopic ? 'text' : 'secondary'}
            >
              {shown(nextTopic) || 'Add what to talk about'}
            </Text>
          </Touchable>
        )}
      </Folded>
      {offers.length > 0 ? (
        <Row wrap>
          <Text size="small" weight="medium" tone="brand">
            When is the next visit?
          </Text>
          {offers.map((offer) => (
            <DateTile key={offer.label} isMain={offer === offers[0]} {...offer} />
          ))}
        </Row>
      ) : (
        reminder !== undefined && <DueLine person={person} />
      )}
      <Row wrap spread style={styles.foot}>
        {reminder === undefined && offers.length === 0 ? (
          <DueLine person={person} />
        ) : (
          <Text size="caption" color="secondary">
            {reminder}
          </Text>
        )}
        {state === 'active' && <TextLink label="Reschedule" onPress={() => askToReschedule(person)} />}
      </Row>
      {dueStateOf(person, now) === 'no_date' && wasRefused(lastCall) && (
        <Column style={styles.closing}>
          <Button variant="quiet" glyph="check" label="Close return visit" onPress={onCloseVisit} />
        </Column>
      )}
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { padding: SPACE.lg, paddingBottom: 0, borderRadius: RADIUS.card, backgroundColor: colors.tint },
  title: { textTransform: 'uppercase', letterSpacing: 0.6 },
  study: {
    overflow: 'hidden',
    paddingHorizontal: SPACE.sm,
    paddingVertical: 2,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surface,
  },
  foot: { minHeight: SPACE.lg, rowGap: 0 },
  closing: { paddingBottom: SPACE.lg },
}));
