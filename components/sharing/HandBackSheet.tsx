import { useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { DateField } from '@/components/ui/DateField';
import { IconTile } from '@/components/ui/IconTile';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { usePublisherName } from '@/hooks/settings/usePublisherName';
import { useHandBack } from '@/hooks/sharing/useHandBack';
import { useTerritoryProgress } from '@/hooks/territories/useTerritoryProgress';
import { currentInstant } from '@/lib/basics/instants';
import { percentVisited } from '@/lib/doors/progress';
import { counted } from '@/lib/format/words';
import { territoryTitle } from '@/lib/places/address';
import { FIELDS } from '@/lib/records/fields/table';
import type { Territory } from '@/lib/records/types';
import { openSheet } from '@/lib/stores/overlay.store';
import { beforeReceived, likelyReturnDate } from '@/lib/territories/holding';

import { PreviewBox } from './PreviewBox';

function HandBackSheet({ territory }: { territory: Territory }): ReactNode {
  const progress = useTerritoryProgress(territory.id);
  const publisher = usePublisherName().name;
  const handBack = useHandBack(territory);
  const [returnedAt, setReturnedAt] = useState(() =>
    likelyReturnDate(territory, progress.lastWorked?.at, currentInstant()),
  );
  const problem = beforeReceived(returnedAt, territory);

  return (
    <>
      <PreviewBox>
        <Row gap="md">
          <IconTile glyph="handBack" />
          <Column fill>
            <Text weight="semibold" numberOfLines={2}>
              {territoryTitle(territory)}
            </Text>
            <Text size="small" color="secondary">
              {publisher ? `A PDF from ${publisher}` : 'A PDF to hand in'}
            </Text>
          </Column>
        </Row>
        <Text size="small" color="secondary">
          {percentVisited(progress)}% visited, {counted(progress.doNotCall, 'do-not-call')} and{' '}
          {counted(progress.notAtHome, 'not-at-home')}. No notes or people.
        </Text>
      </PreviewBox>
      <DateField
        mode="date"
        label={FIELDS.territories.returnedAt.label}
        value={returnedAt}
        onChange={setReturnedAt}
        error={problem}
        hint={publisher ? undefined : 'To have your name on the page, add it in Settings'}
      />
      <Button glyph="share" label="Share" onPress={() => !problem && handBack(returnedAt)} />
    </>
  );
}

export function openHandBackSheet(territory: Territory): void {
  openSheet({ title: 'Hand back', content: <HandBackSheet territory={territory} /> });
}
