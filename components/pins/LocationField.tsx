import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { Icon, type Glyph } from '@/components/ui/Icon';
import { InView } from '@/components/ui/InView';
import { Notice } from '@/components/ui/Notice';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { SPACE, TOUCH_TARGET } from '@/constants/theme';
import { useServices } from '@/hooks/phone/useServices';
import type { PinField } from '@/hooks/pins/usePinField';
import { describePin, PIN_FAILURES } from '@/lib/map/pinWords';
import { coordinatesOf, type Place } from '@/lib/places/address';

import { LocationOffNotice } from './LocationOffNotice';
import { PinMap } from './PinMap';

interface LocationFieldProps {
  field: PinField;
  /** As much as the records know of the address. */
  place: Partial<Place>;
  /** As the form has it now: see `lookupAddress`. */
  address: string;
}

/** The Location part of a form. */
export function LocationField({ field, place, address }: LocationFieldProps): ReactNode {
  const { pin, failure, isLocationDenied } = field;
  const { MapCanvas, location } = useServices();
  const [edit, setEdit] = useState<{ of: string; text: string }>();
  const [hasLookedUp, setHasLookedUp] = useState(false);
  const [isPlacing, setIsPlacing] = useState(false);
  const [presses, setPresses] = useState(0);

  const housePin = field.collection === 'returnVisits' ? coordinatesOf(place.house) : undefined;
  const query = edit?.of === address ? edit.text : address;
  const canLookUp = !(isLocationDenied && location.isNeededForLookup);
  const hasFailed = failure !== undefined && failure !== 'denied';
  // Google's map is mounted only when asked for, since it reports to Google.
  const showsMap = MapCanvas !== undefined && (isPlacing || (hasLookedUp && !!pin && !!field.found));
  const hasAnswer = field.isLooking || hasFailed || showsMap;

  const dropLookup = useEffectEvent(field.dropLookup);
  useEffect(() => dropLookup(), [address]);

  const lookUp = (): void => {
    setHasLookedUp(true);
    if (query.trim() !== '') field.lookUp(query.trim());
  };

  const option = (glyph: Glyph, label: string, act: () => void): ReactNode => (
    <Button
      variant="quiet"
      grow
      glyph={glyph}
      label={label}
      onPress={() => {
        Keyboard.dismiss();
        setPresses(presses + 1);
        act();
      }}
    />
  );

  return (
    <Field label="Location">
      <Column gap="sm">
        <Row wrap spread gap="xs">
          <Row style={styles.status}>
            <Icon glyph="pin" color={pin ? 'brand' : 'quiet'} />
            <Text>{describePin(pin, [field.found, housePin && { ...housePin, where: 'at the house' }])}</Text>
          </Row>
          {pin && <Button variant="bare" label="Remove pin" onPress={() => field.place(undefined)} />}
        </Row>
        <Row wrap>
          {housePin && option('house', 'Use house location', () => field.place(housePin))}
          {!isLocationDenied && option('locate', 'Use current location', field.locate)}
          {canLookUp && option('search', 'Look up address', lookUp)}
          {MapCanvas && option('pin', pin ? 'Move pin' : 'Place pin', () => setIsPlacing(true))}
        </Row>
        {isLocationDenied && (
          <InView isWanted={failure === 'denied'}>
            <LocationOffNotice />
          </InView>
        )}
        {hasLookedUp && canLookUp && (
          <InView isWanted={!hasAnswer}>
            <TextField
              rule={{ label: 'Address to look up' }}
              placeholder="Number, street and town"
              value={query}
              onChange={(text) => setEdit({ of: address, text })}
              onSubmitEditing={lookUp}
            />
          </InView>
        )}
        {hasAnswer && (
          <InView cue={presses} style={styles.answer}>
            {field.isLooking && <Notice title="Looking… You can save without waiting." />}
            {hasFailed && <Notice tone="warning" title={PIN_FAILURES[failure]} />}
            {showsMap && <PinMap pin={pin} place={place} onPlace={field.place} />}
          </InView>
        )}
      </Column>
    </Field>
  );
}

const styles = StyleSheet.create({
  status: { minHeight: TOUCH_TARGET, maxWidth: '100%' },
  answer: { gap: SPACE.sm },
});
