import type { ReactNode } from 'react';

import { FormScreen } from '@/components/forms/FormScreen';
import { PlaceNoteField } from '@/components/forms/PlaceNoteField';
import { TextField } from '@/components/ui/TextField';
import { useForm } from '@/hooks/forms/useForm';
import { useIsSplit } from '@/hooks/layout/useIsSplit';
import { goBackTo, goOnTo } from '@/hooks/navigation/go';
import { useTerritory } from '@/hooks/territories/useTerritories';
import { addStreet, editStreet } from '@/lib/actions/streets';
import { typedTexts } from '@/lib/actions/texts';
import { FIELDS } from '@/lib/records/fields/table';
import type { Street } from '@/lib/records/types';
import { addedIds, type Receipt } from '@/lib/storage/repository';

interface StreetFormProps {
  territoryId: string;
  street?: Street;
  startsAtNote?: boolean;
}

/** Edits the street, or adds one to the territory and opens it. */
export function StreetForm({ territoryId, street, startsAtNote }: StreetFormProps): ReactNode {
  const territoryName = useTerritory(territoryId)?.name;
  const form = useForm({
    form: 'street',
    ownerId: street?.id ?? territoryId,
    initial: typedTexts('streets', street),
  });
  const { name, notes } = form.values;
  const isSplit = useIsSplit();

  const openAdded = (receipt: Receipt): void => {
    const [id = ''] = addedIds(receipt, 'streets');
    if (isSplit) goBackTo('/territory/[id]', { id: territoryId, streetId: id });
    else goOnTo('/street/[id]', { id });
  };
  const submit = (): Promise<void> =>
    form.submit(() =>
      street
        ? { action: editStreet(street.id, form.values), subject: name }
        : { action: addStreet(territoryId, name, notes), subject: name, after: openAdded },
    );

  return (
    <FormScreen
      title={street ? 'Edit street' : 'New street'}
      subtitle={territoryName}
      form={form}
      buttons={[{ label: 'Save', onPress: submit }]}
    >
      <TextField
        rule={FIELDS.streets.name}
        autoFocus={!startsAtNote}
        autoCapitalize="words"
        onSubmitEditing={submit}
        {...form.field('name')}
      />
      <PlaceNoteField of="streets" autoFocus={startsAtNote} {...form.field('notes')} />
    </FormScreen>
  );
}
