import { useHouseList, type TypedHouseList } from '@/hooks/addresses/useHouseList';
import { useForm, type Form, type Submission } from '@/hooks/forms/useForm';
import { useRepository } from '@/hooks/records/useRepository';
import { addHouses, addRange, listedHousesProblem } from '@/lib/actions/houses';
import {
  ALL_BLANK,
  batchOf,
  methodsFilledIn,
  splitBatch,
  withUnitsApart,
  type AddMethod,
  type BatchValues,
} from '@/lib/addresses/typedBatches';
import { chain } from '@/lib/changes/chain';
import { countedRecords } from '@/lib/format/words';
import { refuseIfAny } from '@/lib/records/limits';
import type { Street } from '@/lib/records/types';
import { addedIds } from '@/lib/storage/repository';

interface AddHousesFormState {
  form: Form<BatchValues>;
  typedList: TypedHouseList;
  submit: () => Promise<void>;
}

export function useAddHousesForm(street: Street, opening: AddMethod): AddHousesFormState {
  const { records } = useRepository();
  const form = useForm<BatchValues>({
    form: `houses by ${opening}`,
    ownerId: street.id,
    initial: {
      ...ALL_BLANK,
      method: opening,
      step: '1',
      numbering: 'run',
      marking: 'numbers',
      groundFloor: 'off',
    },
    incidental: ['method', 'step', 'numbering', 'marking', 'groundFloor'],
    remembered: ['marking'],
    upgradeDraft: (draft) => withUnitsApart(draft, opening),
  });

  // Setting the field again takes away its error.
  const typedList = useHouseList(form.values.list, () => form.set({ list: form.values.list }));

  const readOrShow = (method: AddMethod): ReturnType<typeof splitBatch> => {
    try {
      const batch = splitBatch(method, form.values, batchOf(method, form.values, typedList.answers));
      if (method === 'list') refuseIfAny({ list: listedHousesProblem(records, street.id, batch.named) });
      return batch;
    } catch (error) {
      form.set({ method });
      throw error;
    }
  };

  const prepare = (): Submission => {
    const filledIn = methodsFilledIn(form.values);
    const methods = filledIn.length > 0 ? filledIn : [form.values.method];
    const batches = methods.map(readOrShow);
    const named = batches.flatMap((batch) => batch.named);
    const covered = batches.flatMap((batch) => batch.covered);
    const typed = named.length + covered.length;
    return {
      action: chain(addHouses(street.id, named), addRange(street.id, covered)),
      subject: `Houses on ${street.name}`,
      done: (receipt) => {
        const added = addedIds(receipt, 'houses').length;
        return `${countedRecords(added, 'houses')} added${added < typed ? `, ${typed - added} skipped` : ''}`;
      },
    };
  };

  return { form, typedList, submit: () => form.submit(prepare) };
}
