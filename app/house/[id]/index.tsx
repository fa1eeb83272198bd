import type { ReactNode } from 'react';

import { HouseScreen } from '@/components/houses/HouseScreen';
import { RouteRecord } from '@/components/navigation/RouteRecord';

export default function HouseRoute(): ReactNode {
  return <RouteRecord collection="houses">{(house) => <HouseScreen house={house} />}</RouteRecord>;
}
