import { useSafeWidth } from './useSafeWidth';
import { useTextScale } from './useTextScale';

/** The room in a bar, as if its text were of ordinary size. */
export function useChromeWidth(): number {
  return useSafeWidth() / useTextScale({ isChrome: true });
}
