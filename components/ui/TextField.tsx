import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { characterCount } from '@/lib/basics/text';
import { formatCount } from '@/lib/format/words';
import { NOTE, type TextRule } from '@/lib/records/fields/field';
import { asStored, textProblem } from '@/lib/records/limits';

import { Field } from './Field';
import { TextBox, type TextBoxProps } from './TextBox';

/** A field shows its counter from this share of its limit. */
const NEAR_LIMIT = 0.8;

interface TextFieldProps extends Pick<
  TextBoxProps,
  | 'ref'
  | 'lines'
  | 'enterKeyHint'
  | 'submitBehavior'
  | 'placeholder'
  | 'autoFocus'
  | 'inputMode'
  | 'autoCapitalize'
  | 'onSubmitEditing'
> {
  rule: Partial<TextRule> & Pick<TextRule, 'label'>;
  value: string;
  onChange: (value: string) => void;
  /** Its label is shown beside it instead. */
  hidesLabel?: boolean;
  hint?: string;
  error?: string;
}

export function TextField({
  rule: given,
  value,
  onChange,
  hidesLabel,
  hint,
  error,
  ...rest
}: TextFieldProps): ReactNode {
  const rule = { max: Infinity, ...given };
  const length = characterCount(asStored(rule, value));
  const showsCounter = length > rule.max * NEAR_LIMIT;
  const problem = length > rule.max ? textProblem(rule, value) : error;
  return (
    <Field
      label={hidesLabel ? undefined : rule.label}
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
        style={rule.isNote && rule.max > NOTE.max && styles.pasted}
        {...rest}
      />
    </Field>
  );
}

// A pasted list may run to thousands of lines, and what follows it must stay within reach.
const styles = StyleSheet.create({ pasted: { maxHeight: 220 } });
