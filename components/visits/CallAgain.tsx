import { useRef, useState, type ReactNode } from 'react';
import { View, type TextInput } from 'react-native';

import { PersonField } from '@/components/forms/PersonField';
import { QuickDateChips } from '@/components/schedule/QuickDateChips';
import { RemindersOffNotice } from '@/components/schedule/RemindersOffNotice';
import { DateField } from '@/components/ui/DateField';
import { InView } from '@/components/ui/InView';
import { Toggle } from '@/components/ui/Toggle';
import { RADIUS, SPACE } from '@/constants/theme';
import { useNow } from '@/hooks/clock/useClock';
import type { Form } from '@/hooks/forms/useForm';
import { useRecords } from '@/hooks/records/useRecords';
import type { VisitValues } from '@/hooks/visits/useVisitForm';
import { settingsOf } from '@/lib/records/settings';
import { missedReminder } from '@/lib/reminders/words';
import { quickDate } from '@/lib/returnVisits/quickDates';
import { themedStyles } from '@/lib/theme/themedStyles';

const DATES = ['Saturday', 'Next week'] as const;
const NOBODY = { personLabel: '', nextTopic: '', nextVisitAt: '' };

/** Turns the person just met into a return visit, without leaving the visit's form. */
export function CallAgain({ form }: { form: Form<VisitValues> }): ReactNode {
  const styles = useStyles();
  const now = useNow();
  const reminderLeadMin = useRecords((records) => settingsOf(records).defaultLeadMin);
  const topicBox = useRef<TextInput>(null);
  // Switched off, the person leaves the draft, where unseen they could become whoever is met there next.
  const setAside = useRef(NOBODY);
  const [hasBeenTouched, setHasBeenTouched] = useState(false);
  const { callAgain, personLabel, nextTopic, nextVisitAt } = form.values;
  const isOn = callAgain === 'on';
  // A restored draft opens at its top, where its notices are.
  const Details = hasBeenTouched ? InView : View;

  const toggle = (): void => {
    if (isOn) setAside.current = { personLabel, nextTopic, nextVisitAt };
    form.set(isOn ? { callAgain: 'off', ...NOBODY } : { callAgain: 'on', ...setAside.current });
    setHasBeenTouched(true);
  };

  return (
    <View style={styles.card}>
      <Toggle label="Call again" isOn={isOn} onChange={toggle} />
      {isOn && (
        <Details style={styles.details}>
          <PersonField
            name="personLabel"
            autoFocus={hasBeenTouched}
            enterKeyHint="next"
            submitBehavior="submit"
            onSubmitEditing={() => topicBox.current?.focus()}
            {...form.field('personLabel')}
          />
          <PersonField ref={topicBox} name="nextTopic" {...form.field('nextTopic')} />
          <View>
            <QuickDateChips choices={DATES} {...form.field('nextVisitAt')} />
            <DateField
              isCompact
              label="Next visit"
              suggestion={quickDate('Tomorrow', now)}
              hint={missedReminder(
                { nextVisitAt: nextVisitAt || undefined, reminderOn: true, reminderLeadMin },
                now,
              )}
              {...form.field('nextVisitAt')}
            />
          </View>
          {nextVisitAt !== '' && <RemindersOffNotice />}
        </Details>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  card: {
    paddingHorizontal: SPACE.md,
    paddingVertical: 2,
    borderRadius: RADIUS.card,
    backgroundColor: colors.tint,
  },
  details: { gap: SPACE.sm, paddingBottom: SPACE.sm },
}));
