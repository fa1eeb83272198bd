import type { ReactNode } from 'react';

import { FormScreen } from '@/components/forms/FormScreen';
import { LocationField } from '@/components/pins/LocationField';
import { ScheduleFields } from '@/components/schedule/ScheduleFields';
import { Notice } from '@/components/ui/Notice';
import { TextField } from '@/components/ui/TextField';
import { useReturnVisitForm, type ReturnVisitTarget } from '@/hooks/returnVisits/useReturnVisitForm';
import { FLAG_WARNING } from '@/lib/format/words';
import { coordinatesOf, fullAddress, streetAddress } from '@/lib/places/address';
import { FIELDS } from '@/lib/records/fields/table';

import { AddressFields } from './AddressFields';

export function ReturnVisitForm(target: ReturnVisitTarget): ReactNode {
  const { form, input, place, typed, submit } = useReturnVisitForm(target);
  const address = {
    ...place,
    house: place.house ?? form.values,
    street: place.street ?? { name: form.values.street },
  };

  return (
    <FormScreen
      title={target.person ? 'Edit return visit' : 'New return visit'}
      subtitle={typed ? undefined : streetAddress(address)}
      form={form}
      buttons={[{ label: 'Save', onPress: submit }]}
    >
      <TextField
        rule={FIELDS.returnVisits.personLabel}
        placeholder="Such as “Older man, blue door”"
        {...form.field('personLabel')}
      />
      {typed && <AddressFields form={form} typed={typed} />}
      {place.house?.doNotCall && <Notice tone="danger" title={FLAG_WARNING} />}
      <ScheduleFields form={form} choice={input} />
      <TextField rule={FIELDS.returnVisits.interests} {...form.field('interests')} />
      <TextField rule={FIELDS.returnVisits.requests} {...form.field('requests')} />
      <LocationField
        pin={coordinatesOf(input)}
        place={place}
        // A unit only confuses a geocoder.
        address={fullAddress({ ...address, house: { number: address.house.number } })}
        onChange={(pin) => form.set({ lat: String(pin?.lat ?? ''), lng: String(pin?.lng ?? '') })}
      />
    </FormScreen>
  );
}
