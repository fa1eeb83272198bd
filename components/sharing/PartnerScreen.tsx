import type { ReactNode } from 'react';

import { ButtonBar } from '@/components/layout/ButtonBar';
import { Page } from '@/components/layout/Page';
import { Screen } from '@/components/layout/Screen';
import { TopBar } from '@/components/layout/TopBar';
import { StreetChips } from '@/components/pickers/StreetChips';
import { Card } from '@/components/ui/Card';
import { ChoiceField } from '@/components/ui/Choices';
import { ListRow } from '@/components/ui/ListRow';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Text } from '@/components/ui/Text';
import { Toggle } from '@/components/ui/Toggle';
import { goTo } from '@/hooks/navigation/go';
import { usePartner } from '@/hooks/sharing/usePartner';
import { useSendTodaysDoors, useTodaysDoorCount } from '@/hooks/sharing/useTodaysDoors';
import { counted, SIDE_LABELS } from '@/lib/format/words';
import type { Territory } from '@/lib/records/types';

import { PreviewBox } from './PreviewBox';

const WAYS_TO_SEND = { message: 'Message', file: 'Doorbook file' };

function Afterwards({ territoryId }: { territoryId: string }): ReactNode {
  const count = useTodaysDoorCount(territoryId);
  const send = useSendTodaysDoors(territoryId);
  return (
    <>
      <SectionTitle>When the doors are done</SectionTitle>
      <Card variant="rows">
        <ListRow
          glyph="paste"
          label="Enter their reply or slip"
          detail="Paste or type the numbers"
          trailing="next"
          onPress={() => goTo('/paste', { territoryId })}
        />
        <ListRow
          glyph="send"
          label="Send today's doors"
          detail={
            count > 0
              ? `Your ${counted(count, 'door')} as a Doorbook file, with no notes or people`
              : 'None logged here today'
          }
          onPress={send}
        />
      </Card>
    </>
  );
}

export function PartnerScreen({ territory }: { territory: Territory }): ReactNode {
  const { streets, options, choose, hasDoneDoors, preview, share } = usePartner(territory.id);
  return (
    <Screen>
      <TopBar title="Work with a partner" subtitle={territory.name} />
      <Page>
        <StreetChips
          label="Their doors"
          streets={streets}
          chosenIds={options.streetIds}
          onChange={(streetIds) => choose({ streetIds })}
        />
        <ChoiceField
          label="Side"
          options={SIDE_LABELS}
          value={options.side}
          onChange={(side) => choose({ side })}
        />
        {(hasDoneDoors || options.onlyToDo) && (
          <Toggle
            label="Only doors still to do"
            isOn={options.onlyToDo}
            onChange={(onlyToDo) => choose({ onlyToDo })}
          />
        )}
        <ChoiceField
          label="Send as"
          options={WAYS_TO_SEND}
          value={options.sendAs}
          onChange={(sendAs) => choose({ sendAs })}
        />
        <PreviewBox>
          <Text size="small">{preview ?? 'Choose a street to see what they will get.'}</Text>
          {(preview === undefined || options.sendAs === 'file') && (
            <Text size="caption" color="quiet">
              Do-not-calls always go. Notes and people never do.
            </Text>
          )}
        </PreviewBox>
        <Afterwards territoryId={territory.id} />
      </Page>
      <ButtonBar buttons={[{ glyph: 'share', label: 'Share', onPress: share }]} />
    </Screen>
  );
}
