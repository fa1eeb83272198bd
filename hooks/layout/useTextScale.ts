import { MAX_CHROME_SCALE } from '@/constants/theme';
import { useLook } from '@/lib/theme/useLook';

/** How much more room than normal to keep for text. Bars that never scroll away grow less. */
export function useTextScale({ isChrome = false } = {}): number {
  return Math.min(Math.max(useLook().fontScale, 1), isChrome ? MAX_CHROME_SCALE : Infinity);
}
