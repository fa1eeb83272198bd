import type { ReactNode } from 'react';

import { FormScreen } from '@/components/forms/FormScreen';
import { OnOffField } from '@/components/forms/OnOffField';
import { PersonField } from '@/components/forms/PersonField';
import { LocationField } from '@/components/pins/LocationField';
import { RepeatField } from '@/components/schedule/RepeatField';
import { ScheduleFields } from '@/components/schedule/ScheduleFields';
import { Notice } from '@/components/ui/Notice';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { TextField } from '@/components/ui/TextField';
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
      <PersonField name="personLabel" autoFocus={!person && !form.restored} {...form.field('personLabel')} />
      {!person && residence}
      <PersonField name="nextTopic" {...form.field('nextTopic')} />
      <ScheduleFields form={form} choice={input} person={person} />

      <SectionTitle>About them</SectionTitle>
      {WISH_NAMES.map((name) => (
        <TextField
          key={name}
          rule={RULES[name]}
          lines={1}
          hint={outdated(name) ? `From a call. Before that: ${outdated(name)}` : undefined}
          {...form.field(name)}
        />
      ))}
      <TextField rule={RULES.phone} inputMode="tel" placeholder="Optional" {...form.field('phone')} />
      {person && residence}
      <LocationField field={pinField} place={place} address={lookupAddress(address)} />

      <SectionTitle>Regular visits</SectionTitle>
      <OnOffField
        label={RULES.isStudy.label}
        detail="Counts in each month’s people studied with"
        {...form.field('study')}
      />
      <RepeatField form={form} choice={input} person={person} />
    </FormScreen>
  );
}
