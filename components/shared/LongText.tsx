import { useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { openingOf } from '@/lib/format/opening';

interface FoldedProps {
  texts: readonly string[];
  children: (shown: (text: string) => string) => ReactNode;
}

/** Shows only the opening of each long text until asked, so that what follows stays within reach. */
export function Folded({ texts, children }: FoldedProps): ReactNode {
  const [showsAll, setShowsAll] = useState(false);
  const isCut = !showsAll && texts.some((text) => openingOf(text) !== text);
  return (
    <>
      {children(isCut ? openingOf : String)}
      {isCut && <Button variant="bare" label="Show all" onPress={() => setShowsAll(true)} />}
    </>
  );
}

export function LongText({ text }: { text: string }): ReactNode {
  return (
    <Folded texts={[text]}>
      {(shown) => (
        <Text size="small" color="secondary">
          {shown(text)}
        </Text>
      )}
    </Folded>
  );
}
