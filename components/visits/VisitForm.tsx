import type { ReactNode } from 'react';

import { FormScreen } from '@/components/forms/FormScreen';
import { useNextDatePrompt } from '@/components/schedule/useNextDatePrompt';
import type { ButtonProps } from '@/components/ui/Button';
import { ChoiceField } from '@/components/ui/Choices';
import { DateField } from '@/components/ui/DateField';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { TextField } from '@/components/ui/TextField';
import { useToday } from '@/hooks/clock/useClock';
import { goBack, goOnTo } from '@/hooks/navigation/go';
import { useRecords } from '@/hooks/records/useRecords';
import { useVisitForm, type VisitTarget } from '@/hooks/visits/useVisitForm';
import { currentInstant } from '@/lib/basics/instants';
import { withWishes } from '@/lib/exchange/export/noteLines';
import { formatDate, formatNearDate } from '@/lib/format/dates';
import { shortened } from '@/lib/format/shortened';
import { OUTCOME_LABELS } from '@/lib/format/words';
import { placeOf, streetAddress } from '@/lib/places/address';
import { orderedVisits } from '@/lib/places/order';
import { FIELDS } from '@/lib/records/fields/table';
import { hasNotes } from '@/lib/records/privacy';
import { addedIds, type Receipt } from '@/lib/storage/repository';

function titleOf({ visit, person }: VisitTarget): string {
  if (visit) return 'Edit visit';
  return person ? 'Log call' : 'Log visit';
}

export function VisitForm(target: VisitTarget): ReactNode {
  const { houseId, visit, person } = target;
  const { form, submit, remove } = useVisitForm(target);
  const place = useRecords((records) => placeOf(records, houseId));
  const lastNote = useRecords((records) =>
    orderedVisits(records, houseId).find((other) => other.id !== visit?.id && hasNotes(other)),
  );
  const askNextDate = useNextDatePrompt();
  const today = useToday();

  const leave = (receipt: Receipt): void => {
    goBack();
    if (person) askNextDate(person, receipt);
  };
  const addPerson = (receipt: Receipt): void => {
    const firstCall = visit?.id ?? addedIds(receipt, 'visits')[0];
    goOnTo('/house/[id]/add-return-visit', { id: houseId, firstCall });
  };
  const buttons: ButtonProps[] = [{ label: 'Save', onPress: () => submit(leave) }];
  if (!person && !visit?.returnVisitId) {
    buttons.push({ label: 'Save and add return visit', variant: 'bare', onPress: () => submit(addPerson) });
  }

  return (
    <FormScreen
      title={titleOf(target)}
      subtitle={[person?.personLabel, streetAddress(place)].filter(Boolean).join(' · ')}
      action={
        visit && (
          <IconButton glyph="delete" label="Delete visit" color="danger" onPress={() => remove(visit)} />
        )
      }
      form={form}
      buttons={buttons}
    >
      {lastNote && (
        <Notice
          title={`Last note, ${formatDate(lastNote.at, today)}`}
          message={shortened(withWishes(lastNote.notes, lastNote))}
          maxLines={4}
        />
      )}
      <ChoiceField label="Outcome" options={OUTCOME_LABELS} {...form.field('outcome')} />
      <DateField
        label="Date and time"
        hint={
          form.values.at < place.territory.campaignStartedAt
            ? 'This is before the campaign began, so it will not change the status.'
            : undefined
        }
        {...form.field('at')}
      />
      {form.restored && !visit && form.values.at < today && (
        <Notice
          tone="warning"
          title={`This draft is dated ${formatNearDate(form.values.at, today)}`}
          actions={[{ label: 'Date it now', onPress: () => form.set({ at: currentInstant() }) }]}
        />
      )}
      <TextField rule={FIELDS.visits.notes} {...form.field('notes')} />
      <TextField rule={FIELDS.visits.interests} {...form.field('interests')} />
      <TextField rule={FIELDS.visits.requests} {...form.field('requests')} />
    </FormScreen>
  );
}
