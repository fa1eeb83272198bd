import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { Field } from '@/components/ui/Field';
import { InView } from '@/components/ui/InView';
import { TextBox } from '@/components/ui/TextBox';
import type { CodeEntry } from '@/hooks/backup/useCodeEntry';

const LABEL = 'Backup code';

export function CodeField({ entry }: { entry: CodeEntry }): ReactNode {
  return (
    <InView cue={entry.error}>
      <Field label={LABEL} error={entry.error} hint="Capitals and spaces do not matter.">
        <TextBox
          aria-label={LABEL}
          value={entry.typed}
          onChangeText={entry.type}
          onSubmitEditing={entry.submit}
          isAtFault={entry.error !== undefined}
          isChrome
          autoFocus
          autoCapitalize="characters"
          // Keyboards that neither correct the code nor learn it.
          autoCorrect={false}
          spellCheck={false}
          keyboardType={Platform.OS === 'android' ? 'visible-password' : 'ascii-capable'}
        />
      </Field>
    </InView>
  );
}
