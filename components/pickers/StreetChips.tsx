import { useState, type ReactNode } from 'react';

import { Chip, ChipRow } from '@/components/ui/Chip';
import { Field } from '@/components/ui/Field';
import { counted } from '@/lib/format/words';
import type { Street } from '@/lib/records/types';

const SHOWN_AT_FIRST = 20;

interface StreetChipsProps {
  label: string;
  streets: readonly Street[];
  chosenIds: readonly string[];
  onChange: (chosenIds: readonly string[]) => void;
}

/** Any number of a territory's streets. Its only street cannot be left out. */
export function StreetChips({ label, streets, chosenIds, onChange }: StreetChipsProps): ReactNode {
  const [showsAll, setShowsAll] = useState(false);
  const shown = showsAll ? streets : streets.slice(0, SHOWN_AT_FIRST);

  const toggle = (id: string): void => {
    if (!chosenIds.includes(id)) onChange([...chosenIds, id]);
    else if (streets.length > 1) onChange(chosenIds.filter((other) => other !== id));
  };

  return (
    <Field label={label}>
      <ChipRow role="group" aria-label={label}>
        {shown.map(({ id, name }) => (
          <Chip
            key={id}
            role="checkbox"
            aria-checked={chosenIds.includes(id)}
            label={name}
            isOn={chosenIds.includes(id)}
            onPress={() => toggle(id)}
          />
        ))}
        {shown.length < streets.length && (
          <Chip
            glyph="down"
            label={counted(streets.length - shown.length, 'more street')}
            onPress={() => setShowsAll(true)}
          />
        )}
      </ChipRow>
    </Field>
  );
}
