import { useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';

/** Up to ten lines or 400 characters, never ending inside an emoji. */
const OPENING = /^(?:[^\n]*\n?){0,10}/;
const OPENING_LENGTH = 400;

/** Text that may run to pages. It shows its opening, so that what follows stays within reach. */
export function LongText({ text }: { text: string }): ReactNode {
  const [showsAll, setShowsAll] = useState(false);
  const opening = [...(OPENING.exec(text)?.[0] ?? '')].slice(0, OPENING_LENGTH).join('');
  const isCut = !showsAll && opening.length < text.length;
  return (
    <>
      <Text size="small" color="secondary">
        {isCut ? `${opening.trimEnd()}…` : text}
      </Text>
      {isCut && <Button variant="bare" label="Show all" onPress={() => setShowsAll(true)} />}
    </>
  );
}
