import { useState, type ReactNode } from 'react';

import { shortened } from '@/lib/format/shortened';

import { Button } from './Button';
import { Text } from './Text';

interface FoldedProps {
  texts: readonly string[];
  children: (shown: (text: string) => string) => ReactNode;
}

/** Shows only the start of each long text until asked, so that what follows stays within reach. */
export function Folded({ texts, children }: FoldedProps): ReactNode {
  const [showsAll, setShowsAll] = useState(false);
  const isCut = !showsAll && texts.some((text) => shortened(text) !== text);
  return (
    <>
      {children(isCut ? shortened : String)}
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
