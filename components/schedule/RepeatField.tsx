import type { ReactNode } from 'react';

import { ChoiceField } from '@/components/ui/Choices';
import type { ReturnVisitValues } from '@/hooks/returnVisits/returnVisitValues';
import { describeTurn, REPEAT_LABELS } from '@/lib/format/people';
import { turnOnceEdited } from '@/lib/returnVisits/repeat';

import type { ScheduleFieldsProps } from './ScheduleFields';

const REPEATS: Record<ReturnVisitValues['repeat'], string> = { 0: 'No repeat', ...REPEAT_LABELS };

export function RepeatField({ form, choice, person }: ScheduleFieldsProps): ReactNode {
  const turn = turnOnceEdited(choice, person);
  return (
    <ChoiceField
      label="Repeat"
      options={REPEATS}
      hint={turn && `On ${describeTurn({ turn })}`}
      {...form.field('repeat')}
    />
  );
}
