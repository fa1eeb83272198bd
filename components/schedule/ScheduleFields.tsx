import type { ReactNode } from 'react';

import { OnOffField } from '@/components/forms/OnOffField';
import { ChoiceField } from '@/components/ui/Choices';
import { DateField } from '@/components/ui/DateField';
import { InView } from '@/components/ui/InView';
import { Notice } from '@/components/ui/Notice';
import { Column } from '@/components/ui/Stack';
import { useNow } from '@/hooks/clock/useClock';
import type { Form } from '@/hooks/forms/useForm';
import type { ReturnVisitValues } from '@/hooks/returnVisits/returnVisitValues';
import { LEAD_LABELS } from '@/lib/format/words';
import type { ReturnVisit } from '@/lib/records/types';
import { reminderTime, type ReminderChoice } from '@/lib/reminders/wanted';
import { missedReminder } from '@/lib/reminders/words';
import { quickDate } from '@/lib/returnVisits/quickDates';

import { QuickDateChips } from './QuickDateChips';
import { RemindersOffNotice } from './RemindersOffNotice';

export interface ScheduleFieldsProps {
  form: Form<ReturnVisitValues>;
  choice: ReminderChoice & Pick<ReturnVisit, 'repeatWeeks'>;
  /** As saved. */
  person: ReturnVisit | undefined;
}

export function ScheduleFields({ form, choice, person }: ScheduleFieldsProps): ReactNode {
  const now = useNow();
  const date = form.field('nextVisitAt');
  const isNewChoice = !person || reminderTime(choice) !== reminderTime(person);
  const missed = isNewChoice ? missedReminder(choice, now) : undefined;

  return (
    <>
      <Column gap="xs">
        <DateField label="Next visit" suggestion={quickDate('Tomorrow', now)} {...date} />
        <QuickDateChips value={date.value} onChange={date.onChange} />
        {missed !== undefined && (
          <InView>
            <Notice tone="warning" title={missed} />
          </InView>
        )}
      </Column>
      <Column gap="xs">
        <OnOffField label="Reminder" {...form.field('reminder')} />
        {choice.reminderOn && (
          <>
            <ChoiceField
              label="Lead time"
              options={LEAD_LABELS}
              hint={date.value ? undefined : 'Set a date to get a reminder.'}
              {...form.field('lead')}
            />
            <RemindersOffNotice />
          </>
        )}
      </Column>
    </>
  );
}
