import type { ReactNode } from 'react';

import { Folded } from './Folded';
import { Text } from './Text';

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
