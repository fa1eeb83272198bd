import type { ReactNode } from 'react';

import { Menu } from '@/components/overlays/Menu';
import { Button } from '@/components/ui/Button';
import type { ListRowProps } from '@/components/ui/ListRow';
import { OUTCOME_LOOKS } from '@/components/visits/outcomeLooks';
import { useQuickLog } from '@/hooks/doors/useQuickLog';
import { goTo } from '@/hooks/navigation/go';
import { useRecords } from '@/hooks/records/useRecords';
import { useSave } from '@/hooks/records/useSave';
import { rememberWalk } from '@/lib/actions/settings';
import { OUTCOME_LABELS } from '@/lib/format/words';
import type { WalkingOrder } from '@/lib/records/preferences';
import { OUTCOMES } from '@/lib/records/types';
import { activeReturnVisits } from '@/lib/returnVisits/due';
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
