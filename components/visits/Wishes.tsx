import type { ReactNode } from 'react';

import { Text } from '@/components/ui/Text';
import { FIELDS } from '@/lib/records/fields/table';
import type { Visit } from '@/lib/records/types';

const WISHES = ['interests', 'requests'] as const;

interface WishesProps {
  of: Pick<Visit, (typeof WISHES)[number]>;
  shown: (text: string) => string;
}

/** A householder's interests and requests, where there are any. */
export function Wishes({ of, shown }: WishesProps): ReactNode {
  return WISHES.filter((field) => of[field] !== '').map((field) => (
    <Text key={field} size="small" color="secondary">
      <Text size="small" weight="semibold" color="secondary">
        {FIELDS.visits[field].label}
      </Text>{' '}
      {shown(of[field])}
    </Text>
  ));
}
