import type { ReactNode } from 'react';

import { OnOffField } from '@/components/forms/OnOffField';
import { ChoiceField } from '@/components/ui/Choices';
import { TextField } from '@/components/ui/TextField';
import type { Form } from '@/hooks/forms/useForm';
import type { BatchValues } from '@/lib/addresses/typedBatches';
import { BUILDING_RULE } from '@/lib/places/houseBatches';

import { FieldPair } from './FieldPair';

const NUMBERINGS = { run: 'In a run', floors: 'By floors' };
const MARKINGS = { numbers: 'Numbers', letters: 'Letters' };
const EXAMPLES = {
  run: { numbers: '1 to 300', letters: 'A to H' },
  floors: { numbers: '101 to 112, then 201 to 212', letters: '1A to 1D, then 2A to 2D' },
};

export function FlatsFields({ form }: { form: Form<BatchValues> }): ReactNode {
  const { numbering, marking } = form.values;
  return (
    <>
      <TextField
        rule={BUILDING_RULE}
        autoFocus
        hint="Its number or name on the street"
        {...form.field('building')}
      />
      <ChoiceField grow label="Units" options={NUMBERINGS} {...form.field('numbering')} />
      <ChoiceField
        grow
        label="Doors have"
        options={MARKINGS}
        hint={`Such as ${EXAMPLES[numbering][marking]}`}
        {...form.field('marking')}
      />
      {numbering === 'run' ? (
        <FieldPair
          form={form}
          labels={{ firstUnit: 'From', lastUnit: 'To' }}
          takesLetters={marking === 'letters'}
        />
      ) : (
        <>
          <FieldPair form={form} labels={{ floors: 'Floors', doors: 'Doors per floor' }} />
          <OnOffField
            label="Ground floor"
            detail="Adds floor G below floor 1"
            {...form.field('groundFloor')}
          />
        </>
      )}
    </>
  );
}
