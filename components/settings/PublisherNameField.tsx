import { useState, type ReactNode } from 'react';

import { TextField } from '@/components/ui/TextField';
import { usePublisherName } from '@/hooks/settings/usePublisherName';
import { PUBLISHER_NAME } from '@/lib/records/fields/territory';

export function PublisherNameField(): ReactNode {
  const { name = '', rename } = usePublisherName();
  // What is stored is trimmed and never too long, so the field shows what was typed until that is out of date.
  const [typing, setTyping] = useState({ text: name, storedAs: name });

  return (
    <TextField
      rule={PUBLISHER_NAME}
      placeholder="Optional"
      hint="Printed on the page that you hand back"
      autoCapitalize="words"
      value={typing.storedAs === name ? typing.text : name}
      onChange={(text) => setTyping({ text, storedAs: rename(text) })}
    />
  );
}
