import { useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { ToneName } from '@/constants/theme';
import { formatCount } from '@/lib/format/words';

const SHOWN_AT_FIRST = 12;
const SHOWN_AT_A_TIME = 100;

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
  const [limit, setLimit] = useState(SHOWN_AT_FIRST);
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
      {items.slice(0, limit).map((item, index) => (
        <Column key={index}>{renderItem?.(item) ?? <Text size="small">{String(item)}</Text>}</Column>
      ))}
      {items.length > limit && (
        <Button
          variant="bare"
          label={`Show more (${formatCount(items.length - limit)})`}
          onPress={() => setLimit(limit + SHOWN_AT_A_TIME)}
        />
      )}
      {children}
    </Card>
  );
}
