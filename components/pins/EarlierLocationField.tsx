import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { Notice } from '@/components/ui/Notice';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { PIN_COLORS, RADIUS } from '@/constants/theme';
import { useServices } from '@/hooks/phone/useServices';
import { usePinFinder } from '@/hooks/pins/usePinFinder';
import { useRepository } from '@/hooks/records/useRepository';
import { pinsNear } from '@/lib/map/pins';
import { coordinatesOf, type Place } from '@/lib/places/address';
import type { Coordinates } from '@/lib/records/types';

import { MapSurface } from './MapSurface';

const MAP_HEIGHT = 260;
const SHOWN_DIGITS = 5;

interface LocationFieldProps {
  pin: Coordinates | undefined;
  place: Partial<Place>;
  address: string;
  onChange: (pin: Coordinates | undefined) => void;
}

export function EarlierLocationField({ pin, place, address, onChange }: LocationFieldProps): ReactNode {
  const { records } = useRepository();
  const hasMap = useServices().MapCanvas !== undefined;
  const finder = usePinFinder(onChange);
  const [editedQuery, setEditedQuery] = useState<string>();
  const [hasLookedUp, setHasLookedUp] = useState(false);
  // Google's map is mounted only when asked for, since it reports to Google.
  const [isPlacing, setIsPlacing] = useState(false);
  const housePin = coordinatesOf(place.house);
  const query = editedQuery ?? address;

  const lookUp = (): void => {
    setHasLookedUp(true);
    finder.lookUp(query);
  };

  return (
    <Field label="Location">
      <Column gap="sm">
        <Text>
          {pin
            ? `Pinned at ${pin.lat.toFixed(SHOWN_DIGITS)}, ${pin.lng.toFixed(SHOWN_DIGITS)}`
            : 'No pin yet'}
        </Text>
        <Row wrap>
          {!finder.isLocationDenied && housePin && (
            <Button
              variant="quiet"
              grow
              glyph="house"
              label="Use house location"
              onPress={() => finder.jumpTo(housePin)}
            />
          )}
          {!finder.isLocationDenied && (
            <Button
              variant="quiet"
              grow
              glyph="locate"
              label="Use current location"
              onPress={finder.locate}
            />
          )}
          <Button variant="quiet" grow glyph="search" label="Look up address" onPress={lookUp} />
          {hasMap && (
            <Button
              variant="quiet"
              grow
              glyph="pin"
              label={pin ? 'Move pin' : 'Place pin'}
              onPress={() => setIsPlacing(true)}
            />
          )}
          {pin && (
            <Button
              variant="quiet"
              grow
              glyph="close"
              label="Remove pin"
              onPress={() => finder.place(undefined)}
            />
          )}
        </Row>
        {finder.message !== undefined && <Notice tone="warning" title={finder.message} />}
        {hasLookedUp && (
          <TextField
            rule={{ label: 'Address to look up' }}
            value={query}
            onChange={setEditedQuery}
            onSubmitEditing={lookUp}
          />
        )}
        {hasMap && (isPlacing || (hasLookedUp && pin)) && (
          <View style={styles.map}>
            <MapSurface
              key={finder.jumps}
              pins={pin ? [{ id: 'pin', ...pin, label: 'The pin', color: PIN_COLORS.upcoming }] : []}
              frame={pin ? [pin] : pinsNear(records, place)}
              onPressMap={finder.place}
            />
          </View>
        )}
        {isPlacing && (
          <Text size="caption" color="quiet">
            Tap the map to put the pin on the house.
          </Text>
        )}
      </Column>
    </Field>
  );
}

const styles = StyleSheet.create({
  map: { height: MAP_HEIGHT, overflow: 'hidden', borderRadius: RADIUS.control },
});
