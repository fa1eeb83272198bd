import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { FormScreen } from '@/components/forms/FormScreen';
import { ChoiceField, Choices } from '@/components/ui/Choices';
import { Column, Row } from '@/components/ui/Stack';
import { TextField } from '@/components/ui/TextField';
import { useForm } from '@/hooks/forms/useForm';
import { addHouses, addListedHouses } from '@/lib/actions/houses';
import { countedRecords, HOUSE_NUMBER_HINT } from '@/lib/format/words';
import {
  BUILDING_RULE,
  floorsOfUnits,
  listOfHouses,
  rangeOfHouses,
  rangeOfUnits,
} from '@/lib/places/houseBatches';
import type { HouseNumber, Street } from '@/lib/records/types';
import { addedIds } from '@/lib/storage/repository';
import { useLook } from '@/lib/theme/useLook';

const NUMBER_FIELD_WIDTH = 110;
const METHODS = { range: 'Range', list: 'List', flats: 'Flats' };
const STEPS = { '1': '1 · Every number', '2': '2 · One side' };
const NUMBERINGS = { run: 'In a run', floors: 'By floors' };

export type AddMethod = keyof typeof METHODS;

interface Values extends Record<'from' | 'to' | 'list' | 'building' | 'floors' | 'doors', string> {
  method: AddMethod;
  step: keyof typeof STEPS;
  numbering: keyof typeof NUMBERINGS;
}

function numbersFrom(values: Values): HouseNumber[] {
  if (values.method === 'list') return listOfHouses(values.list);
  if (values.method === 'range') return rangeOfHouses({ ...values, step: values.step === '2' ? 2 : 1 });
  return values.numbering === 'floors' ? floorsOfUnits(values) : rangeOfUnits(values);
}

export function AddHousesForm({
  street,
  method: wanted,
}: {
  street: Street;
  method: string | undefined;
}): ReactNode {
  const opening = wanted === 'list' || wanted === 'flats' ? wanted : 'range';
  const form = useForm<Values>({
    form: `houses by ${opening}`,
    ownerId: street.id,
    initial: {
      method: opening,
      step: '1',
      numbering: 'run',
      from: '',
      to: '',
      list: '',
      building: '',
      floors: '',
      doors: '',
    },
    incidental: ['method', 'step', 'numbering'],
  });
  const { method, numbering } = form.values;
  const { fontScale } = useLook();

  const submit = (): Promise<void> =>
    form.submit(() => {
      const numbers = numbersFrom(form.values);
      return {
        action: (method === 'list' ? addListedHouses : addHouses)(street.id, numbers),
        subject: `Houses on ${street.name}`,
        done: (receipt) => {
          const added = addedIds(receipt, 'houses').length;
          return `${countedRecords(added, 'houses')} added${added < numbers.length ? `, ${numbers.length - added} skipped` : ''}`;
        },
      };
    });

  const numberPair = (...fields: [name: 'from' | 'to' | 'floors' | 'doors', label: string][]): ReactNode => (
    <Row wrap gap="md" style={styles.pair}>
      {fields.map(([name, label], index) => (
        <Column key={name} fill style={{ minWidth: NUMBER_FIELD_WIDTH * fontScale }}>
          <TextField
            rule={{ label }}
            inputMode="numeric"
            autoFocus={method === 'range' && index === 0}
            {...form.field(name)}
          />
        </Column>
      ))}
    </Row>
  );

  return (
    <FormScreen
      title="New houses"
      subtitle={street.name}
      form={form}
      buttons={[{ label: 'Add houses', onPress: submit }]}
    >
      <Choices
        grow
        label="How to add"
        options={METHODS}
        value={method}
        onChange={(chosen) => form.set({ ...form.values, method: chosen })}
      />
      {method === 'list' && (
        <TextField
          rule={{ label: 'House numbers', isNote: true }}
          autoFocus
          placeholder="2, 4a, 6, Blue farmhouse"
          hint={`Put a comma or a new line between houses. ${HOUSE_NUMBER_HINT}.`}
          {...form.field('list')}
        />
      )}
      {method === 'flats' && (
        <>
          <TextField
            rule={BUILDING_RULE}
            autoFocus
            hint="Its number or name on the street"
            {...form.field('building')}
          />
          <ChoiceField
            grow
            label="Units"
            options={NUMBERINGS}
            hint={numbering === 'floors' ? 'Such as 101 to 112, then 201 to 212' : 'Such as 1 to 300'}
            {...form.field('numbering')}
          />
        </>
      )}
      {method === 'flats' && numbering === 'floors'
        ? numberPair(['floors', 'Floors'], ['doors', 'Doors per floor'])
        : method !== 'list' && numberPair(['from', 'From'], ['to', 'To'])}
      {method === 'range' && (
        <ChoiceField
          grow
          label="Step"
          options={STEPS}
          hint="Numbers already on the street are left as they are."
          {...form.field('step')}
        />
      )}
    </FormScreen>
  );
}

const styles = StyleSheet.create({ pair: { alignItems: 'flex-start' } });
