import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { LooseNotes } from '@/components/drafts/LooseNotes';
import { ButtonBar } from '@/components/layout/ButtonBar';
import { Screen } from '@/components/layout/Screen';
import { TopBar } from '@/components/layout/TopBar';
import { MenuButton } from '@/components/overlays/Menu';
import { useForgetItem } from '@/components/privacy/useForgetItem';
import { ReturnVisitCard } from '@/components/returnVisits/ReturnVisitCard';
import { Button } from '@/components/ui/Button';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Column, Row } from '@/components/ui/Stack';
import { Toggle } from '@/components/ui/Toggle';
import { Timeline } from '@/components/visits/Timeline';
import { SPACE } from '@/constants/theme';
import { useQuickLog } from '@/hooks/doors/useQuickLog';
import { goBack, goTo } from '@/hooks/navigation/go';
import { useDeletePlace } from '@/hooks/places/useDeletePlace';
import { useDoNotCallSwitch } from '@/hooks/places/useDoNotCallSwitch';
import { useFlagQuestions } from '@/hooks/places/useFlagQuestions';
import { useHouseHistory } from '@/hooks/places/useHouseHistory';
import { streetAddress } from '@/lib/places/address';
import type { House } from '@/lib/records/types';

import { HouseSummary } from './HouseSummary';

export function HouseScreen({ house }: { house: House }): ReactNode {
  const { id } = house;
  const { place, visits, people } = useHouseHistory(id);
  const { mayProceed } = useFlagQuestions();
  const log = useQuickLog();
  const remove = useDeletePlace();
  const forgetItem = useForgetItem(id);
  const address = streetAddress(place);
  const flipFlag = useDoNotCallSwitch(house, address);

  const addPerson = {
    glyph: 'addPerson',
    label: 'Add return visit',
    onPress: () => goTo('/house/[id]/add-return-visit', { id }),
  } as const;
  const menu = (
    <MenuButton
      label="House options"
      title={address}
      items={[
        { glyph: 'edit', label: 'Edit house', onPress: () => goTo('/house/[id]/edit', { id }) },
        addPerson,
        {
          glyph: 'doNotCall',
          tone: 'danger',
          label: house.doNotCall ? 'Clear do not call' : 'Do not call',
          onPress: flipFlag,
        },
        {
          glyph: 'delete',
          tone: 'danger',
          label: 'Delete house',
          onPress: () => remove('houses', id, address, goBack),
        },
        forgetItem,
      ]}
    />
  );

  return (
    <Screen>
      <TopBar title={address} subtitle={place.territory.name} action={menu} />
      <Timeline
        visits={visits}
        territory={place.territory}
        emptyText="No visits yet. Log the first one below."
        footer={
          <Column gap="md" style={visits.length > 0 && styles.afterVisits}>
            <Row wrap>
              <Button grow variant="quiet" {...addPerson} />
              <Button
                grow
                variant="quiet"
                glyph="note"
                label={house.notes ? 'Edit note' : 'Add a note'}
                onPress={() => goTo('/house/[id]/edit', { id, focus: 'notes' })}
              />
            </Row>
            <Toggle label="Do not call" isOn={house.doNotCall} onChange={flipFlag} />
          </Column>
        }
      >
        <HouseSummary house={house} address={address} />
        <LooseNotes ownerIds={[id, ...people.map((person) => person.id)]} />
        {people.length > 0 && <SectionTitle>Return visits</SectionTitle>}
        {people.map((person) => (
          <ReturnVisitCard key={person.id} person={person} hidesAddress />
        ))}
        <SectionTitle>Visits</SectionTitle>
      </Timeline>
      <ButtonBar
        buttons={[
          {
            label: 'Not at home',
            variant: 'outlined',
            onPress: async () => (await mayProceed(id, 'Log anyway')) && log(id, 'not_at_home'),
          },
          {
            label: 'Log visit',
            onPress: async () => (await mayProceed(id, 'Log anyway')) && goTo('/visit/new', { houseId: id }),
          },
        ]}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ afterVisits: { paddingTop: SPACE.md } });
