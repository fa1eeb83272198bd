import type { ReactNode } from 'react';

import { Text } from '@/components/ui/Text';
import { FIELDS } from '@/lib/records/fields/table';
import type { Visit } from '@/lib/records/types';
import { WISH_NAMES, type WishName } from '@/lib/returnVisits/wishes';

interface WishesProps {
  of: Pick<Visit, WishName>;
  shown: (text: string) => string;
}

/** A householder's interests and requests, where there are any. */
export function Wishes({ of, shown }: WishesProps): ReactNode {
  return WISH_NAMES.filter((field) => of[field] !== '').map((field) => (
    <Text key={field} size="small" color="secondary">
      <Text size="small" weight="semibold" color="secondary">
        {FIELDS.visits[field].label}
      </Text>{' '}
      {shown(of[field])}
    </Text>
  ));
}
