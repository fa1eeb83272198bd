import type { ReactNode } from 'react';
import { View } from 'react-native';

import { openExportSheet } from '@/components/sharing/ExportSheet';
import { openHandBackSheet } from '@/components/sharing/HandBackSheet';
import { LongText } from '@/components/ui/LongText';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useToday } from '@/hooks/clock/useClock';
import { goTo } from '@/hooks/navigation/go';
import { useArchive } from '@/hooks/territories/useArchive';
import { useTerritoryProgress } from '@/hooks/territories/useTerritoryProgress';
import { useWorkAgain } from '@/hooks/territories/useWorkAgain';
import { EPOCH } from '@/lib/basics/instants';
import { formatDate } from '@/lib/format/dates';
import { formatCount } from '@/lib/format/words';
import { isOtherCalls } from '@/lib/places/otherCalls';
import type { Territory } from '@/lib/records/types';
import { describeHolding, isOverdue } from '@/lib/territories/holding';

import { ActionRow } from './ActionRow';
import { ProgressCard } from './ProgressCard';

function ArchivedNotice({ territory }: { territory: Territory }): ReactNode {
  const restoring = { label: 'Restore', grow: true, onPress: useArchive(territory) };
  const workingAgain = {
    label: 'Work it again',
    grow: true,
    onPress: useWorkAgain(territory),
  };
  return isOtherCalls(territory) ? (
    <Notice title="This territory is archived" actions={[restoring]} />
  ) : (
    <Notice
      title="This territory is archived"
      message="Start a new campaign in it, or restore it as it was."
      actions={[workingAgain, restoring]}
    />
  );
}

function Dates({ territory }: { territory: Territory }): ReactNode {
  const today = useToday();
  const holding = describeHolding(territory, today);
  const hasCampaign = territory.campaignStartedAt !== EPOCH;
  if (holding === '' && !hasCampaign) return null;
  return (
    <View>
      {holding !== '' && (
        <Text size="caption" color="quiet">
          {holding}
          {isOverdue(territory, today) && (
            <Text size="caption" weight="semibold" color="danger">
              {' · overdue'}
            </Text>
          )}
        </Text>
      )}
      {hasCampaign && (
        <Text size="caption" color="quiet">
          Campaign began {formatDate(territory.campaignStartedAt, today)}
        </Text>
      )}
    </View>
  );
}

function Actions({ territory, notAtHome }: { territory: Territory; notAtHome: number }): ReactNode {
  const { id, archived } = territory;
  return (
    <ActionRow
      actions={[
        {
          glyph: 'notAtHome',
          label: `${formatCount(notAtHome)} not at home`,
          onPress: () => goTo('/territory/[id]/not-at-home', { id }),
        },
        !archived && {
          glyph: 'partner',
          label: 'Partner',
          onPress: () => goTo('/territory/[id]/partner', { id }),
        },
        !archived && { glyph: 'handBack', label: 'Hand back', onPress: () => openHandBackSheet(territory) },
        { glyph: 'share', label: 'Export', onPress: () => openExportSheet(id) },
      ]}
    />
  );
}

interface TerritoryOverviewProps {
  territory: Territory;
  hasStreetsToWork: boolean;
}

export function TerritoryOverview({ territory, hasStreetsToWork }: TerritoryOverviewProps): ReactNode {
  const { id, notes, archived } = territory;
  const progress = useTerritoryProgress(id);
  const details = (
    <>
      <Dates territory={territory} />
      {notes !== '' && <LongText text={notes} />}
    </>
  );

  return (
    <>
      {archived && <ArchivedNotice territory={territory} />}
      {hasStreetsToWork && progress.houses > 0 ? (
        <ProgressCard progress={progress}>{details}</ProgressCard>
      ) : (
        details
      )}
      {hasStreetsToWork && <Actions territory={territory} notAtHome={progress.notAtHome} />}
    </>
  );
}
