import type { ReactNode } from 'react';

import { Text } from '@/components/ui/Text';
import { TEXT_RULES } from '@/lib/records/limits';
import type { Visit } from '@/lib/records/types';

const FIELDS = ['interests', 'requests'] as const;

interface WishesProps {
  of: Pick<Visit, (typeof FIELDS)[number]>;
  shown: (text: string) => string;
}

/** A householder's interests and requests, where there are any. */
export function Wishes({ of, shown }: WishesProps): ReactNode {
  return FIELDS.filter((field) => of[field] !== '').map((field) => (
    <Text key={field} size="small" color="secondary">
      <Text size="small" weight="semibold" color="secondary">
        {TEXT_RULES[field].label}
      </Text>{' '}
      {shown(of[field])}
    </Text>
  ));
}
