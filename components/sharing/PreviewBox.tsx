import type { ReactNode } from 'react';

import { useFieldStyles } from '@/components/ui/Field';
import { Column } from '@/components/ui/Stack';

export function PreviewBox({ children }: { children: ReactNode }): ReactNode {
  return (
    <Column testID="preview" gap="xs" style={useFieldStyles().box}>
      {children}
    </Column>
  );
}
