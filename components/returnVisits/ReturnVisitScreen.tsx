import type { ReactNode } from 'react';

import { ButtonBar } from '@/components/layout/ButtonBar';
import { Screen } from '@/components/layout/Screen';
import { TopBar } from '@/components/layout/TopBar';
import { DueLine } from '@/components/schedule/DueLine';
import { NextDateSheet } from '@/components/schedule/NextDateSheet';
import { RemindersOffNotice } from '@/components/schedule/RemindersOffNotice';
import { useNextDatePrompt } from '@/components/schedule/useNextDatePrompt';
import { openReturnVisitMessage } from '@/components/sharing/MessageSheets';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Folded } from '@/components/ui/LongText';
import { Notice } from '@/components/ui/Notice';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Timeline } from '@/components/visits/Timeline';
import { Wishes } from '@/components/visits/Wishes';
import { useNow } from '@/hooks/clock/useClock';
import { useQuickLog } from '@/hooks/doors/useQuickLog';
import { goTo } from '@/hooks/navigation/go';
import { useFlagQuestions } from '@/hooks/places/useFlagQuestions';
import { useRecords } from '@/hooks/records/useRecords';
import { useSave } from '@/hooks/records/useSave';
import { closeReturnVisit, reopenReturnVisit, scheduleReturnVisit } from '@/lib/actions/returnVisits';
import type { Action } from '@/lib/changes/changeSet';
import { FLAG_WARNING, LEAD_LABELS } from '@/lib/format/words';
import { addressOf } from '@/lib/places/address';
import { callsOn } from '@/lib/places/order';
import type { ReturnVisit } from '@/lib/records/types';
import { reminderFor } from '@/lib/reminders/wanted';
import { dueStateOf } from '@/lib/returnVisits/due';
import { openSheet } from '@/lib/stores/overlay.store';

import { ReturnVisitMenu } from './ReturnVisitMenu';

export function ReturnVisitScreen({ person }: { person: ReturnVisit }): ReactNode {
  const { id, houseId, personLabel } = person;
  const address = useRecords((records) => addressOf(records, houseId));
  const isFlagged = useRecords((records) => records.get('houses', houseId)?.doNotCall);
  const calls = useRecords((records) => callsOn(records, person));
  const { mayProceed } = useFlagQuestions();
  const askNextDate = useNextDatePrompt();
  const log = useQuickLog();
  const save = useSave();
  const isActive = person.state === 'active';
  const now = useNow();
  const reminder = dueStateOf(person, now) === 'upcoming' ? reminderFor(person) : undefined;

  const change = (action: Action, done: string): Promise<unknown> =>
    save(action, { subject: personLabel, done });
  const reschedule = (): void =>
    openSheet({
      title: 'Reschedule',
      content: (
        <NextDateSheet
          keepable={person.nextVisitAt}
          noDateLabel="No date"
          onChoose={(next) => change(scheduleReturnVisit(id, next), 'Return visit rescheduled')}
        />
      ),
    });
  const logNotAtHome = async (): Promise<void> => {
    const call =
      (await mayProceed(houseId, 'Log anyway')) && (await log(houseId, 'not_at_home', { returnVisitId: id }));
    if (call) askNextDate(person, call);
  };
  const logCall = async (): Promise<void> => {
    if (await mayProceed(houseId, 'Log anyway')) goTo('/return-visit/[id]/call', { id });
  };
  const reopen = async (): Promise<void> => {
    if (await mayProceed(houseId, 'Reopen anyway'))
      await change(reopenReturnVisit(id), 'Return visit reopened');
  };

  return (
    <Screen>
      <TopBar
        title={personLabel}
        subtitle={address}
        action={<ReturnVisitMenu person={person} calls={calls} />}
      />
      <Timeline visits={calls} emptyText="No calls yet.">
        {isFlagged && <Notice tone="danger" title={FLAG_WARNING} />}
        {reminderFor(person) && <RemindersOffNotice />}
        <Card>
          <DueLine person={person} />
          {reminder && (
            <Text size="small" color="quiet">
              {reminder.at > now ? 'Reminder:' : 'No reminder to come. It is already later than'}{' '}
              {LEAD_LABELS[person.reminderLeadMin].toLowerCase()}
            </Text>
          )}
          <Folded texts={[person.interests, person.requests]}>
            {(shown) => <Wishes of={person} shown={shown} />}
          </Folded>
          <ListRow
            glyph="house"
            label={address}
            trailing="next"
            onPress={() => goTo('/house/[id]', { id: houseId })}
          />
        </Card>
        {isActive && (
          <Row wrap>
            <Button variant="quiet" grow glyph="calendar" label="Reschedule" onPress={reschedule} />
            <Button
              variant="quiet"
              grow
              glyph="check"
              label="Close"
              onPress={() => change(closeReturnVisit(id), 'Return visit closed')}
            />
          </Row>
        )}
        <Button
          variant="quiet"
          glyph="share"
          label="Share return visit"
          onPress={() => openReturnVisitMessage(id)}
        />
        <SectionTitle>Calls</SectionTitle>
      </Timeline>
      <ButtonBar
        buttons={
          isActive
            ? [
                { label: 'Not at home', variant: 'outlined', onPress: logNotAtHome },
                { label: 'Log call', onPress: logCall },
              ]
            : [{ label: 'Reopen', onPress: reopen }]
        }
      />
    </Screen>
  );
}
