import type { ReactNode } from 'react';

import { FormScreen } from '@/components/forms/FormScreen';
import { TextField } from '@/components/ui/TextField';
import { useForm } from '@/hooks/forms/useForm';
import { useRecords } from '@/hooks/records/useRecords';
import { renumberHouse } from '@/lib/actions/houses';
import { HOUSE_NUMBER_HINT } from '@/lib/format/words';
import { addressOf } from '@/lib/places/address';
import { FIELDS } from '@/lib/records/fields/table';
import type { House } from '@/lib/records/types';

export function HouseForm({ house }: { house: House }): ReactNode {
  const { id, number, unit = '' } = house;
  const address = useRecords((records) => addressOf(records, id));
  const form = useForm({ form: 'house', ownerId: id, initial: { number, unit } });
  const submit = (): Promise<void> =>
    form.submit(() => ({ action: renumberHouse(id, form.values), subject: address }));

  return (
    <FormScreen
      title="Edit house"
      subtitle={address}
      form={form}
      buttons={[{ label: 'Save', onPress: submit }]}
    >
      <TextField rule={FIELDS.houses.number} hint={HOUSE_NUMBER_HINT} {...form.field('number')} />
      <TextField rule={FIELDS.houses.unit} placeholder="Optional" {...form.field('unit')} />
    </FormScreen>
  );
}
