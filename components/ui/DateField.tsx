import type { ReactNode } from 'react';

import { useToday } from '@/hooks/clock/useClock';
import { useServices } from '@/hooks/phone/useServices';
import type { Instant } from '@/lib/basics/instants';
import { formatDate, formatDateTime } from '@/lib/format/dates';
import { localTime } from '@/lib/format/localTime';
import type { DateInputProps } from '@/lib/services/dateInput';
import { useLook } from '@/lib/theme/useLook';

import { Field } from './Field';
import { ValueBox } from './ValueBox';

interface DateFieldProps extends Pick<DateInputProps, 'label' | 'onChange'> {
  /** Empty for no date. */
  value: Instant;
  /** Where the picker starts when there is no date. */
  suggestion?: Instant;
  mode?: DateInputProps['mode'];
  hint?: string;
  error?: string;
}

export function DateField({
  label,
  value,
  suggestion,
  mode = 'datetime',
  onChange,
  hint,
  error,
}: DateFieldProps): ReactNode {
  const { DateInput } = useServices();
  const { colors } = useLook();
  const today = useToday();
  const text = (value && (mode === 'date' ? formatDate(value) : formatDateTime(value, today))) || 'No date';

  // Pickers drop the seconds and cannot tell a repeated hour's two halves apart, so the same reading is no change.
  const pick = (picked: Instant): void => {
    if (!value || localTime(picked) !== localTime(value)) onChange(picked);
  };

  return (
    <Field label={label} hint={hint} error={error}>
      <DateInput
        label={label}
        value={value || (suggestion ?? today)}
        valueText={text}
        mode={mode}
        dark={colors.isDark}
        onChange={pick}
      >
        <ValueBox text={text} glyph="calendar" isAtFault={error !== undefined} />
      </DateInput>
    </Field>
  );
}
