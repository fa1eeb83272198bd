import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Toggle } from '@/components/ui/Toggle';
import { SPACE } from '@/constants/theme';
import { useBackUp } from '@/hooks/backup/useBackUp';
import { useBackupLock } from '@/hooks/backup/useBackupLock';
import { useToday } from '@/hooks/clock/useClock';
import { goTo } from '@/hooks/navigation/go';
import { useSettings } from '@/hooks/settings/useSettings';
import { formatNearDate } from '@/lib/format/dates';
import { confirmedCode } from '@/lib/locks/backupLock';

export function BackupCard(): ReactNode {
  const { lastBackupAt } = useSettings();
  const today = useToday();
  const backUp = useBackUp();
  const { lock, turn } = useBackupLock();
  return (
    <Card variant="rows">
      <Column gap="md" style={styles.lead}>
        <Column>
          <Text weight="semibold">
            {lastBackupAt ? `Last backup ${formatNearDate(lastBackupAt, today)}` : 'No backup yet'}
          </Text>
          <Text size="small" color="quiet">
            Only a backup file brings your records to a new phone.
          </Text>
        </Column>
        <Button glyph="backup" label="Back up everything" onPress={backUp} />
      </Column>
      <Toggle
        glyph="key"
        label="Lock backups"
        detail="With a code that only you keep"
        isOn={lock?.state === 'on'}
        onChange={turn}
      />
      {confirmedCode(lock) !== undefined && (
        <ListRow glyph="note" label="Show backup code" trailing="next" onPress={() => goTo('/backup-code')} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ lead: { paddingVertical: SPACE.sm } });
