import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Chip, ChipRow } from './Chip';
import { Field } from './Field';

interface ChoicesProps<T extends string> {
  label: string;
  /** Each value's label, in the order shown. */
  options: Readonly<Record<T, string>>;
  value: NoInfer<T> | '';
  onChange: (value: NoInfer<T>) => void;
  /** Shares out the width, like a segmented control. */
  grow?: boolean;
  isChrome?: boolean;
}

export function Choices<T extends string>({
  label,
  options,
  value,
  onChange,
  grow,
  isChrome,
}: ChoicesProps<T>): ReactNode {
  return (
    <ChipRow role="radiogroup" aria-label={label}>
      {(Object.keys(options) as T[]).map((option) => (
        <Chip
          key={option}
          role="radio"
          aria-checked={option === value}
          label={options[option]}
          isOn={option === value}
          isChrome={isChrome}
          onPress={() => onChange(option)}
          style={grow && styles.grow}
        />
      ))}
    </ChipRow>
  );
}

export function ChoiceField<T extends string>(
  props: ChoicesProps<T> & { hint?: string; error?: string },
): ReactNode {
  return (
    <Field label={props.label} hint={props.hint} error={props.error}>
      <Choices {...props} />
    </Field>
  );
}

const styles = StyleSheet.create({ grow: { flexGrow: 1 } });
