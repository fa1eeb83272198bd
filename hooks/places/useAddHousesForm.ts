import { useForm, type Form, type Submission } from '@/hooks/forms/useForm';
import { useRepository } from '@/hooks/records/useRepository';
import { addHouses, addRange, listedHousesProblem } from '@/lib/actions/houses';
import {
  ALL_BLANK,
  batchOf,
  methodsFilledIn,
  withUnitsApart,
  type AddMethod,
  type BatchValues,
} from '@/lib/batches/typedBatches';
import { chain } from '@/lib/changes/chain';
import { countedRecords } from '@/lib/format/words';
import { refuseIfAny } from '@/lib/records/limits';
import type { HouseNumber, Street } from '@/lib/records/types';
import { addedIds } from '@/lib/storage/repository';

interface AddHousesFormState {
  form: Form<BatchValues>;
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

  const readOrShow = (method: AddMethod): HouseNumber[] => {
    try {
      const numbers = batchOf(method, form.values);
      if (method === 'list') refuseIfAny({ list: listedHousesProblem(records, street.id, numbers) });
      return numbers;
    } catch (error) {
      form.set({ method });
      throw error;
    }
  };

  const prepare = (): Submission => {
    const filledIn = methodsFilledIn(form.values);
    const methods = filledIn.length > 0 ? filledIn : [form.values.method];
    const batches = methods.map((method) => ({ method, numbers: readOrShow(method) }));
    const typed = batches.flatMap(({ numbers }) => numbers).length;
    return {
      action: chain(
        ...batches.map(({ method, numbers }) =>
          (method === 'range' ? addRange : addHouses)(street.id, numbers),
        ),
      ),
      subject: `Houses on ${street.name}`,
      done: (receipt) => {
        const added = addedIds(receipt, 'houses').length;
        return `${countedRecords(added, 'houses')} added${added < typed ? `, ${typed - added} skipped` : ''}`;
      },
    };
  };

  return { form, submit: () => form.submit(prepare) };
}
