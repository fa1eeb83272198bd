import type { ReactNode } from 'react';

import { FormScreen } from '@/components/forms/FormScreen';
import { PlaceNoteField } from '@/components/forms/PlaceNoteField';
import { LocationField } from '@/components/pins/LocationField';
import { TextField } from '@/components/ui/TextField';
import { useForm } from '@/hooks/forms/useForm';
import { usePinField } from '@/hooks/pins/usePinField';
import { useRecords } from '@/hooks/records/useRecords';
import { editHouse } from '@/lib/actions/houses';
import { typedTexts } from '@/lib/actions/texts';
import { HOUSE_NUMBER_HINT } from '@/lib/format/words';
import { lookupAddress } from '@/lib/map/lookupAddress';
import { placeOf, streetAddress } from '@/lib/places/address';
import { isPlaceholder } from '@/lib/places/otherCalls';
import { FIELDS } from '@/lib/records/fields/table';
import type { House } from '@/lib/records/types';

export function HouseForm({ house, startsAtNote }: { house: House; startsAtNote: boolean }): ReactNode {
  const { id, lat = '', lng = '' } = house;
  const place = useRecords((records) => placeOf(records, id));
  const address = streetAddress(place);
  const form = useForm({
    form: 'house',
    ownerId: id,
    initial: { ...typedTexts('houses', house), lat: String(lat), lng: String(lng) },
    picked: ['lat', 'lng'],
  });
  const pinField = usePinField(form, 'houses');
  const hasAddress = !isPlaceholder(house);
  const submit = (): Promise<void> =>
    pinField.submit(() => ({
      action: editHouse(id, { ...form.values, lat: pinField.pin?.lat, lng: pinField.pin?.lng }),
      subject: address,
    }));

  return (
    <FormScreen
      title="Edit house"
      subtitle={address}
      form={form}
      buttons={[{ label: 'Save', onPress: submit }]}
    >
      {hasAddress && (
        <>
          <TextField rule={FIELDS.houses.number} hint={HOUSE_NUMBER_HINT} {...form.field('number')} />
          <TextField rule={FIELDS.houses.unit} placeholder="Optional" {...form.field('unit')} />
        </>
      )}
      <PlaceNoteField of="houses" autoFocus={startsAtNote} {...form.field('notes')} />
      {hasAddress && (
        <LocationField
          field={pinField}
          place={place}
          address={lookupAddress({ ...place, house: form.values })}
        />
      )}
    </FormScreen>
  );
}
