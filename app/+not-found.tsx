import type { ReactNode } from 'react';

import { NothingHere } from '@/components/navigation/NothingHere';

export default function NotFoundRoute(): ReactNode {
  return <NothingHere title="This link leads nowhere" message="Doorbook has no such screen." />;
}
