import type { ComponentProps, ReactNode } from 'react';

import { TextField } from '@/components/ui/TextField';
import { FIELDS } from '@/lib/records/fields/table';

const PLACEHOLDERS = {
  personLabel: 'Such as “Older man, blue door”',
  nextTopic: 'What to talk about, or bring',
};

interface PersonFieldProps extends Omit<ComponentProps<typeof TextField>, 'rule'> {
  name: keyof typeof PLACEHOLDERS;
}

/** A return visit's field that the visit form has too. */
export function PersonField({ name, ...rest }: PersonFieldProps): ReactNode {
  return <TextField rule={FIELDS.returnVisits[name]} lines={1} placeholder={PLACEHOLDERS[name]} {...rest} />;
}
