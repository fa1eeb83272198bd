import { useForm, type Form, type Submission } from '@/hooks/forms/useForm';
import { goBack } from '@/hooks/navigation/go';
import { usePinField, type PinField } from '@/hooks/pins/usePinField';
import { useFlagQuestions } from '@/hooks/places/useFlagQuestions';
import { useRecords } from '@/hooks/records/useRecords';
import { useRepository } from '@/hooks/records/useRepository';
import {
  addReturnVisit,
  editReturnVisit,
  moveReturnVisit,
  returnVisitProblems,
} from '@/lib/actions/returnVisits';
import { currentInstant } from '@/lib/basics/instants';
import { chain } from '@/lib/changes/chain';
import { placeOf, type Place } from '@/lib/places/address';
import { findPlace } from '@/lib/places/typedAddress';
import { refuseIfAny } from '@/lib/records/limits';
import { NO_PARENT } from '@/lib/records/types';
import { dueStateOf } from '@/lib/returnVisits/due';
import type { WishName } from '@/lib/returnVisits/wishes';
import { showWholeSegment } from '@/lib/stores/returnVisits.store';

import {
  initialValues,
  pinValues,
  residenceIn,
  toInput,
  type ReturnVisitTarget,
  type ReturnVisitValues,
} from './returnVisitValues';

interface ReturnVisitFormState {
  form: Form<ReturnVisitValues>;
  input: ReturnType<typeof toInput>;
  /** As much as the records know of where the person lives. */
  place: Partial<Place>;
  pinField: PinField;
  /** The person's own text for a wish, where the field shows a later call's instead. */
  outdated: (name: WishName) => string | undefined;
  submit: () => Promise<void>;
}

export function useReturnVisitForm(target: ReturnVisitTarget): ReturnVisitFormState {
  const { person, house } = target;
  const { records } = useRepository();
  const { mayProceed } = useFlagQuestions();
  const initial = initialValues(records, target);
  const form = useForm<ReturnVisitValues>({
    form: 'return visit',
    ownerId: person?.id ?? house?.id ?? NO_PARENT,
    initial,
    picked: ['nextVisitAt', 'repeat', 'reminder', 'lead', 'study', 'lat', 'lng'],
    incidental: ['filedUnder', 'unpinnedAt'],
  });

  const houseId = person?.houseId ?? house?.id;
  const where = residenceIn(records, form.values, initial, houseId);
  const place = useRecords((): Partial<Place> => {
    if (typeof where === 'string') return placeOf(records, where);
    return where ? findPlace(records, where) : {};
  });
  const isElsewhere = !place.house || place.house.id !== houseId;

  // Until the user chooses a pin, it follows the address.
  const { lat, lng, unpinnedAt } = form.values;
  const isPinChosen = lat !== '' && (lat !== initial.lat || lng !== initial.lng);
  const housePin = pinValues(place.house?.id === unpinnedAt ? undefined : place.house);
  const values = isElsewhere && !isPinChosen ? { ...form.values, ...housePin } : form.values;
  const pinField = usePinField(
    { ...form, values, set: (pin) => form.set({ ...pin, unpinnedAt: (!pin.lat && place.house?.id) || '' }) },
    'returnVisits',
  );
  const input = toInput(values);

  const openListThere = (): void => {
    showWholeSegment(
      dueStateOf({ ...input, state: 'active' }, currentInstant()) === 'due' ? 'due' : 'upcoming',
    );
    goBack();
  };
  const prepare = async (): Promise<Submission | undefined> => {
    refuseIfAny(returnVisitProblems(input, where, person));
    const arrivesAt = !person || isElsewhere ? place.house : undefined;
    if (arrivesAt && !(await mayProceed(arrivesAt.id, person ? 'Move anyway' : 'Add anyway')))
      return undefined;
    const subject = values.personLabel;
    return person
      ? { subject, action: chain(moveReturnVisit(person.id, where), editReturnVisit(person.id, input)) }
      : { subject, action: addReturnVisit(where, input), after: house ? undefined : openListThere };
  };

  return {
    form,
    input,
    place,
    pinField,
    outdated: (name) => (person?.[name] === initial[name] ? undefined : person?.[name]),
    submit: () => pinField.submit(prepare),
  };
}
