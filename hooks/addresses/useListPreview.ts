import { useEffect, useRef, useState } from 'react';

import { useServices } from '@/hooks/phone/useServices';
import { useRepository } from '@/hooks/records/useRepository';
import type { ListChoices } from '@/lib/addresses/choices';
import { previewList, type ListPreview } from '@/lib/addresses/previewList';
import type { ListSource } from '@/lib/addresses/source';
import { finishGently, type Steps } from '@/lib/basics/steps';
import { contextOf } from '@/lib/changes/changeSet';
import { FileError } from '@/lib/exchange/format';

export interface PreviewState {
  /** While a long list is being read again, the one before. */
  preview?: ListPreview;
  /** Why there is none. */
  refusal?: string;
  progress?: number;
}

function* until<T>(isStale: () => boolean, steps: Steps<T>): Steps<T | undefined> {
  while (!isStale()) {
    const step = steps.next();
    if (step.done) return step.value;
    yield step.value;
  }
  return undefined;
}

/** Works the preview out again after each change. `current` waits for any such work. */
export function useListPreview(
  source: ListSource,
  choices: ListChoices,
): PreviewState & { current: () => Promise<ListPreview | undefined> } {
  const { records } = useRepository();
  const services = useServices();
  const [state, setState] = useState<PreviewState>({});
  const earlier = useRef<ListPreview>(undefined);
  const working = useRef<Promise<ListPreview | undefined>>(undefined);

  useEffect(() => {
    let isStale = false;
    const show = (result: PreviewState): ListPreview | undefined => {
      if (isStale) return undefined;
      setState(result);
      return (earlier.current = result.preview);
    };
    const steps = previewList(records, { source, choices }, contextOf(services), earlier.current);
    working.current = finishGently(
      until(() => isStale, steps),
      (progress) => setState((before) => ({ ...before, progress })),
    ).then(
      (preview) => show({ preview }),
      (error) =>
        show({ refusal: error instanceof FileError ? error.message : 'This list could not be read.' }),
    );
    return () => {
      isStale = true;
    };
  }, [records, services, source, choices]);

  return { ...state, current: async () => working.current };
}
