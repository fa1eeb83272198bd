import type { ReactNode } from 'react';

import { ChoiceField } from '@/components/ui/Choices';
import { TextField } from '@/components/ui/TextField';
import type { Form } from '@/hooks/forms/useForm';
import { useRecords } from '@/hooks/records/useRecords';
import type { ReturnVisitValues } from '@/hooks/returnVisits/returnVisitValues';
import { HOUSE_NUMBER_HINT } from '@/lib/format/words';
import { territoryTitle } from '@/lib/places/address';
import { isOtherCalls, OTHER_CALLS } from '@/lib/places/otherCalls';
import { territoriesWithStreet } from '@/lib/places/typedAddress';
import { FIELDS } from '@/lib/records/fields/table';
import type { Territory } from '@/lib/records/types';

interface AddressFieldsProps {
  form: Form<ReturnVisitValues>;
  /** Where the address, as typed so far, would be filed. */
  territory: Territory | undefined;
  isNew: boolean;
}

export function AddressFields({ form, territory, isNew }: AddressFieldsProps): ReactNode {
  const { street } = form.values;
  const territories = useRecords((records) => territoriesWithStreet(records, street));
  const options = Object.fromEntries([
    ...territories.map((option) => [option.id, territoryTitle(option)] as const),
    [OTHER_CALLS, OTHER_CALLS] as const,
  ]);
  const isBlank = street.trim() === '';
  const advice = [
    isBlank && 'Met on a bus? You can leave the address out.',
    !isBlank &&
      territories.length === 0 &&
      `A street in none of your territories is filed under “${OTHER_CALLS}”.`,
    !isNew && 'If the address changes, their calls move with them.',
  ];

  return (
    <>
      <TextField
        rule={FIELDS.streets.name}
        autoCapitalize="words"
        hint={advice.filter(Boolean).join(' ') || undefined}
        {...form.field('street')}
      />
      <TextField rule={FIELDS.houses.number} hint={HOUSE_NUMBER_HINT} {...form.field('number')} />
      <TextField rule={FIELDS.houses.unit} placeholder="Optional" {...form.field('unit')} />
      {territories.length > 0 && (
        <ChoiceField
          label="Territory"
          options={options}
          value={territory && !isOtherCalls(territory) ? territory.id : OTHER_CALLS}
          onChange={(filedUnder) => form.set({ filedUnder })}
        />
      )}
    </>
  );
}
