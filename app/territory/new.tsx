import type { ReactNode } from 'react';

import { TerritoryForm } from '@/components/territories/TerritoryForm';

export default function NewTerritoryRoute(): ReactNode {
  return <TerritoryForm />;
}
