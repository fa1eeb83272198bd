import type { ReactNode } from 'react';

import { ImportScreen } from '@/components/importing/ImportScreen';

export default function ImportRoute(): ReactNode {
  return <ImportScreen />;
}
