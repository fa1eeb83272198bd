import { useMemo } from 'react';

import { useForm, type Form, type Submission } from '@/hooks/forms/useForm';
import { goBack } from '@/hooks/navigation/go';
import { useFlagQuestions } from '@/hooks/places/useFlagQuestions';
import { useRecords } from '@/hooks/records/useRecords';
import { useRepository } from '@/hooks/records/useRepository';
import {
  addReturnVisit,
  editReturnVisit,
  returnVisitProblems,
  type ReturnVisitInput,
} from '@/lib/actions/returnVisits';
import { currentInstant } from '@/lib/basics/instants';
import { placeOf, type Place } from '@/lib/places/address';
import { fileAddressUnder, findPlace, type TypedAddress } from '@/lib/places/typedAddress';
import { refuseIfAny } from '@/lib/records/limits';
import type { Records } from '@/lib/records/records';
import { settingsOf } from '@/lib/records/settings';
import { NO_PARENT, type House, type LeadMinutes, type ReturnVisit } from '@/lib/records/types';
import type { ReminderChoice } from '@/lib/reminders/wanted';
import { dueStateOf } from '@/lib/returnVisits/due';
import { showSegment } from '@/lib/stores/returnVisits.store';

/** With neither a person nor a house, the address is typed in the form. */
export interface ReturnVisitTarget {
  person?: ReturnVisit;
  house?: House;
  /** The visit at which they were met. Its interests and requests carry over. */
  firstCallId?: string;
}

type TextName = 'personLabel' | 'interests' | 'requests' | 'street' | 'number' | 'unit';

export interface ReturnVisitValues extends Record<
  TextName | 'nextVisitAt' | 'lat' | 'lng' | 'filedUnder' | 'firstCallId',
  string
> {
  reminder: 'on' | 'off';
  lead: `${LeadMinutes}`;
}

interface ReturnVisitFormState {
  form: Form<ReturnVisitValues>;
  input: ReturnVisitInput & ReminderChoice;
  /** As much as the records know of where the person lives. */
  place: Partial<Place>;
  /** Present when the address is typed. */
  typed: TypedAddress | undefined;
  submit: () => Promise<void>;
}

function initialValues(
  records: Records,
  { person, house, firstCallId = '' }: ReturnVisitTarget,
): ReturnVisitValues {
  const { interests = '', requests = '' } = person ?? records.get('visits', firstCallId) ?? {};
  const { lat = '', lng = '' } = person ?? house ?? {};
  return {
    personLabel: person?.personLabel ?? '',
    interests,
    requests,
    nextVisitAt: person?.nextVisitAt ?? '',
    reminder: person?.reminderOn === false ? 'off' : 'on',
    lead: `${person?.reminderLeadMin ?? settingsOf(records).defaultLeadMin}`,
    lat: String(lat),
    lng: String(lng),
    street: '',
    number: '',
    unit: '',
    filedUnder: '',
    firstCallId,
  };
}

function toInput({
  personLabel,
  interests,
  requests,
  nextVisitAt,
  reminder,
  lead,
  lat,
  lng,
}: ReturnVisitValues): ReturnVisitFormState['input'] {
  return {
    personLabel,
    interests,
    requests,
    nextVisitAt: nextVisitAt || undefined,
    reminderOn: reminder === 'on',
    reminderLeadMin: Number(lead) as LeadMinutes,
    lat: lat ? Number(lat) : undefined,
    lng: lng ? Number(lng) : undefined,
  };
}

export function useReturnVisitForm(target: ReturnVisitTarget): ReturnVisitFormState {
  const { person, house } = target;
  const { records } = useRepository();
  const { mayProceed } = useFlagQuestions();
  const form = useForm<ReturnVisitValues>({
    form: 'return visit',
    ownerId: person?.id ?? house?.id ?? NO_PARENT,
    initial: initialValues(records, target),
    picked: ['nextVisitAt', 'reminder', 'lead', 'lat', 'lng', 'filedUnder', 'firstCallId'],
    remembered: target.firstCallId ? ['firstCallId', 'interests', 'requests'] : [],
  });

  const { street, number, unit, filedUnder } = form.values;
  const houseId = person?.houseId ?? house?.id;
  const where = useMemo(
    () => houseId ?? fileAddressUnder(records, { street, number, unit }, filedUnder),
    [records, houseId, street, number, unit, filedUnder],
  );
  const place = useRecords(() =>
    typeof where === 'string' ? placeOf(records, where) : findPlace(records, where),
  );
  const input = toInput(form.values);

  const prepare = async (): Promise<Submission | undefined> => {
    const subject = form.values.personLabel;
    if (person) return { action: editReturnVisit(person.id, input), subject };
    refuseIfAny(returnVisitProblems(input, where));
    if (place.house && !(await mayProceed(place.house.id, 'Add anyway'))) return undefined;
    const after = (): void => {
      // The list should open where the new one is to be found.
      showSegment(dueStateOf({ ...input, state: 'active' }, currentInstant()) === 'due' ? 'due' : 'upcoming');
      goBack();
    };
    return {
      action: addReturnVisit(where, input, form.values.firstCallId),
      subject,
      after: houseId ? undefined : after,
    };
  };

  return {
    form,
    input,
    place,
    typed: typeof where === 'string' ? undefined : where,
    submit: () => form.submit(prepare),
  };
}
