import { SPLIT_WIDTH } from '@/constants/theme';

import { useSafeWidth } from './useSafeWidth';

/** Whether there is room for a list and its chosen item side by side. */
export function useIsSplit(): boolean {
  return useSafeWidth() >= SPLIT_WIDTH;
}
