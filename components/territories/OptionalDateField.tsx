import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { DateField } from '@/components/ui/DateField';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Stack';
import type { Instant } from '@/lib/basics/instants';
import { atNoon } from '@/lib/territories/holding';

interface OptionalDateFieldProps {
  label: string;
  /** Empty for no date. */
  value: Instant;
  onChange: (value: Instant) => void;
  error: string | undefined;
}

export function OptionalDateField({ onChange, ...field }: OptionalDateFieldProps): ReactNode {
  return (
    <Row gap="xs" style={field.error === undefined && styles.levelWithBox}>
      <Column fill>
        <DateField mode="date" onChange={(picked) => onChange(atNoon(picked))} {...field} />
      </Column>
      {field.value !== '' && (
        <IconButton glyph="close" label={`Clear ${field.label}`} onPress={() => onChange('')} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ levelWithBox: { alignItems: 'flex-end' } });
