import type { ReactNode } from 'react';

import { HouseForm } from '@/components/houses/HouseForm';
import { RouteRecord } from '@/components/navigation/RouteRecord';

export default function EditHouseRoute(): ReactNode {
  return <RouteRecord collection="houses">{(house) => <HouseForm house={house} />}</RouteRecord>;
}
