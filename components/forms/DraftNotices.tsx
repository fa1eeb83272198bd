import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/Notice';
import type { FormControls } from '@/hooks/forms/useForm';
import { useRecords } from '@/hooks/records/useRecords';
import { useSave } from '@/hooks/records/useSave';
import { discardDrafts } from '@/lib/actions/drafts';
import { earlierVersionsFor } from '@/lib/drafts/looseNotes';
import { formatDate } from '@/lib/format/dates';
import type { Draft } from '@/lib/records/types';
import { confirm } from '@/lib/stores/overlay.store';

/** What a form holds besides its record: a restored draft, and text that an import replaced. */
export function DraftNotices({ form }: { form: FormControls }): ReactNode {
  const save = useSave();
  const earlierVersions = useRecords((records) =>
    earlierVersionsFor(records, form).filter(({ id }) => id !== form.takenVersionId),
  );

  const discard = async ({ id, savedAt }: Draft): Promise<void> => {
    const message = `An import replaced this text on ${formatDate(savedAt)}. It is kept nowhere else on this phone.`;
    if (
      await confirm({ title: 'Discard the earlier version?', message, label: 'Discard', destructive: true })
    ) {
      await save(discardDrafts([id]), {
        subject: 'Discarding the earlier version',
        done: 'Earlier version discarded',
      });
    }
  };

  const take = async (earlier: Draft): Promise<void> => {
    const question = {
      title: 'Replace what you have typed?',
      message: 'The earlier version takes its place.',
      label: 'Replace',
    };
    if (!form.hasTyped || (await confirm(question))) form.takeEarlierVersion(earlier);
  };
  const newerText = form.restored?.newerText.join('\n') || undefined;

  return (
    <>
      {form.restored && (
        <Notice
          title="Draft restored"
          message={newerText && `Saving it replaces this newer text:\n${newerText}`}
          actions={[{ label: 'Discard draft', onPress: form.discardDraft }]}
        />
      )}
      {earlierVersions.map((earlier) => (
        <Notice
          key={earlier.id}
          tone="warning"
          title="Earlier version"
          message={Object.values(earlier.values).join('\n')}
          actions={[
            { label: 'Use this version', onPress: () => take(earlier) },
            { label: 'Discard this version', onPress: () => discard(earlier) },
          ]}
        />
      ))}
    </>
  );
}
