import type { ComponentProps, ReactNode } from 'react';

import { TextField } from '@/components/ui/TextField';
import { FIELDS } from '@/lib/records/fields/table';

const EXAMPLES = { houses: 'Use the side door', streets: 'Park by the school' };

interface PlaceNoteFieldProps extends Omit<ComponentProps<typeof TextField>, 'rule'> {
  of: keyof typeof EXAMPLES;
}

export function PlaceNoteField({ of, ...rest }: PlaceNoteFieldProps): ReactNode {
  const hint = 'Private. It is shared only when you include notes.';
  return (
    <TextField rule={FIELDS[of].notes} placeholder={`Such as “${EXAMPLES[of]}”`} hint={hint} {...rest} />
  );
}
