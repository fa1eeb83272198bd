import type { ReactNode } from 'react';

import { MenuButton } from '@/components/overlays/Menu';
import { useForgetItem } from '@/components/privacy/useForgetItem';
import { useScheduling } from '@/components/schedule/useScheduling';
import { openHandOverSheet } from '@/components/sharing/HandOverSheet';
import { openReturnVisitMessage } from '@/components/sharing/MessageSheets';
import { useNow } from '@/hooks/clock/useClock';
import { goTo } from '@/hooks/navigation/go';
import { useDeletePerson } from '@/hooks/returnVisits/useDeletePerson';
import { formatDateTime } from '@/lib/format/dates';
import type { ReturnVisit, Visit } from '@/lib/records/types';
import { ownDates } from '@/lib/returnVisits/nextDate';

interface ReturnVisitMenuProps {
  person: ReturnVisit;
  calls: readonly Visit[];
  onCloseVisit: () => unknown;
  /** Called just before the person is deleted or forgotten. */
  onLeave: () => void;
}

export function ReturnVisitMenu({ person, calls, onCloseVisit, onLeave }: ReturnVisitMenuProps): ReactNode {
  const { id, houseId, personLabel, state } = person;
  const now = useNow();
  const { setDate } = useScheduling();
  const remove = useDeletePerson(person, calls, onLeave);
  const forgetItem = useForgetItem(houseId, onLeave);
  const { skip } = ownDates(person, now, calls[0]?.at);

  return (
    <MenuButton
      label="Return visit options"
      title={personLabel}
      items={[
        {
          glyph: 'edit',
          label: 'Edit return visit',
          detail: 'Repeat, reminder, phone, address and pin',
          onPress: () => goTo('/return-visit/[id]/edit', { id }),
        },
        skip !== undefined && {
          glyph: 'skip',
          label: 'Skip once',
          detail: `Next: ${formatDateTime(skip, now)}`,
          onPress: () => setDate(person, skip, 'One visit skipped'),
        },
        { glyph: 'share', label: 'Share return visit', onPress: () => openReturnVisitMessage(id) },
        {
          glyph: 'send',
          label: 'Hand over',
          detail: 'A file for whoever will call on them next',
          onPress: () => openHandOverSheet(id),
        },
        state === 'active' && { glyph: 'check', label: 'Close return visit', onPress: onCloseVisit },
        { glyph: 'delete', tone: 'danger', label: 'Delete return visit', onPress: remove },
        forgetItem,
      ]}
    />
  );
}
