import type { ReactNode } from 'react';
import { StyleSheet, type TextInputProps } from 'react-native';

import { characterCount } from '@/lib/basics/text';
import { formatCount } from '@/lib/format/words';
import type { TextRule } from '@/lib/records/fields/field';
import { asStored, textProblem } from '@/lib/records/limits';

import { Field } from './Field';
import { TextBox } from './TextBox';

/** A one-line field shows its counter from this share of its limit. */
const NEAR_LIMIT = 0.75;

interface TextFieldProps extends Pick<
  TextInputProps,
  'placeholder' | 'autoFocus' | 'inputMode' | 'autoCapitalize' | 'onSubmitEditing'
> {
  rule: Partial<TextRule> & Pick<TextRule, 'label'>;
  value: string;
  onChange: (value: string) => void;
  hint?: string;
  error?: string;
}

export function TextField({ rule: given, value, onChange, hint, error, ...rest }: TextFieldProps): ReactNode {
  const rule = { max: Infinity, ...given };
  const length = characterCount(asStored(rule, value));
  const showsCounter = given.max !== undefined && length > (rule.isNote ? 0 : rule.max * NEAR_LIMIT);
  const problem = length > rule.max ? textProblem(rule, value) : error;
  return (
    <Field
      label={rule.label}
      counter={showsCounter ? `${formatCount(length)} / ${formatCount(rule.max)}` : undefined}
      hint={hint}
      error={problem}
    >
      <TextBox
        aria-label={rule.label}
        value={value}
        onChangeText={onChange}
        multiline={rule.isNote}
        isAtFault={problem !== undefined}
        style={rule.isNote && styles.note}
        {...rest}
      />
    </Field>
  );
}

const styles = StyleSheet.create({ note: { minHeight: 80, maxHeight: 220, textAlignVertical: 'top' } });
