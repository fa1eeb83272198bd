import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import { goBack } from '@/hooks/navigation/go';
import { useServices } from '@/hooks/phone/useServices';
import { useSave, type SaveOptions } from '@/hooks/records/useSave';
import { discardDrafts, keepDraft, type DraftKey } from '@/lib/actions/drafts';
import { chain } from '@/lib/changes/chain';
import type { Action } from '@/lib/changes/changeSet';
import { InputError, type FieldProblems } from '@/lib/records/limits';
import type { Draft } from '@/lib/records/types';
import type { Receipt } from '@/lib/storage/repository';
import { ignoreSecondTap } from '@/lib/stores/overlay.store';
import { hideToast, showToast } from '@/lib/stores/toast.store';

import { useFormValues, type FormOptions, type RestoredDraft } from './useFormValues';

export interface Submission extends SaveOptions {
  action: Action;
  /** Where to go once it is stored. Back, unless given. */
  after?: (receipt: Receipt) => void;
}

/** What the frame around any form needs. */
export interface FormControls extends DraftKey {
  /** Counts the times that Save was refused. */
  refusals: number;
  hasProblems: boolean;
  hasTyped: boolean;
  restored: RestoredDraft | undefined;
  isDraftUnstored: boolean;
  discardDraft: () => void;
  takeEarlierVersion: (earlier: Draft) => void;
  takenVersionId: string | undefined;
}

export interface Form<Values> extends FormControls {
  values: Values;
  set: (change: Partial<Values>) => void;
  /** Like `set`, for a change that takes text away: it offers Undo beside this message. */
  clear: (blanks: Partial<Values>, message: string) => void;
  field: <Name extends keyof Values & string>(
    name: Name,
  ) => { value: Values[Name]; onChange: (value: Values[Name]) => void; error: string | undefined };
  /** `prepare` may ask questions, give nothing to stop, or throw an `InputError`. A second press does nothing. */
  submit: (prepare: () => Submission | Promise<Submission | undefined>) => Promise<void>;
}

function offerUndo(message: string, undo: () => void): void {
  ignoreSecondTap();
  // The keyboard would hide the toast.
  Keyboard.dismiss();
  showToast(message, [{ label: 'Undo', onPress: undo }]);
}

export function useForm<Values extends Record<keyof Values, string>>(
  options: FormOptions<Values>,
): Form<Values> {
  const save = useSave();
  const { announce } = useServices();
  const { values, hasTyped, restored, draft, change, reset } = useFormValues(options);
  const [problems, setProblems] = useState<FieldProblems>({});
  const [refusals, setRefusals] = useState(0);
  const [takenVersionId, setTakenVersionId] = useState<string>();
  const isSubmitting = useRef(false);

  const set = (edits: Partial<Values>): void => {
    change(edits, { keepsDraft: !isSubmitting.current });
    // Undoing a discarded draft now would replace what has just been typed.
    hideToast();
    const mayHideFields = options.incidental?.some((name) => name in edits);
    // One field can cure another's fault, as From does To's. Only "this is missing" is sure to stay true.
    const stays = ([name]: [string, unknown]): boolean =>
      !mayHideFields && !(name in edits) && values[name as keyof Values] === '';
    setProblems((before) => Object.fromEntries(Object.entries(before).filter(stays)));
  };

  const store = async ({ action, after = goBack, ...saveOptions }: Submission): Promise<boolean> => {
    await draft.flushed();
    const tidying = [keepDraft(options, {}), discardDrafts(takenVersionId ? [takenVersionId] : [])];
    const receipt = await save(chain(action, ...tidying), { attempt: draft.name, ...saveOptions });
    if (!receipt) return false;
    draft.forgetUnstored();
    after(receipt);
    return true;
  };

  const submit: Form<Values>['submit'] = async (prepare) => {
    if (isSubmitting.current) return;
    isSubmitting.current = true;
    try {
      const submission = await prepare();
      isSubmitting.current = submission !== undefined && (await store(submission));
      // Whatever was typed while the save was under way is not in the draft yet.
      if (!isSubmitting.current) change({}, { keepsDraft: true });
    } catch (error) {
      isSubmitting.current = false;
      if (!(error instanceof InputError)) throw error;
      setProblems(error.problems);
      setRefusals((count) => count + 1);
      announce(error.message);
    }
  };

  return {
    form: options.form,
    ownerId: options.ownerId,
    values,
    set,
    submit,
    refusals,
    hasTyped,
    restored,
    takenVersionId,
    hasProblems: Object.values(problems).some(Boolean),
    isDraftUnstored: draft.isUnstored,
    field: (name) => ({
      value: values[name],
      onChange: (value) => set({ [name]: value } as unknown as Partial<Values>),
      error: problems[name],
    }),
    clear: (blanks, message) => {
      set(blanks);
      offerUndo(message, () => set(values));
    },
    discardDraft: () => {
      offerUndo('Draft discarded', reset());
      setProblems({});
      setTakenVersionId(undefined);
    },
    takeEarlierVersion: (earlier) => {
      set(earlier.values as Partial<Values>);
      setTakenVersionId(earlier.id);
    },
  };
}
