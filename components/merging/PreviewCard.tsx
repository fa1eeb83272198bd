import type { ReactNode } from 'react';

import { ShowMore } from '@/components/layout/ShowMore';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { ToneName } from '@/constants/theme';

const SHOWN_AT_FIRST = 12;

export interface PreviewHeading {
  title: string;
  hint?: string;
  tone?: ToneName;
}

interface PreviewCardProps<T> extends PreviewHeading {
  items: readonly T[];
  /** Without it, each item is a line of text. */
  renderItem?: (item: T) => ReactNode;
  children?: ReactNode;
}

/** One topic of an import's preview. With nothing to say, it is not there. */
export function PreviewCard<T>({
  title,
  hint,
  tone,
  items,
  renderItem,
  children,
}: PreviewCardProps<T>): ReactNode {
  if (items.length === 0) return null;
  return (
    <Card>
      <Column>
        <Text role="heading" weight="semibold" tone={tone}>
          {title}
        </Text>
        {hint !== undefined && (
          <Text size="small" color="quiet">
            {hint}
          </Text>
        )}
      </Column>
      <ShowMore items={items} atFirst={SHOWN_AT_FIRST} noun={['line']}>
        {(item) => <Column>{renderItem?.(item) ?? <Text size="small">{String(item)}</Text>}</Column>}
      </ShowMore>
      {children}
    </Card>
  );
}
