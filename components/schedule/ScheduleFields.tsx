import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { ChoiceField } from '@/components/ui/Choices';
import { DateField } from '@/components/ui/DateField';
import { Column, Row } from '@/components/ui/Stack';
import { Toggle } from '@/components/ui/Toggle';
import { useNow } from '@/hooks/clock/useClock';
import type { Form } from '@/hooks/forms/useForm';
import type { ReturnVisitValues } from '@/hooks/returnVisits/useReturnVisitForm';
import type { Instant } from '@/lib/basics/instants';
import { LEAD_LABELS, QUICK_DATES } from '@/lib/format/words';
import { reminderTime, type ReminderChoice } from '@/lib/reminders/wanted';
import { daysLater } from '@/lib/returnVisits/due';

import { RemindersOffNotice } from './RemindersOffNotice';

function reminderHint(choice: ReminderChoice, now: Instant): string | undefined {
  const at = reminderTime(choice);
  if (!at) return 'Set a date to get a reminder.';
  return at <= now ? 'That time has passed, so there will be no reminder.' : undefined;
}

export function ScheduleFields({
  form,
  choice,
}: {
  form: Form<ReturnVisitValues>;
  choice: ReminderChoice;
}): ReactNode {
  const now = useNow();
  return (
    <>
      <Column gap="xs">
        <DateField label="Next visit" suggestion={daysLater(now, 1)} {...form.field('nextVisitAt')} />
        <Row wrap style={styles.shortcuts}>
          {QUICK_DATES.map(({ label, days }) => (
            <Chip key={label} label={label} onPress={() => form.set({ nextVisitAt: daysLater(now, days) })} />
          ))}
          {choice.nextVisitAt !== undefined && (
            <Chip label="No date" onPress={() => form.set({ nextVisitAt: '' })} />
          )}
        </Row>
      </Column>
      <Column gap="xs">
        <Toggle
          label="Reminder"
          isOn={choice.reminderOn}
          onChange={(isOn) => form.set({ reminder: isOn ? 'on' : 'off' })}
        />
        {choice.reminderOn && (
          <>
            <ChoiceField
              label="Lead time"
              options={LEAD_LABELS}
              hint={reminderHint(choice, now)}
              {...form.field('lead')}
            />
            <RemindersOffNotice />
          </>
        )}
      </Column>
    </>
  );
}

const styles = StyleSheet.create({ shortcuts: { rowGap: 0 } });
