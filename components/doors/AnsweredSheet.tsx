import type { ReactNode } from 'react';

import { Menu } from '@/components/shared/Menu';
import { Button } from '@/components/ui/Button';
import type { ListRowProps } from '@/components/ui/ListRow';
import { OUTCOME_LOOKS } from '@/components/visits/outcomeLooks';
import { goTo } from '@/hooks/navigation';
import { useQuickLog } from '@/hooks/useQuickLog';
import { useRecords } from '@/hooks/useRecords';
import { useSave } from '@/hooks/useSave';
import { rememberWalk } from '@/lib/actions/settings';
import { OUTCOME_LABELS } from '@/lib/format/words';
import { activeReturnVisits } from '@/lib/records/due';
import { OUTCOMES, type WalkingOrder } from '@/lib/records/types';
import { closeSheet } from '@/lib/stores/overlay.store';

const ANSWERS = OUTCOMES.filter((outcome) => outcome !== 'not_at_home');

export function AnsweredSheet({
  houseId,
  order,
}: {
  houseId: string;
  order: WalkingOrder | undefined;
}): ReactNode {
  const people = useRecords((records) => activeReturnVisits(records, houseId));
  const streetId = useRecords((records) => records.get('houses', houseId)?.streetId);
  const save = useSave();
  const log = useQuickLog();

  const calls = people.map(({ id, personLabel }): ListRowProps => ({
    glyph: 'person',
    label: `Call on ${personLabel}`,
    onPress: () => goTo('/return-visit/[id]/call', { id }),
  }));
  const outcomes = ANSWERS.map((outcome): ListRowProps => ({
    ...OUTCOME_LOOKS[outcome],
    label: OUTCOME_LABELS[outcome],
    onPress: () => log(houseId, outcome, { order }),
  }));
  const openForm = (): void => {
    closeSheet();
    if (order && streetId) void save(rememberWalk(streetId, order), { subject: 'Walking order' });
    goTo('/visit/new', { houseId });
  };

  return (
    <>
      <Menu items={[...calls, ...outcomes]} />
      <Button variant="outlined" label="Log visit with notes" onPress={openForm} />
    </>
  );
}
