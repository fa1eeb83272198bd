import { useState, type ReactNode } from 'react';

import { FormScreen } from '@/components/forms/FormScreen';
import { NothingHere } from '@/components/navigation/NothingHere';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useBackupLock } from '@/hooks/backup/useBackupLock';
import { useCodeEntry } from '@/hooks/backup/useCodeEntry';
import { goBack } from '@/hooks/navigation/go';
import { KEEP_THE_CODE } from '@/lib/locks/backupCode';
import { showToast } from '@/lib/stores/toast.store';

import { CodeCard } from './CodeCard';
import { CodeField } from './CodeField';

/** With the code out of sight, so that only the user's own copy can get it right. */
function TypeItBack({ code, onShowAgain }: { code: string; onShowAgain: () => void }): ReactNode {
  const { lockWith } = useBackupLock();
  const entry = useCodeEntry({
    isRight: (typed) => typed === code,
    ifWrong: 'That code is wrong. Look at it again, and correct your copy.',
    async onRight() {
      if (!(await lockWith(code))) return;
      goBack();
      showToast('Backups are locked from now on');
    },
  });
  return (
    <FormScreen
      title="Type the code back"
      buttons={[
        { label: 'Show it again', variant: 'outlined', onPress: onShowAgain },
        { label: 'Confirm code', onPress: entry.submit },
      ]}
    >
      <Text color="secondary">Type it from your copy, to be sure that it works.</Text>
      <CodeField entry={entry} />
    </FormScreen>
  );
}

export function BackupCodeScreen(): ReactNode {
  const { lock } = useBackupLock();
  const [isTyping, setIsTyping] = useState(false);
  if (!lock)
    return <NothingHere title="No backup code yet" message="Turn on Lock backups in Settings to get one." />;
  if (isTyping) return <TypeItBack code={lock.code} onShowAgain={() => setIsTyping(false)} />;

  const isNew = lock.state === 'unconfirmed';
  const next = { label: 'I have written it down', onPress: () => setIsTyping(true) };
  return (
    <FormScreen title="Your backup code" buttons={[isNew ? next : { label: 'Done', onPress: goBack }]}>
      <CodeCard code={lock.code} />
      <Notice tone="warning" title={KEEP_THE_CODE} />
      <Text size="small" color="secondary">
        Write it on paper, and keep it apart from the backups. You will need it on a new phone.
        {isNew && ' Next you type it back from your copy.'}
      </Text>
    </FormScreen>
  );
}
