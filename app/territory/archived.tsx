import type { ReactNode } from 'react';

import { ArchivedScreen } from '@/components/territories/ArchivedScreen';

export default function ArchivedRoute(): ReactNode {
  return <ArchivedScreen />;
}
