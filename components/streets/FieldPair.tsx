import { useRef, type ReactNode } from 'react';
import { StyleSheet, type TextInput } from 'react-native';

import { Column, Row } from '@/components/ui/Stack';
import { TextField } from '@/components/ui/TextField';
import type { Form } from '@/hooks/forms/useForm';
import type { ALL_BLANK, BatchValues } from '@/lib/addresses/typedBatches';
import { useLook } from '@/lib/theme/useLook';

const FIELD_WIDTH = 110;

type TextName = keyof typeof ALL_BLANK;

interface FieldPairProps {
  form: Form<BatchValues>;
  labels: Partial<Record<TextName, string>>;
  takesLetters?: boolean;
  autoFocus?: boolean;
}

/** Two short fields of the form for adding houses, side by side where they fit. */
export function FieldPair({ form, labels, takesLetters, autoFocus }: FieldPairProps): ReactNode {
  const minWidth = FIELD_WIDTH * useLook().fontScale;
  const second = useRef<TextInput>(null);
  return (
    <Row wrap gap="md" style={styles.pair}>
      {Object.entries(labels).map(([name, label], index) => (
        <Column key={name} fill style={{ minWidth }}>
          <TextField
            rule={{ label }}
            inputMode={takesLetters ? 'text' : 'numeric'}
            autoCapitalize="characters"
            {...(index === 0
              ? { autoFocus, onSubmitEditing: () => second.current?.focus() }
              : { ref: second })}
            {...form.field(name as TextName)}
          />
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ pair: { alignItems: 'flex-start' } });
