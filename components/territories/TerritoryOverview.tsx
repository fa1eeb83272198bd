import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { openExportSheet } from '@/components/sharing/ExportSheet';
import { openHandBackSheet } from '@/components/sharing/HandBackSheet';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { LongText } from '@/components/ui/LongText';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Stack';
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

/** Two to a row, or one where the words need the room. */
function Actions({ actions }: { actions: readonly (ButtonProps | false)[] }): ReactNode {
  return (
    <Row wrap>
      {actions.map(
        (action) =>
          action && (
            <View key={action.glyph} style={styles.action}>
              <Button variant="tinted" grow {...action} />
            </View>
          ),
      )}
    </Row>
  );
}

export function TerritoryOverview({ territory }: { territory: Territory }): ReactNode {
  const { id, notes, archived } = territory;
  const progress = useTerritoryProgress(id);
  const isWorkable = !isOtherCalls(territory) && progress.streets > 0;
  const isHeld = isWorkable && !archived;
  const dates = <Dates territory={territory} />;

  return (
    <>
      {archived && <ArchivedNotice territory={territory} />}
      {isWorkable && progress.houses > 0 ? <ProgressCard progress={progress}>{dates}</ProgressCard> : dates}
      <Actions
        actions={[
          isWorkable && {
            glyph: 'notAtHome',
            label: `${formatCount(progress.notAtHome)} not at home`,
            onPress: () => goTo('/territory/[id]/not-at-home', { id }),
          },
          isHeld && {
            glyph: 'partner',
            label: 'Partner',
            onPress: () => goTo('/territory/[id]/partner', { id }),
          },
          isHeld && { glyph: 'handBack', label: 'Hand back', onPress: () => openHandBackSheet(territory) },
          { glyph: 'share', label: 'Export', onPress: () => openExportSheet(id) },
        ]}
      />
      {notes !== '' && <LongText text={notes} />}
    </>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1, minWidth: '45%', maxWidth: '100%' } });
