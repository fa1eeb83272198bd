import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { FormScreen } from '@/components/forms/FormScreen';
import { OnOffField } from '@/components/forms/OnOffField';
import { PersonField } from '@/components/forms/PersonField';
import { useScheduling } from '@/components/schedule/useScheduling';
import { Choices } from '@/components/ui/Choices';
import { Field } from '@/components/ui/Field';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Stack';
import { TextField } from '@/components/ui/TextField';
import { SPACE } from '@/constants/theme';
import { goBack } from '@/hooks/navigation/go';
import { useDeleteVisit } from '@/hooks/visits/useDeleteVisit';
import { useVisitForm } from '@/hooks/visits/useVisitForm';
import { OUTCOME_LABELS } from '@/lib/format/words';
import { FIELDS } from '@/lib/records/fields/table';
import { WISH_NAMES } from '@/lib/returnVisits/wishes';
import type { Receipt } from '@/lib/storage/repository';
import { useLook } from '@/lib/theme/useLook';
import { REPEATED_FIELDS } from '@/lib/visits/recentValues';
import type { VisitTarget } from '@/lib/visits/target';

import { CallAgain } from './CallAgain';
import { LastNote } from './LastNote';
import { RepeatedValueField } from './RepeatedValueField';
import { VisitTimeField } from './VisitTimeField';

const EXAMPLES = { scripture: 'Such as Ps 37:29', left: 'Such as a tract' };
const WISH_WIDTH = 130;
/** Past this, a half-width box would be a tall, thin column. */
const SHORT_WISH = 48;

function titleOf({ visit, person }: VisitTarget): string {
  if (visit) return 'Edit visit';
  return person ? 'Log call' : 'Log visit';
}

export function VisitForm(target: VisitTarget): ReactNode {
  const { visit, person } = target;
  const { form, entry, address, calledOn, recent, submit } = useVisitForm(target);
  const remove = useDeleteVisit();
  const { askAfterCall } = useScheduling();
  const { fontScale } = useLook();
  const hasLongWish = WISH_NAMES.some((name) => form.values[name].length > SHORT_WISH);

  const leave = (receipt: Receipt): void => {
    goBack();
    if (person) askAfterCall(person, receipt);
  };

  return (
    <FormScreen
      title={titleOf(target)}
      subtitle={calledOn ? `${calledOn.personLabel} · ${address}` : address}
      action={
        visit && (
          <IconButton glyph="delete" label="Delete visit" color="danger" onPress={() => remove(visit)} />
        )
      }
      form={form}
      buttons={[{ label: 'Save', onPress: () => submit(leave) }]}
    >
      <Column gap="md" style={styles.fields}>
        <Column gap="xs">
          <VisitTimeField target={target} entry={entry} {...form.field('at')} />
          <LastNote target={target} isCall={calledOn !== undefined} />
          <Field error={form.field('outcome').error}>
            <Choices label="Outcome" options={OUTCOME_LABELS} {...form.field('outcome')} />
          </Field>
          {visit?.byLetter && form.values.outcome === 'literature_left' && (
            <OnOffField label={FIELDS.visits.byLetter.label} {...form.field('letter')} />
          )}
        </Column>
        <TextField rule={FIELDS.visits.notes} {...form.field('notes')} />
        <Row wrap style={styles.wishes}>
          {WISH_NAMES.map((name) => (
            <Column key={name} fill style={{ minWidth: hasLongWish ? '100%' : WISH_WIDTH * fontScale }}>
              <TextField rule={FIELDS.visits[name]} lines={1} {...form.field(name)} />
            </Column>
          ))}
        </Row>
        <Column gap="sm">
          {REPEATED_FIELDS.map((name) => (
            <RepeatedValueField
              key={name}
              rule={FIELDS.visits[name]}
              example={EXAMPLES[name]}
              recent={recent[name]}
              {...form.field(name)}
            />
          ))}
        </Column>
        {person && <PersonField name="nextTopic" {...form.field('nextTopic')} />}
        {!calledOn && <CallAgain form={form} />}
      </Column>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  // The date's row brings its own air.
  fields: { marginTop: -SPACE.sm },
  wishes: { alignItems: 'flex-start' },
});
