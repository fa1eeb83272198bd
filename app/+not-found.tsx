import type { ReactNode } from 'react';

import { NothingHere } from '@/components/shared/NothingHere';

export default function NotFoundRoute(): ReactNode {
  return <NothingHere title="This link leads nowhere" message="Doorbook has no such screen." />;
}
