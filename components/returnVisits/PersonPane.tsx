import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { LooseNotes } from '@/components/drafts/LooseNotes';
import { ButtonBar } from '@/components/layout/ButtonBar';
import { TopBar } from '@/components/layout/TopBar';
import { RemindersOffNotice } from '@/components/schedule/RemindersOffNotice';
import { useScheduling } from '@/components/schedule/useScheduling';
import { openReturnVisitMessage } from '@/components/sharing/MessageSheets';
import { Button } from '@/components/ui/Button';
import { Folded } from '@/components/ui/Folded';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Column, Row } from '@/components/ui/Stack';
import { Timeline } from '@/components/visits/Timeline';
import { Wishes } from '@/components/visits/Wishes';
import { SPACE } from '@/constants/theme';
import { useQuickLog } from '@/hooks/doors/useQuickLog';
import { goBack, goTo } from '@/hooks/navigation/go';
import { useFlagQuestions } from '@/hooks/places/useFlagQuestions';
import { usePerson } from '@/hooks/returnVisits/usePerson';
import { FLAG_WARNING, formatCount } from '@/lib/format/words';
import { streetAddress } from '@/lib/places/address';
import { isPlaceholder } from '@/lib/places/otherCalls';
import type { ReturnVisit } from '@/lib/records/types';
import { reminderFor } from '@/lib/reminders/wanted';
import { ignoreSecondTap } from '@/lib/stores/overlay.store';

import { ContactButtons } from './ContactButtons';
import { NextTimeCard } from './NextTimeCard';
import { ReturnVisitMenu } from './ReturnVisitMenu';

interface PersonPaneProps {
  person: ReturnVisit;
  hidesBack?: boolean;
  onLeave?: () => void;
}

/** One return visit: a screen of its own, or beside the list on a tablet. */
export function PersonPane({ person, hidesBack, onLeave = goBack }: PersonPaneProps): ReactNode {
  const { id, houseId } = person;
  const { place, calls, wishes, close, reopen } = usePerson(person);
  const { mayProceed } = useFlagQuestions();
  const { askAfterCall } = useScheduling();
  const log = useQuickLog();
  const isActive = person.state === 'active';
  const address = streetAddress(place);

  const logNotAtHome = async (): Promise<void> => {
    // The prompt opens only once the call is stored, and a second tap before then would log another.
    ignoreSecondTap();
    const call =
      (await mayProceed(houseId, 'Log anyway')) && (await log(houseId, 'not_at_home', { returnVisitId: id }));
    if (call) askAfterCall(person, call);
  };
  const logCall = async (): Promise<void> => {
    if (await mayProceed(houseId, 'Log anyway')) goTo('/return-visit/[id]/call', { id });
  };

  const footer = (
    <Column gap="sm" style={styles.footer}>
      {!isPlaceholder(place.house) && (
        <ListRow
          glyph="house"
          label={address}
          detail="Everyone and every visit there"
          trailing="next"
          onPress={() => goTo('/house/[id]', { id: houseId })}
        />
      )}
      <Row wrap>
        <Button
          variant="quiet"
          grow
          glyph="share"
          label="Share return visit"
          onPress={() => openReturnVisitMessage(id)}
        />
        {isActive && <Button variant="quiet" grow glyph="check" label="Close" onPress={close} />}
      </Row>
    </Column>
  );

  return (
    <>
      <TopBar
        title={person.personLabel}
        subtitle={`${address} · ${place.territory.name}`}
        onBack={hidesBack ? null : onLeave}
        action={<ReturnVisitMenu person={person} calls={calls} onCloseVisit={close} onLeave={onLeave} />}
      />
      <Timeline ofOnePerson visits={calls} emptyText="No calls yet." footer={footer}>
        {place.house.doNotCall && <Notice tone="danger" title={FLAG_WARNING} />}
        <NextTimeCard person={person} lastCall={calls[0]} onCloseVisit={close} />
        {reminderFor(person) && <RemindersOffNotice />}
        <LooseNotes ownerIds={[id]} />
        <ContactButtons person={person} />
        {Object.values(wishes).some(Boolean) && (
          <Column gap="xs">
            <Folded texts={Object.values(wishes)}>{(shown) => <Wishes of={wishes} shown={shown} />}</Folded>
          </Column>
        )}
        <SectionTitle>{calls.length > 0 ? `Calls · ${formatCount(calls.length)}` : 'Calls'}</SectionTitle>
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
    </>
  );
}

const styles = StyleSheet.create({ footer: { marginTop: SPACE.sm } });
