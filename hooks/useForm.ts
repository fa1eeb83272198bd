import { useRef, useState } from 'react';

import { together } from '@/lib/actions/combine';
import { discardDrafts, keepDraft, type DraftKey } from '@/lib/actions/drafts';
import type { Action } from '@/lib/records/changeSet';
import { InputError, type FieldProblems } from '@/lib/records/limits';
import type { Draft } from '@/lib/records/types';
import type { Receipt } from '@/lib/storage/repository';
import { ignoreSecondTap } from '@/lib/stores/overlay.store';

import { goBack } from './navigation';
import { useDraft } from './useDraft';
import { useSave, type SaveOptions } from './useSave';
import { useServices } from './useServices';

interface FormOptions<Values> extends DraftKey {
  initial: Values;
  /** Fields that are picked, not typed. They go into a draft only beside typed text. */
  picked?: readonly (keyof Values)[];
  /** Picked fields whose starting value differs at each opening, so a draft always holds them. */
  remembered?: readonly (keyof Values)[];
}

export interface Submission extends SaveOptions {
  action: Action;
  /** Where to go once it is stored. Back, unless given. */
  after?: (receipt: Receipt) => void;
}

/** What the frame around any form needs. */
export interface FormControls {
  ownerId: string;
  /** Counts the times that Save was refused. */
  refusals: number;
  hasProblems: boolean;
  isRestored: boolean;
  isDraftUnstored: boolean;
  discardDraft: () => void;
  takeEarlierVersion: (earlier: Draft) => void;
  takenVersionId: string | undefined;
}

export interface Form<Values> extends FormControls {
  values: Values;
  set: (change: Partial<Values>) => void;
  field: <Name extends keyof Values & string>(
    name: Name,
  ) => { value: Values[Name]; onChange: (value: Values[Name]) => void; error: string | undefined };
  /** `prepare` may ask questions, give nothing to stop, or throw an `InputError`. A second press does nothing. */
  submit: (prepare: () => Submission | Promise<Submission | undefined>) => Promise<void>;
}

export function useForm<Values extends Record<keyof Values, string>>(
  options: FormOptions<Values>,
): Form<Values> {
  const { ownerId, picked = [], remembered = [] } = options;
  const save = useSave();
  const { announce } = useServices();
  const draft = useDraft(options);
  const [initial] = useState(options.initial);
  const [values, setValues] = useState<Values>(() => ({ ...initial, ...draft.read() }));
  const [isRestored, setIsRestored] = useState(() => Object.keys(draft.read()).length > 0);
  const [problems, setProblems] = useState<FieldProblems>({});
  const [refusals, setRefusals] = useState(0);
  const [takenVersionId, setTakenVersionId] = useState<string>();
  const latest = useRef(values);
  const isSubmitting = useRef(false);

  const set = (change: Partial<Values>): void => {
    const next = (latest.current = { ...latest.current, ...change });
    setValues(next);
    setProblems((before) => Object.fromEntries(Object.entries(before).filter(([name]) => !(name in change))));
    if (isSubmitting.current) return;
    const changed = (Object.keys(next) as (keyof Values)[]).filter((name) => next[name] !== initial[name]);
    const worthKeeping = changed.some((name) => !picked.includes(name)) ? [...changed, ...remembered] : [];
    draft.keep(Object.fromEntries(worthKeeping.map((name) => [name, next[name]])));
  };

  const store = async ({ action, after = goBack, ...saveOptions }: Submission): Promise<boolean> => {
    await draft.flushed();
    const tidying = [keepDraft(options, {}), discardDrafts(takenVersionId ? [takenVersionId] : [])];
    const receipt = await save(together(action, ...tidying), saveOptions);
    if (!receipt) return false;
    draft.keep({});
    ignoreSecondTap();
    after(receipt);
    return true;
  };

  const submit: Form<Values>['submit'] = async (prepare) => {
    if (isSubmitting.current) return;
    isSubmitting.current = true;
    try {
      const submission = await prepare();
      isSubmitting.current = submission !== undefined && (await store(submission));
    } catch (error) {
      isSubmitting.current = false;
      if (!(error instanceof InputError)) throw error;
      setProblems(error.problems);
      setRefusals((count) => count + 1);
      announce(error.message);
    }
  };

  return {
    ownerId,
    values,
    set,
    submit,
    refusals,
    isRestored,
    takenVersionId,
    hasProblems: Object.values(problems).some(Boolean),
    isDraftUnstored: draft.isUnstored,
    field: (name) => ({
      value: values[name],
      onChange: (value) => set({ [name]: value } as unknown as Partial<Values>),
      error: problems[name],
    }),
    discardDraft: () => {
      set(initial);
      setIsRestored(false);
      setTakenVersionId(undefined);
    },
    takeEarlierVersion: (earlier) => {
      set(earlier.values as Partial<Values>);
      setTakenVersionId(earlier.id);
    },
  };
}
