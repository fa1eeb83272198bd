import type { ReactNode } from 'react';

import { BackupCard } from '@/components/backup/BackupCard';
import { FormScroller } from '@/components/forms/FormScroller';
import { Screen } from '@/components/layout/Screen';
import { TabTopBar } from '@/components/layout/TopBar';
import { LockSetting } from '@/components/lock/LockSetting';
import { UndoImportRow } from '@/components/merging/UndoImportRow';
import { openExportSheet } from '@/components/sharing/ExportSheet';
import { Card } from '@/components/ui/Card';
import { ChoiceField } from '@/components/ui/Choices';
import { ListRow } from '@/components/ui/ListRow';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useToday } from '@/hooks/clock/useClock';
import { useImport } from '@/hooks/importing/useImport';
import { useToastRoom } from '@/hooks/layout/useToastRoom';
import { useEraseAll } from '@/hooks/settings/useEraseAll';
import { useChangeSettings, useSettings } from '@/hooks/settings/useSettings';
import { useNewCampaign } from '@/hooks/territories/useNewCampaign';
import { formatNearDate } from '@/lib/format/dates';
import { LEAD_LABELS } from '@/lib/format/words';
import type { ThemeChoice } from '@/lib/records/preferences';
import type { LeadMinutes } from '@/lib/records/types';

import { PublisherNameField } from './PublisherNameField';
import { ReminderPermission } from './ReminderPermission';

const THEMES: Record<ThemeChoice, string> = { system: 'System', light: 'Light', dark: 'Dark' };

export function SettingsScreen(): ReactNode {
  const { defaultLeadMin, theme, lastExportAt } = useSettings();
  const change = useChangeSettings();
  const today = useToday();
  const paddingBottom = useToastRoom();
  const { pickFile } = useImport();
  const startNewCampaign = useNewCampaign();
  const eraseAll = useEraseAll();

  return (
    <Screen>
      <TabTopBar title="Settings" />
      <FormScroller barsHeight={0} refusals={0}>
        <Column gap="md" style={{ paddingBottom }}>
          <SectionTitle>Backup</SectionTitle>
          <BackupCard />

          <SectionTitle>Records</SectionTitle>
          <Card variant="rows">
            <ListRow
              glyph="share"
              label="Export"
              detail={
                lastExportAt ? `Last file made ${formatNearDate(lastExportAt, today)}` : 'CSV, JSON or PDF'
              }
              onPress={() => openExportSheet()}
            />
            <ListRow
              glyph="import"
              label="Import"
              detail="A backup, a shared file or an address list"
              onPress={pickFile}
            />
            <UndoImportRow />
            <ListRow
              glyph="campaign"
              label="Start a new campaign"
              detail="Resets progress and keeps history"
              onPress={() => startNewCampaign()}
            />
          </Card>
          <Card>
            <PublisherNameField />
          </Card>

          <SectionTitle>Reminders</SectionTitle>
          <Card>
            <ReminderPermission />
            <ChoiceField
              label="Default lead time"
              options={LEAD_LABELS}
              value={`${defaultLeadMin}`}
              onChange={(lead) => change({ defaultLeadMin: Number(lead) as LeadMinutes })}
            />
          </Card>

          <SectionTitle>Appearance</SectionTitle>
          <Card>
            <ChoiceField
              grow
              label="Theme"
              options={THEMES}
              value={theme}
              onChange={(chosen) => change({ theme: chosen })}
            />
          </Card>

          <SectionTitle>Privacy</SectionTitle>
          <Card>
            <Text size="small" color="secondary">
              Doorbook has no account and uploads nothing.
            </Text>
            <LockSetting />
          </Card>
          <Card variant="rows">
            <ListRow glyph="delete" tone="danger" label="Erase all data" onPress={eraseAll} />
          </Card>
        </Column>
      </FormScroller>
    </Screen>
  );
}
