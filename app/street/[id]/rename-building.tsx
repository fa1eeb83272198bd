import type { ReactNode } from 'react';

import { BuildingForm } from '@/components/buildings/BuildingForm';
import { RouteBuilding } from '@/components/buildings/RouteBuilding';

export default function RenameBuildingRoute(): ReactNode {
  return <RouteBuilding>{(place) => <BuildingForm {...place} />}</RouteBuilding>;
}
