import { Fragment, useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Rule } from '@/components/ui/Rule';
import { counted } from '@/lib/format/words';

const SHOWN_AT_A_TIME = 100;

interface ShowMoreProps<T> {
  items: readonly T[];
  atFirst: number;
  /** As in "Show 12 more streets". */
  noun: [one: string, many?: string];
  isRuled?: boolean;
  children: (item: T) => ReactNode;
}

/** A list that may run to thousands, inside a page or sheet that draws all of itself at once. */
export function ShowMore<T>({
  items,
  atFirst,
  noun: [one, many = `${one}s`],
  isRuled,
  children,
}: ShowMoreProps<T>): ReactNode {
  const [extra, setExtra] = useState(0);
  const more = Math.min(items.length - atFirst - extra, SHOWN_AT_A_TIME);
  return (
    <>
      {items.slice(0, atFirst + extra).map((item, index) => (
        <Fragment key={index}>
          {isRuled && index > 0 && <Rule />}
          {children(item)}
        </Fragment>
      ))}
      {more > 0 && (
        <Button
          variant="bare"
          label={`Show ${counted(more, `more ${one}`, `more ${many}`)}`}
          onPress={() => setExtra(extra + more)}
        />
      )}
    </>
  );
}
