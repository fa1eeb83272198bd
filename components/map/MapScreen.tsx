import { useMemo, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { PageList } from '@/components/layout/PageList';
import { readable } from '@/components/layout/readable';
import { Screen } from '@/components/layout/Screen';
import { TabTopBar } from '@/components/layout/TopBar';
import { MapSurface } from '@/components/pins/MapSurface';
import { ReturnVisitCard } from '@/components/returnVisits/ReturnVisitCard';
import { Notice } from '@/components/ui/Notice';
import { Column } from '@/components/ui/Stack';
import { PIN_COLORS, SPACE } from '@/constants/theme';
import { useMapSpots } from '@/hooks/map/useMapSpots';
import { useServices } from '@/hooks/phone/useServices';
import { listed } from '@/lib/format/words';

import { NotOnMap } from './NotOnMap';
import { PinLegend } from './PinLegend';
import { TerritoryFilter } from './TerritoryFilter';

export function MapScreen(): ReactNode {
  const hasMap = useServices().MapCanvas !== undefined;
  const { territory, spots, unplaced } = useMapSpots();
  const [chosenId, setChosenId] = useState<string>();
  const chosen = spots.find(({ id }) => id === chosenId);
  const pins = useMemo(
    () =>
      spots.map(({ id, lat, lng, dueState, people }) => ({
        id,
        lat,
        lng,
        color: PIN_COLORS[dueState],
        label: listed(people.map(({ personLabel }) => personLabel)),
      })),
    [spots],
  );

  if (!hasMap) {
    return (
      <Screen>
        <TabTopBar title="Map" />
        <PageList
          items={[...spots.flatMap(({ people }) => people), ...unplaced]}
          renderItem={(person) => <ReturnVisitCard person={person} />}
          header={
            <>
              <Notice
                tone="warning"
                title="Map unavailable"
                message="This build of Doorbook has no map, so active return visits are listed here."
              />
              <TerritoryFilter territory={territory} />
            </>
          }
        />
      </Screen>
    );
  }

  return (
    <Screen>
      <TabTopBar title="Map" action={<PinLegend />} />
      <Column fill>
        {/* New pins get a new map: it frames them, and Android would otherwise keep removed ones. */}
        <MapSurface
          key={pins.map(({ id, color }) => id + color).join()}
          pins={pins}
          frame={spots}
          onPressPin={setChosenId}
          onPressMap={() => setChosenId(undefined)}
        >
          <TerritoryFilter territory={territory} />
          {spots.length === 0 && (
            <Notice title="No pins yet" message="Give a return visit a location to see it here." />
          )}
        </MapSurface>
        {chosen && (
          <ScrollView style={styles.cards} contentContainerStyle={[readable, styles.stack]}>
            {chosen.people.map((person) => (
              <ReturnVisitCard key={person.id} person={person} />
            ))}
          </ScrollView>
        )}
      </Column>
      {unplaced.length > 0 && <NotOnMap people={unplaced} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  // Clear of Google's logo, which must stay in view.
  cards: { position: 'absolute', left: 0, right: 0, bottom: SPACE.xxl, maxHeight: '60%' },
  stack: { gap: SPACE.sm, paddingBottom: SPACE.xs },
});
