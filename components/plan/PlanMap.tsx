import { useMemo, type ReactNode } from 'react';

import { Menu } from '@/components/overlays/Menu';
import { MapSurface } from '@/components/pins/MapSurface';
import { PIN_COLORS } from '@/constants/theme';
import { useNow } from '@/hooks/clock/useClock';
import { useMapView } from '@/hooks/pins/useMapView';
import { counted } from '@/lib/format/words';
import { joinPins } from '@/lib/map/joinPins';
import { pinLabel } from '@/lib/map/pins';
import type { Stop } from '@/lib/plan/stops';
import type { Coordinates } from '@/lib/records/types';
import { dueStateOf } from '@/lib/returnVisits/due';
import type { MapPin } from '@/lib/services/map';
import { openSheet } from '@/lib/stores/overlay.store';

function nameOf({ number, person }: Stop): string {
  return `${number}. ${person.personLabel}`;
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
    const [{ id, lat, lng, number }] = spot;
    const isDue = spot.some(({ person }) => dueStateOf(person, now) === 'due');
    const text = spot.length > 1 ? `${number}+` : String(number);
    return {
      id,
      lat,
      lng,
      text,
      label: pinLabel(spot.map(nameOf)),
      color: isDue ? PIN_COLORS.due : PIN_COLORS.upcoming,
    };
  });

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
      route={places.length > 1 ? { places, color: PIN_COLORS.upcoming } : undefined}
      buttons={view.hasMoved ? [{ glyph: 'route', label: 'Show the whole way', onPress: view.showAll }] : []}
      onPressPin={press}
    />
  );
}
