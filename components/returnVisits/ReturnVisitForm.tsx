import type { ReactNode } from 'react';

import { FormScreen } from '@/components/forms/FormScreen';
import { LocationField } from '@/components/pins/LocationField';
import { ScheduleFields } from '@/components/schedule/ScheduleFields';
import { Notice } from '@/components/ui/Notice';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { TextField } from '@/components/ui/TextField';
import { Toggle } from '@/components/ui/Toggle';
import type { ReturnVisitTarget } from '@/hooks/returnVisits/returnVisitValues';
import { useReturnVisitForm } from '@/hooks/returnVisits/useReturnVisitForm';
import { FLAG_WARNING } from '@/lib/format/words';
import { lookupAddress } from '@/lib/map/lookupAddress';
import { streetAddress } from '@/lib/places/address';
import { FIELDS } from '@/lib/records/fields/table';
import { WISH_NAMES } from '@/lib/returnVisits/wishes';

import { AddressFields } from './AddressFields';

const RULES = FIELDS.returnVisits;

export function ReturnVisitForm({ person, house }: ReturnVisitTarget): ReactNode {
  const { form, input, place, pinField, outdated, submit } = useReturnVisitForm({ person, house });
  const address = {
    ...place,
    house: house ?? form.values,
    street: (house && place.street) ?? { name: form.values.street },
  };
  const residence = (
    <>
      {!house && <AddressFields form={form} territory={place.territory} isNew={!person} />}
      {place.house?.doNotCall && <Notice tone="danger" title={FLAG_WARNING} />}
    </>
  );

  return (
    <FormScreen
      title={person ? 'Edit return visit' : 'New return visit'}
      subtitle={house && streetAddress(address)}
      form={form}
      buttons={[{ label: 'Save', onPress: submit }]}
    >
      <TextField
        rule={RULES.personLabel}
        placeholder="Such as “Older man, blue door”"
        {...form.field('personLabel')}
      />
      {!person && residence}
      <TextField
        rule={RULES.nextTopic}
        placeholder="What to talk about, or bring"
        {...form.field('nextTopic')}
      />
      <ScheduleFields form={form} choice={input} person={person} />

      <SectionTitle>About them</SectionTitle>
      <Toggle
        label={RULES.isStudy.label}
        detail="Counts in each month’s people studied with"
        isOn={form.values.study === 'on'}
        onChange={(isOn) => form.set({ study: isOn ? 'on' : 'off' })}
      />
      <TextField rule={RULES.phone} inputMode="tel" placeholder="Optional" {...form.field('phone')} />
      {WISH_NAMES.map((name) => (
        <TextField
          key={name}
          rule={RULES[name]}
          hint={outdated(name) ? `From a call. Before that: ${outdated(name)}` : undefined}
          {...form.field(name)}
        />
      ))}

      <SectionTitle>Where</SectionTitle>
      {person && residence}
      <LocationField field={pinField} place={place} address={lookupAddress(address)} />
    </FormScreen>
  );
}
