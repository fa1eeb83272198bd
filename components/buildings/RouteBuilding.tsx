import type { ReactNode } from 'react';

import { NothingHere } from '@/components/navigation/NothingHere';
import { RouteRecord } from '@/components/navigation/RouteRecord';
import { useBuilding } from '@/hooks/doors/useBuilding';
import { useRouteParams } from '@/hooks/navigation/useRouteParams';
import type { Building } from '@/lib/doors/buildings';
import type { Street } from '@/lib/records/types';

/** Renders a screen for the building that the route names, or says that it is gone. */
export function RouteBuilding({
  children,
}: {
  children: (place: { street: Street; building: Building }) => ReactNode;
}): ReactNode {
  const { id = '', number = '' } = useRouteParams<'/street/[id]/building'>();
  const building = useBuilding(id, number);
  if (!building) return <NothingHere title="This building has gone" message="It was renamed or deleted." />;
  return <RouteRecord collection="streets">{(street) => children({ street, building })}</RouteRecord>;
}
