import type { ReactNode } from 'react';

import { ImportAddressesScreen } from '@/components/addresses/ImportAddressesScreen';

export default function ImportAddressesRoute(): ReactNode {
  return <ImportAddressesScreen />;
}
