import type { ReactNode } from 'react';

import { HouseListReading } from '@/components/addresses/HouseListReading';
import { FormScreen } from '@/components/forms/FormScreen';
import { ChoiceField, Choices } from '@/components/ui/Choices';
import { Notice } from '@/components/ui/Notice';
import { TextField } from '@/components/ui/TextField';
import { useAddHousesForm } from '@/hooks/places/useAddHousesForm';
import { BLANK_TEXTS, describeBatch, methodsFilledIn } from '@/lib/addresses/typedBatches';
import { HOUSE_NUMBER_HINT } from '@/lib/format/words';
import type { Street } from '@/lib/records/types';

import { FieldPair } from './FieldPair';
import { FlatsFields } from './FlatsFields';

const METHODS = { range: 'Range', list: 'List', flats: 'Flats' };
const STEPS = { '1': '1 · Every number', '2': '2 · One side' };

export function AddHousesForm({
  street,
  method: wanted,
}: {
  street: Street;
  method: string | undefined;
}): ReactNode {
  const { form, typedList, submit } = useAddHousesForm(
    street,
    wanted === 'list' || wanted === 'flats' ? wanted : 'range',
  );
  const { method } = form.values;
  const others = methodsFilledIn(form.values).filter((other) => other !== method);
  const reading = method === 'list' ? undefined : describeBatch(method, form.values);

  return (
    <FormScreen
      title="New houses"
      subtitle={street.name}
      form={form}
      buttons={[{ label: 'Add houses', onPress: submit }]}
    >
      <Choices grow label="How to add" options={METHODS} {...form.field('method')} />
      {others.map((other) => (
        <Notice
          key={other}
          title={`Also adding, from ${METHODS[other]}`}
          message={describeBatch(other, form.values, typedList.answers) ?? 'It is not finished yet.'}
          actions={[
            {
              label: `Clear ${METHODS[other]}`,
              onPress: () => form.clear(BLANK_TEXTS[other], `${METHODS[other]} cleared`),
            },
          ]}
        />
      ))}
      {method === 'range' && (
        <>
          <FieldPair form={form} labels={{ from: 'From', to: 'To' }} autoFocus />
          <ChoiceField
            grow
            label="Step"
            options={STEPS}
            hint="Numbers already on the street are left as they are."
            {...form.field('step')}
          />
        </>
      )}
      {method === 'list' && (
        <TextField
          rule={{ label: 'House numbers', isNote: true }}
          autoFocus
          placeholder="2, 4a, 6, Blue farmhouse"
          hint={`Put a comma or a new line between houses. ${HOUSE_NUMBER_HINT}.`}
          {...form.field('list')}
        />
      )}
      {method === 'list' && <HouseListReading {...typedList} />}
      {method === 'flats' && <FlatsFields form={form} />}
      {reading !== undefined && <Notice tone="neutral" title={reading} />}
    </FormScreen>
  );
}
