import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { TOUCH_TARGET } from '@/constants/theme';
import { useToday } from '@/hooks/clock/useClock';
import { useServices } from '@/hooks/phone/useServices';
import type { Instant } from '@/lib/basics/instants';
import { formatDate, formatDateTime } from '@/lib/format/dates';
import { localTime } from '@/lib/format/localTime';
import type { DateInputProps } from '@/lib/services/dateInput';
import { useLook } from '@/lib/theme/useLook';

import { Field, FieldLabel } from './Field';
import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';
import { ValueBox } from './ValueBox';

interface DateFieldProps extends Pick<DateInputProps, 'label' | 'onChange'> {
  /** Empty for no date. */
  value: Instant;
  /** Where the picker starts when there is no date. */
  suggestion?: Instant;
  mode?: DateInputProps['mode'];
  /** One quiet line, for a date that is usually right already. */
  isCompact?: boolean;
  hint?: string;
  error?: string;
}

export function DateField({
  label,
  value,
  suggestion,
  mode = 'datetime',
  onChange,
  isCompact,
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
    <Field label={isCompact ? undefined : label} hint={hint} error={error}>
      <DateInput
        label={label}
        value={value || (suggestion ?? today)}
        valueText={text}
        mode={mode}
        dark={colors.isDark}
        onChange={pick}
      >
        {isCompact ? (
          <Row spread wrap style={styles.line}>
            <FieldLabel>{label}</FieldLabel>
            <Row gap="xs" style={styles.value}>
              <Text size="small" weight="semibold" color={error ? 'danger' : 'brand'}>
                {text}
              </Text>
              <Icon glyph="down" size={16} color="quiet" />
            </Row>
          </Row>
        ) : (
          <ValueBox text={text} glyph="calendar" isAtFault={error !== undefined} />
        )}
      </DateInput>
    </Field>
  );
}

const styles = StyleSheet.create({
  line: { minHeight: TOUCH_TARGET, alignContent: 'center', rowGap: 0 },
  value: { maxWidth: '100%' },
});
