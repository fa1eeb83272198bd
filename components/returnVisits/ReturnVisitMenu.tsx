import type { ReactNode } from 'react';

import { MenuButton } from '@/components/overlays/Menu';
import { goBack, goTo } from '@/hooks/navigation/go';
import { useSave } from '@/hooks/records/useSave';
import { deleteReturnVisit } from '@/lib/actions/returnVisits';
import { counted } from '@/lib/format/words';
import { hasNotes } from '@/lib/records/privacy';
import type { ReturnVisit, Visit } from '@/lib/records/types';
import { ask } from '@/lib/stores/overlay.store';

export function ReturnVisitMenu({
  person,
  calls,
}: {
  person: ReturnVisit;
  calls: readonly Visit[];
}): ReactNode {
  const { id, personLabel } = person;
  const save = useSave();

  const remove = async (): Promise<void> => {
    const answers = [{ label: 'Delete', value: { eraseCallText: false }, destructive: true }];
    if (calls.some(hasNotes))
      answers.push({
        label: 'Delete and erase call notes',
        value: { eraseCallText: true },
        destructive: true,
      });
    const choice = await ask({
      title: `Delete “${personLabel}”?`,
      message: `Their details and reminder are deleted. The house’s history keeps ${counted(calls.length, 'call')}.`,
      answers,
    });
    if (!choice) return;
    goBack();
    await save(deleteReturnVisit(id, choice), {
      subject: `Deleting ${personLabel}`,
      done: 'Return visit deleted',
    });
  };

  return (
    <MenuButton
      label="Return visit options"
      title={personLabel}
      items={[
        {
          glyph: 'edit',
          label: 'Edit return visit',
          detail: 'Details, reminder and pin',
          onPress: () => goTo('/return-visit/[id]/edit', { id }),
        },
        { glyph: 'delete', tone: 'danger', label: 'Delete return visit', onPress: remove },
      ]}
    />
  );
}
