import type { ReactNode } from 'react';

import { ImportScreen } from '@/components/sharing/ImportScreen';

export default function ImportRoute(): ReactNode {
  return <ImportScreen />;
}
