import type { ReactNode } from 'react';

import { FormScreen } from '@/components/forms/FormScreen';
import { TextField } from '@/components/ui/TextField';
import { useForm } from '@/hooks/forms/useForm';
import { useRecords } from '@/hooks/records/useRecords';
import { addStreet, renameStreet } from '@/lib/actions/streets';
import { FIELDS } from '@/lib/records/fields/table';
import type { Street } from '@/lib/records/types';

/** Renames the street, or adds one to the territory. */
export function StreetForm({ territoryId, street }: { territoryId: string; street?: Street }): ReactNode {
  const territoryName = useRecords((records) => records.get('territories', territoryId)?.name);
  const form = useForm({
    form: 'street',
    ownerId: street?.id ?? territoryId,
    initial: { name: street?.name ?? '' },
  });
  const { name } = form.values;
  const submit = (): Promise<void> =>
    form.submit(() => ({
      action: street ? renameStreet(street.id, name) : addStreet(territoryId, name),
      subject: name,
    }));

  return (
    <FormScreen
      title={street ? 'Rename street' : 'New street'}
      subtitle={territoryName}
      form={form}
      buttons={[{ label: 'Save', onPress: submit }]}
    >
      <TextField
        rule={FIELDS.streets.name}
        autoFocus
        autoCapitalize="words"
        onSubmitEditing={submit}
        {...form.field('name')}
      />
    </FormScreen>
  );
}
