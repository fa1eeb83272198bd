import type { ReactNode } from 'react';

import { ChoiceField } from '@/components/ui/Choices';
import { TextField } from '@/components/ui/TextField';
import type { Form } from '@/hooks/forms/useForm';
import { useRecords } from '@/hooks/records/useRecords';
import type { ReturnVisitValues } from '@/hooks/returnVisits/useReturnVisitForm';
import { HOUSE_NUMBER_HINT } from '@/lib/format/words';
import { territoryTitle } from '@/lib/places/address';
import { OTHER_CALLS } from '@/lib/places/otherCalls';
import { territoriesWithStreet, type TypedAddress } from '@/lib/places/typedAddress';
import { FIELDS } from '@/lib/records/fields/table';

export function AddressFields({
  form,
  typed,
}: {
  form: Form<ReturnVisitValues>;
  typed: TypedAddress;
}): ReactNode {
  const territories = useRecords((records) => territoriesWithStreet(records, typed.street));
  const options = Object.fromEntries([
    ...territories.map((territory) => [territory.id, territoryTitle(territory)] as const),
    [OTHER_CALLS, OTHER_CALLS] as const,
  ]);

  return (
    <>
      <TextField
        rule={FIELDS.streets.name}
        autoCapitalize="words"
        hint={`A street in none of your territories is filed under “${OTHER_CALLS}”.`}
        {...form.field('street')}
      />
      <TextField rule={FIELDS.houses.number} hint={HOUSE_NUMBER_HINT} {...form.field('number')} />
      <TextField rule={FIELDS.houses.unit} placeholder="Optional" {...form.field('unit')} />
      {territories.length > 0 && (
        <ChoiceField
          label="Territory"
          options={options}
          value={typed.territoryId ?? OTHER_CALLS}
          onChange={(filedUnder) => form.set({ filedUnder })}
        />
      )}
    </>
  );
}
