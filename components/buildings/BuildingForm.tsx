import type { ReactNode } from 'react';

import { FormScreen } from '@/components/forms/FormScreen';
import { TextField } from '@/components/ui/TextField';
import { useForm } from '@/hooks/forms/useForm';
import { renameBuilding } from '@/lib/actions/doors';
import type { Building } from '@/lib/doors/buildings';
import { counted } from '@/lib/format/words';
import { BUILDING_RULE } from '@/lib/places/houseBatches';
import type { Street } from '@/lib/records/types';

export function BuildingForm({ street, building }: { street: Street; building: Building }): ReactNode {
  const form = useForm({ form: 'building', ownerId: building.id, initial: { number: building.number } });
  const rename = (): Promise<void> =>
    form.submit(() => ({
      action: renameBuilding(building, form.values.number),
      subject: `Renaming ${building.number}`,
      done: 'Building renamed',
    }));

  return (
    <FormScreen
      title="Rename building"
      subtitle={street.name}
      form={form}
      buttons={[{ label: 'Save', onPress: rename }]}
    >
      <TextField
        rule={BUILDING_RULE}
        hint={`A number or a name, for all ${counted(building.houses.length, 'door')}`}
        autoFocus
        onSubmitEditing={rename}
        {...form.field('number')}
      />
    </FormScreen>
  );
}
