import type { ReactNode } from 'react';

import { MapScreen } from '@/components/map/MapScreen';

export default function MapRoute(): ReactNode {
  return <MapScreen />;
}
