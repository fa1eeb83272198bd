import { useState } from 'react';

import { useFileJob } from '@/hooks/files/useFileJob';
import { useSaveMerge } from '@/hooks/merging/useSaveMerge';
import { goBackTo, goHome, goOnTo } from '@/hooks/navigation/go';
import { useServices } from '@/hooks/phone/useServices';
import type { ListChoices } from '@/lib/addresses/choices';
import type { ListPreview, ListProblems } from '@/lib/addresses/previewList';
import { importedMessage } from '@/lib/addresses/previewWords';
import type { Answers } from '@/lib/addresses/questions';
import type { ListSource } from '@/lib/addresses/source';

import { useListPreview, type PreviewState } from './useListPreview';

export interface ListImport extends PreviewState {
  choices: ListChoices;
  choose: (change: Partial<ListChoices>) => void;
  answer: (answers: Answers) => void;
  /** Empty until importing has been refused. */
  problems: ListProblems;
  refusals: number;
  accept: () => Promise<unknown>;
}

function showResult({ source, taken }: ListPreview): void {
  const id = taken.length === 1 ? taken[0]?.territory.id : undefined;
  if (id === undefined) goHome();
  else if ('text' in source && source.territoryId === id) goBackTo('/territory/[id]', { id });
  else goOnTo('/territory/[id]', { id });
}

/** A list or message, from its preview to the records. */
export function useListImport(source: ListSource, onImported?: () => void): ListImport {
  const [choices, setChoices] = useState<ListChoices>({ answers: {} });
  const [refusals, setRefusals] = useState(0);
  const { current, ...state } = useListPreview(source, choices);
  const { announce } = useServices();
  const runJob = useFileJob('Could not import these addresses');
  const saveMerge = useSaveMerge();

  const accept = async (): Promise<void> => {
    const preview = await current();
    const problem = Object.values(preview?.problems ?? {}).find(Boolean);
    if (!preview || problem) {
      setRefusals((count) => count + 1);
      return announce(problem ?? state.refusal ?? '');
    }
    await saveMerge(preview.merge, importedMessage(preview.merge));
    showResult(preview);
    onImported?.();
  };

  return {
    ...state,
    choices,
    refusals,
    problems: refusals > 0 ? (state.preview?.problems ?? {}) : {},
    choose: (change) => setChoices((before) => ({ ...before, ...change })),
    answer: (answers) => setChoices((before) => ({ ...before, answers: { ...before.answers, ...answers } })),
    accept: () => runJob(accept),
  };
}
