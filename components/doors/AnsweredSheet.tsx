import type { ReactNode } from 'react';

import { Menu } from '@/components/overlays/Menu';
import { Button } from '@/components/ui/Button';
import type { ListRowProps } from '@/components/ui/ListRow';
import { outcomeLook } from '@/components/visits/outcomeLooks';
import { usePeopleAt } from '@/hooks/doors/useDoor';
import { goTo } from '@/hooks/navigation/go';
import { OUTCOME_LABELS } from '@/lib/format/words';
import { OUTCOMES, type Outcome } from '@/lib/records/types';
import { closeSheet, openSheet } from '@/lib/stores/overlay.store';

const ANSWERS = OUTCOMES.filter((outcome) => outcome !== 'not_at_home');

interface AnsweredSheetProps {
  /** Absent for a door that is not listed yet. */
  houseId: string | undefined;
  onOutcome: (outcome: Outcome) => unknown;
  onForm: () => unknown;
}

function AnsweredSheet({ houseId, onOutcome, onForm }: AnsweredSheetProps): ReactNode {
  const calls = usePeopleAt(houseId).map(({ id, personLabel }): ListRowProps => ({
    glyph: 'person',
    label: `Call on ${personLabel}`,
    onPress: () => goTo('/return-visit/[id]/call', { id }),
  }));
  const outcomes = ANSWERS.map((outcome): ListRowProps => ({
    ...outcomeLook({ outcome }),
    label: OUTCOME_LABELS[outcome],
    onPress: () => onOutcome(outcome),
  }));
  const openForm = (): void => {
    closeSheet();
    onForm();
  };

  return (
    <>
      <Menu items={[...calls, ...outcomes]} />
      <Button variant="outlined" label="Log visit with notes" onPress={openForm} />
    </>
  );
}

export function openAnsweredSheet(address: string, props: AnsweredSheetProps): void {
  openSheet({ title: address, content: <AnsweredSheet {...props} /> });
}
