import type { ReactNode } from 'react';

import { openExportSheet } from '@/components/sharing/ExportSheet';
import { Button } from '@/components/ui/Button';
import { LongText } from '@/components/ui/LongText';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useToday } from '@/hooks/clock/useClock';
import { goTo } from '@/hooks/navigation/go';
import { useRecords } from '@/hooks/records/useRecords';
import { useArchive } from '@/hooks/territories/useArchive';
import { EPOCH } from '@/lib/basics/instants';
import { territoryProgress } from '@/lib/doors/progress';
import { formatDate } from '@/lib/format/dates';
import { formatCount } from '@/lib/format/words';
import type { Territory } from '@/lib/records/types';

export function TerritoryOverview({ territory }: { territory: Territory }): ReactNode {
  const { id, notes, archived, campaignStartedAt } = territory;
  const notAtHome = useRecords((records) => territoryProgress(records, id).notAtHome);
  const toggleArchived = useArchive(territory);
  const today = useToday();

  return (
    <>
      {archived && (
        <Notice
          title="This territory is archived"
          actions={[{ label: 'Restore', onPress: toggleArchived }]}
        />
      )}
      <Row wrap>
        <Button
          variant="quiet"
          grow
          glyph="notAtHome"
          label={`${formatCount(notAtHome)} not at home`}
          onPress={() => goTo('/territory/[id]/not-at-home', { id })}
        />
        <Button variant="quiet" grow glyph="share" label="Export" onPress={() => openExportSheet(id)} />
      </Row>
      {notes !== '' && <LongText text={notes} />}
      {campaignStartedAt !== EPOCH && (
        <Text size="caption" color="quiet">
          Campaign began {formatDate(campaignStartedAt, today)}
        </Text>
      )}
    </>
  );
}
