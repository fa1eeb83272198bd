import { useMemo, type ReactNode } from 'react';

import { Menu } from '@/components/overlays/Menu';
import { MapSurface } from '@/components/pins/MapSurface';
import { PIN_COLORS } from '@/constants/theme';
import { useNow } from '@/hooks/clock/useClock';
import { useMapView } from '@/hooks/pins/useMapView';
import { counted } from '@/lib/format/words';
import { joinPins, type Joined } from '@/lib/map/joinPins';
import { pinLabel } from '@/lib/map/pins';
import type { Stop } from '@/lib/plan/stops';
import type { Coordinates } from '@/lib/records/types';
import { dueStateOf } from '@/lib/returnVisits/due';
import type { MapPin } from '@/lib/services/map';
import { openSheet } from '@/lib/stores/overlay.store';

function nameOf({ number, person }: Stop): string {
  return `${number}. ${person.personLabel}`;
}

/** "4", "4·5" or, where the numbers will not fit, "4+". */
function numbersOf(spot: Joined<Stop>): string {
  const all = spot.map(({ number }) => number).join('·');
  return all.length <= 3 ? all : `${spot[0].number}+`;
}

interface PlanMapProps {
  stops: readonly Stop[];
  start: Coordinates | undefined;
  onPressStop: (stop: Stop) => void;
}

export function PlanMap({ stops, start, onPressStop }: PlanMapProps): ReactNode {
  const now = useNow();
  const pinned = useMemo(() => stops.flatMap((stop) => (stop.pin ? { ...stop, ...stop.pin } : [])), [stops]);
  const places = useMemo(() => (start ? [start, ...pinned] : pinned), [start, pinned]);
  const view = useMapView(places);
  const { zoom } = view.camera;
  const spots = useMemo(() => joinPins(pinned, zoom), [pinned, zoom]);

  const pins = spots.map((spot): MapPin => {
    const [{ id, lat, lng }] = spot;
    const isDue = spot.some(({ person }) => dueStateOf(person, now) === 'due');
    return {
      id,
      lat,
      lng,
      text: numbersOf(spot),
      label: pinLabel(spot.map(nameOf)),
      color: isDue ? PIN_COLORS.due : PIN_COLORS.upcoming,
    };
  });

  // The line runs through the pins as they are drawn, and so never ends in an empty place.
  const drawnAt = new Map<Coordinates, Coordinates>(
    spots.flatMap((spot) => spot.map((stop) => [stop, spot[0]] as const)),
  );
  const way = places.map((place) => drawnAt.get(place) ?? place);

  const press = (id: string): void => {
    const spot = spots.find(([first]) => first.id === id);
    if (!spot) return;
    if (spot.length === 1) return onPressStop(spot[0]);
    const items = spot.map((stop) => ({
      glyph: 'person' as const,
      label: nameOf(stop),
      onPress: () => onPressStop(stop),
    }));
    openSheet({ title: `${counted(spot.length, 'call')} here`, content: <Menu items={items} /> });
  };

  return (
    <MapSurface
      view={view}
      pins={pins}
      position={start}
      route={way.length > 1 ? { places: way, color: PIN_COLORS.upcoming } : undefined}
      buttons={view.hasMoved ? [{ glyph: 'route', label: 'Show the whole way', onPress: view.showAll }] : []}
      onPressPin={press}
    />
  );
}
