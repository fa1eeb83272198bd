import type { ReactNode } from 'react';

import { FormScreen } from '@/components/forms/FormScreen';
import { Button } from '@/components/ui/Button';
import { TextField } from '@/components/ui/TextField';
import { useForm } from '@/hooks/forms/useForm';
import { goHome } from '@/hooks/navigation/go';
import { useDeletePlace } from '@/hooks/places/useDeletePlace';
import { saveTerritory } from '@/lib/actions/territories';
import { FIELDS } from '@/lib/records/fields/table';
import { NO_PARENT, type Territory } from '@/lib/records/types';

export function TerritoryForm({ territory }: { territory?: Territory }): ReactNode {
  const { name = '', number = '', town = '', notes = '' } = territory ?? {};
  const form = useForm({
    form: 'territory',
    ownerId: territory?.id ?? NO_PARENT,
    initial: { name, number, town, notes },
  });
  const remove = useDeletePlace();
  const submit = (): Promise<void> =>
    form.submit(() => ({ action: saveTerritory(form.values, territory?.id), subject: form.values.name }));

  return (
    <FormScreen
      title={territory ? 'Edit territory' : 'New territory'}
      form={form}
      buttons={[{ label: 'Save', onPress: submit }]}
    >
      <TextField
        rule={FIELDS.territories.name}
        autoFocus={!territory}
        autoCapitalize="words"
        {...form.field('name')}
      />
      <TextField rule={FIELDS.territories.number} placeholder="Optional" {...form.field('number')} />
      <TextField
        rule={FIELDS.territories.town}
        placeholder="Optional"
        hint="Completes the address for lookup and sharing"
        autoCapitalize="words"
        {...form.field('town')}
      />
      <TextField rule={FIELDS.territories.notes} {...form.field('notes')} />
      {territory && (
        <Button
          variant="outlined"
          destructive
          label="Delete territory"
          onPress={() => remove('territories', territory.id, name, goHome)}
        />
      )}
    </FormScreen>
  );
}
