import type { ReactNode } from 'react';

import { BuildingScreen } from '@/components/buildings/BuildingScreen';
import { RouteBuilding } from '@/components/buildings/RouteBuilding';
import { useRouteParams } from '@/hooks/navigation/useRouteParams';

export default function BuildingRoute(): ReactNode {
  const { resumeAt } = useRouteParams<'/street/[id]/building'>();
  return <RouteBuilding>{(place) => <BuildingScreen {...place} resumeAtId={resumeAt} />}</RouteBuilding>;
}
