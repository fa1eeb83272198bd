import type { ReactNode } from 'react';

import { HouseOrderScreen } from '@/components/houses/HouseOrderScreen';
import { RouteRecord } from '@/components/navigation/RouteRecord';

export default function HouseOrderRoute(): ReactNode {
  return <RouteRecord collection="streets">{(street) => <HouseOrderScreen street={street} />}</RouteRecord>;
}
