import type { ReactNode } from 'react';
import { View } from 'react-native';

import { PIN_COLORS } from '@/constants/theme';
import type { PinField } from '@/hooks/pins/usePinField';
import { useRepository } from '@/hooks/records/useRepository';
import { pinsNear } from '@/lib/map/pins';
import type { Place } from '@/lib/places/address';

import { MapSurface } from './MapSurface';

export function PinMap({ field, place }: { field: PinField; place: Partial<Place> }): ReactNode {
  const { records } = useRepository();
  const { pin } = field;
  return (
    <View style={{ height: 260 }}>
      <MapSurface
        key={field.found?.where}
        pins={pin ? [{ id: 'pin', ...pin, label: 'The pin', color: PIN_COLORS.upcoming }] : []}
        frame={pin ? [pin] : pinsNear(records, place)}
        onPressMap={field.place}
      />
    </View>
  );
}
