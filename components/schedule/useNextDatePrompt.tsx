import { useScheduling } from './useScheduling';

export function useNextDatePrompt(): ReturnType<typeof useScheduling>['askAfterCall'] {
  return useScheduling().askAfterCall;
}
