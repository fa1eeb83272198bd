import type { ReactNode } from 'react';

import { PageList } from '@/components/layout/PageList';
import { Screen } from '@/components/layout/Screen';
import { TabTopBar } from '@/components/layout/TopBar';
import { ReturnVisitCard } from '@/components/returnVisits/ReturnVisitCard';
import { Notice } from '@/components/ui/Notice';
import { useMapPeople } from '@/hooks/map/useMapPeople';
import { useServices } from '@/hooks/phone/useServices';

import { MapFilters } from './MapFilters';
import { NotOnMap } from './NotOnMap';
import { PeopleMap } from './PeopleMap';
import { PinLegend } from './PinLegend';

export function MapScreen(): ReactNode {
  const hasMap = useServices().MapCanvas !== undefined;
  const people = useMapPeople();
  const { pinned, unplaced } = people;

  return (
    <Screen>
      <TabTopBar title="Map" action={hasMap && <PinLegend />}>
        <MapFilters {...people} />
      </TabTopBar>
      {hasMap ? (
        <>
          <PeopleMap {...people} />
          {unplaced.length > 0 && <NotOnMap people={unplaced} />}
        </>
      ) : (
        <PageList
          items={[...pinned.map(({ person }) => person), ...unplaced]}
          renderItem={(person) => <ReturnVisitCard person={person} />}
          header={
            <Notice
              tone="warning"
              title="Map unavailable"
              message="This build of Doorbook has no map, so active return visits are listed here."
            />
          }
        />
      )}
    </Screen>
  );
}
