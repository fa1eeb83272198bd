import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { ButtonBar } from '@/components/layout/ButtonBar';
import { Page } from '@/components/layout/Page';
import { Screen } from '@/components/layout/Screen';
import { TopBar } from '@/components/layout/TopBar';
import { NothingHere } from '@/components/navigation/NothingHere';
import { Card } from '@/components/ui/Card';
import { LongText } from '@/components/ui/LongText';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Text } from '@/components/ui/Text';
import { Toggle } from '@/components/ui/Toggle';
import type { ToneName } from '@/constants/theme';
import { useImport } from '@/hooks/importing/useImport';
import { goBack } from '@/hooks/navigation/go';
import type { Merge } from '@/lib/exchange/import/mergeFile';
import { EFFECTS, NOTICES, totalOf, type NoticeKind } from '@/lib/exchange/import/preview';
import { formatDateTime } from '@/lib/format/dates';
import { counted, describeCounts, formatCount } from '@/lib/format/words';
import { dropImport, useImportStore } from '@/lib/stores/import.store';

const NOTICE_LOOKS: Record<NoticeKind, { title: string; tone: ToneName }> = {
  flagCleared: { title: 'Do-not-calls cleared', tone: 'danger' },
  textReplaced: { title: 'Text replaced (yours is kept as “Earlier version”)', tone: 'warning' },
  textRemoved: { title: 'Text removed, as on the other device', tone: 'warning' },
  campaignRestarted: { title: 'Campaigns restarted', tone: 'warning' },
  arrivesArchived: { title: 'Territories that arrive archived', tone: 'brand' },
  joined: { title: 'Joined with yours of the same name', tone: 'brand' },
};

function ImportPreview({ merge }: { merge: Merge }): ReactNode {
  const { preview, request } = merge;
  const { exportedAt, notesIncluded } = request.file;
  const { revise, accept } = useImport();
  const [deletedCount] = useState(preview.keptOut);
  const summary = `${formatCount(totalOf(preview, 'added'))} new, ${formatCount(totalOf(preview, 'updated'))} updated, ${formatCount(totalOf(preview, 'unchanged'))} unchanged`;

  return (
    <Screen>
      <TopBar title="Import" subtitle={exportedAt && `Made ${formatDateTime(exportedAt)}`} />
      <Page>
        <Card>
          <Text size="heading" weight="semibold">
            {summary}
          </Text>
          <Text size="small" color="secondary">
            The file is merged with what is here, and no record is deleted.
            {!notesIncluded && ' It has no notes, so yours stay as they are.'}
          </Text>
          {EFFECTS.filter((effect) => totalOf(preview, effect) > 0).map((effect) => (
            <View key={effect}>
              <SectionTitle>{effect === 'added' ? 'New' : effect}</SectionTitle>
              <Text size="small">{describeCounts((collection) => preview.counts[collection][effect])}</Text>
            </View>
          ))}
        </Card>
        {deletedCount > 0 && (
          <Card variant="rows">
            <Toggle
              label={`Restore ${counted(deletedCount, 'deleted record')}`}
              detail="What you deleted on this phone stays out unless this is on."
              isOn={request.restoreDeleted}
              onChange={(restoreDeleted) => revise({ ...request, restoreDeleted })}
            />
          </Card>
        )}
        {NOTICES.map((notice) => {
          const places = preview.notices[notice];
          return (
            places && (
              <Card key={notice}>
                <Text size="small" weight="semibold" tone={NOTICE_LOOKS[notice].tone}>
                  {NOTICE_LOOKS[notice].title}
                </Text>
                <LongText text={[...places].join('\n')} />
              </Card>
            )
          );
        })}
      </Page>
      <ButtonBar
        buttons={[
          { label: 'Cancel', variant: 'outlined', onPress: goBack },
          { label: 'Import records', onPress: () => accept(merge) },
        ]}
      />
    </Screen>
  );
}

export function ImportScreen(): ReactNode {
  const merge = useImportStore(({ pending }) => pending);
  // The file may be tens of megabytes, and is not needed once the screen closes.
  useEffect(() => dropImport, []);
  if (merge) return <ImportPreview merge={merge} />;
  return <NothingHere title="No file is chosen" message="Choose Import in Settings to pick one." />;
}
