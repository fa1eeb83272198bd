import { useState, type ReactNode } from 'react';

import { shortened } from '@/lib/format/shortened';

import { Button } from './Button';

interface FoldedProps {
  texts: readonly string[];
  /** For a row of a recycled list, which cannot remember this for itself. */
  showsAll?: boolean;
  onShowAll?: () => void;
  children: (shown: (text: string) => string) => ReactNode;
}

/** Shows only the start of each long text until asked, so that what follows stays within reach. */
export function Folded({ texts, showsAll, onShowAll, children }: FoldedProps): ReactNode {
  const [unfolded, setUnfolded] = useState<readonly string[]>([]);
  const isOpen = showsAll ?? texts.every((text) => unfolded.includes(text));
  const isCut = !isOpen && texts.some((text) => shortened(text) !== text);
  return (
    <>
      {children(isCut ? shortened : String)}
      {isCut && <Button variant="bare" label="Show all" onPress={onShowAll ?? (() => setUnfolded(texts))} />}
    </>
  );
}
