import { useIsFocused } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Column } from '@/components/ui/Stack';
import { PIN_COLORS, SPACE } from '@/constants/theme';
import { useFirstFew } from '@/hooks/layout/useFirstFew';
import { useEdgeSwipeOnly } from '@/hooks/navigation/useEdgeSwipeOnly';
import { useServices } from '@/hooks/phone/useServices';
import type { MapView } from '@/hooks/pins/useMapView';
import type { Coordinates } from '@/lib/records/types';
import type { MapCanvasProps, MapPin, MapTrouble } from '@/lib/services/map';
import { themedStyles } from '@/lib/theme/themedStyles';
import { useLook } from '@/lib/theme/useLook';

import { MapButtons, type MapButton } from './MapButtons';
import { MapNote } from './MapNote';
import { PinFace } from './PinFace';
import { PlainPins } from './PlainPins';

const POSITION = {
  id: 'position',
  label: 'You are here',
  color: PIN_COLORS.position,
  variant: 'position',
} as const;
const ROOM_FOR_ZOOM = 230;
/** Until the map has been measured, its pins are in the wrong places anyway. */
const FIRST_PINS = 1;

interface MapSurfaceProps extends Pick<MapCanvasProps, 'pins' | 'route' | 'onPressPin' | 'onPressMap'> {
  view: MapView;
  position?: Coordinates;
  /** At the top right, above those that zoom. */
  buttons?: readonly MapButton[];
}

/** The map, or its pins on a blank ground when there are no tiles. */
export function MapSurface({ view, position, buttons = [], ...canvas }: MapSurfaceProps): ReactNode {
  const styles = useStyles();
  const dark = useLook().colors.isDark;
  const { MapCanvas, useIsOnline } = useServices();
  const isOnline = useIsOnline();
  useEdgeSwipeOnly();
  // Android makes a new renderer each time that a hidden map is shown again, and frees none.
  const isFocused = useIsFocused();
  const [trouble, setTrouble] = useState<MapTrouble>();
  const pins = useFirstFew<MapPin>(
    position ? [{ ...POSITION, ...position }, ...canvas.pins] : canvas.pins,
    FIRST_PINS,
  );
  const shared = { ...canvas, pins, camera: view.camera, size: view.size };
  const zoomButtons: MapButton[] = [
    { glyph: 'add', label: 'Zoom in', onPress: () => view.zoomBy(1) },
    { glyph: 'minus', label: 'Zoom out', onPress: () => view.zoomBy(-1) },
  ];

  return (
    <Column fill>
      {(!isOnline || trouble === 'no_tiles') && <MapNote text="Map unavailable offline" />}
      <View style={styles.ground} onLayout={view.onLayout}>
        {MapCanvas && isFocused && (
          <MapCanvas
            key={String(dark)}
            {...shared}
            PinFace={PinFace}
            dark={dark}
            onMove={view.moveTo}
            onTrouble={setTrouble}
          />
        )}
        {trouble === 'unready' && <PlainPins {...shared} />}
        <View style={styles.buttons}>
          <MapButtons buttons={buttons} />
          {view.size.height >= ROOM_FOR_ZOOM && <MapButtons buttons={zoomButtons} />}
        </View>
      </View>
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  ground: { flex: 1, overflow: 'hidden', backgroundColor: colors.sunken },
  buttons: {
    position: 'absolute',
    top: SPACE.md,
    right: SPACE.md,
    bottom: SPACE.md,
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
}));
