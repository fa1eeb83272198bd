import { useEffect, useEffectEvent, useMemo, useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { PIN_COLORS, RADIUS } from '@/constants/theme';
import { useMapView } from '@/hooks/pins/useMapView';
import { useRepository } from '@/hooks/records/useRepository';
import { pinsNear } from '@/lib/map/pins';
import type { Place } from '@/lib/places/address';
import type { Coordinates } from '@/lib/records/types';
import { themedStyles } from '@/lib/theme/themedStyles';

import { MapSurface } from './MapSurface';

const MAP_HEIGHT = 270;

interface PinMapProps {
  pin: Coordinates | undefined;
  place: Partial<Place>;
  onPlace: (pin: Coordinates) => void;
}

/** A form's own small map, for checking a pin and putting it right. */
export function PinMap({ pin, place, onPlace }: PinMapProps): ReactNode {
  const styles = useStyles();
  const { records } = useRepository();
  const [nearby] = useState(() => pinsNear(records, place));
  const view = useMapView(useMemo(() => (pin ? [pin] : nearby), [pin, nearby]));
  const tapped = useRef<Coordinates>(undefined);

  // The map stays still under a tap, and goes to a pin that came any other way.
  const follow = useEffectEvent(view.showAll);
  useEffect(() => {
    if (pin && pin.lat !== tapped.current?.lat) follow();
  }, [pin]);

  const placeByHand = (at: Coordinates): void => {
    tapped.current = at;
    view.holdOn(at);
    onPlace(at);
  };

  return (
    <>
      <View style={styles.map}>
        <MapSurface
          view={view}
          pins={pin ? [{ id: 'pin', ...pin, label: 'The pin', color: PIN_COLORS.upcoming }] : []}
          onPressMap={placeByHand}
        />
      </View>
      <Text size="caption" color="quiet">
        Tap the map to put the pin on the house.
      </Text>
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  map: {
    height: MAP_HEIGHT,
    overflow: 'hidden',
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.border,
  },
}));
