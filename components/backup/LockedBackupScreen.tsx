import { useState, type ReactNode } from 'react';

import { FormScreen } from '@/components/forms/FormScreen';
import { NothingHere } from '@/components/navigation/NothingHere';
import { Text } from '@/components/ui/Text';
import { Toggle } from '@/components/ui/Toggle';
import { useCodeRequest } from '@/hooks/backup/useCodeRequest';
import { useBackupStore, type CodeRequest } from '@/lib/stores/backup.store';

import { CodeField } from './CodeField';

function CodeForm({ request }: { request: CodeRequest }): ReactNode {
  const { entry, adoption } = useCodeRequest(request);
  return (
    <FormScreen title="This backup is locked" buttons={[{ label: 'Open backup', onPress: entry.submit }]}>
      <Text color="secondary">
        Type the code that you wrote down. The phone that made the backup shows it in Settings.
      </Text>
      <CodeField entry={entry} />
      {adoption && (
        <Toggle
          label="Use this code on this phone"
          detail="It locks the backups made here too, and you are not asked again."
          {...adoption}
        />
      )}
    </FormScreen>
  );
}

export function LockedBackupScreen(): ReactNode {
  const waiting = useBackupStore(({ codeRequest }) => codeRequest);
  // An answered request stays on show while the screen slides away.
  const [request, setRequest] = useState(waiting);
  if (waiting && waiting !== request) setRequest(waiting);
  if (request) return <CodeForm request={request} />;
  return <NothingHere title="No backup is waiting" message="To open one, tap Import in Settings." />;
}
