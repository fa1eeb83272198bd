import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { readable } from '@/components/layout/readable';
import type { MapButton } from '@/components/pins/MapButtons';
import { PositionNote } from '@/components/pins/MapNote';
import { MapSurface } from '@/components/pins/MapSurface';
import { Notice } from '@/components/ui/Notice';
import { Column } from '@/components/ui/Stack';
import { PIN_COLORS, SPACE } from '@/constants/theme';
import { useIsSplit } from '@/hooks/layout/useIsSplit';
import type { MapPeople } from '@/hooks/map/useMapPeople';
import { useMapView } from '@/hooks/pins/useMapView';
import { useMyPosition } from '@/hooks/pins/useMyPosition';
import { ZOOM } from '@/lib/map/camera';
import { joinPins } from '@/lib/map/joinPins';
import { pinLabel } from '@/lib/map/pins';
import type { MapPin } from '@/lib/services/map';

import { PinCards } from './PinCards';

export function PeopleMap({ pinned, territory, day }: MapPeople): ReactNode {
  const view = useMapView(pinned);
  const me = useMyPosition();
  const isSplit = useIsSplit();
  const isFocused = useIsFocused();
  const [chosenId, setChosenId] = useState<string>();
  const { zoom } = view.camera;
  const spots = useMemo(() => joinPins(pinned, zoom), [pinned, zoom]);
  const chosen = spots.find((spot) => spot.some(({ person }) => person.id === chosenId));

  const showAll = useEffectEvent(view.showAll);
  useEffect(() => showAll(), [territory?.id, day]);
  // The user will have walked on by the time that they come back.
  const forgetPosition = useEffectEvent(me.forget);
  useEffect(() => {
    if (!isFocused) forgetPosition();
  }, [isFocused]);

  const pins = spots.map((spot): MapPin => {
    const [{ person, lat, lng, dueState }] = spot;
    return {
      id: person.id,
      lat,
      lng,
      color: PIN_COLORS[dueState],
      label: pinLabel(spot.map((each) => each.person.personLabel)),
      text: spot.length > 1 ? String(spot.length) : undefined,
      variant: spot === chosen ? 'chosen' : undefined,
    };
  });

  const choose = (id: string): void => {
    const pin = pins.find((each) => each.id === id);
    setChosenId(id);
    if (pin) view.holdOn(pin);
  };

  const goToMe = async (): Promise<void> => {
    setChosenId(undefined);
    const position = await me.locate();
    if (position) view.moveTo({ ...position, zoom: Math.max(zoom, ZOOM.district) });
  };

  const buttons: MapButton[] = [{ glyph: 'locate', label: 'My position', color: 'brand', onPress: goToMe }];
  if (view.hasMoved && pinned.length > 0)
    buttons.push({ glyph: 'pin', label: 'Show all pins', onPress: view.showAll });

  return (
    <Column fill style={isSplit && styles.sideBySide}>
      <Column fill>
        {!chosen && <PositionNote status={me.status} />}
        {pinned.length === 0 && (
          <Column style={[readable, styles.notice]}>
            <Notice
              title="No pins yet"
              message={
                territory || day
                  ? 'Nobody with a pin matches the filters above.'
                  : 'Give a return visit a location to see it here.'
              }
            />
          </Column>
        )}
        <MapSurface
          view={view}
          pins={pins}
          position={me.position}
          buttons={buttons}
          onPressPin={choose}
          onPressMap={() => setChosenId(undefined)}
        />
      </Column>
      {chosen && <PinCards key={chosenId} people={chosen.map(({ person }) => person)} isBeside={isSplit} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  sideBySide: { flexDirection: 'row' },
  notice: { paddingVertical: SPACE.md },
});
