import { SPACE, TYPE } from '@/constants/theme';

import { useTextScale } from './useTextScale';

export const TOAST_LINES = 2;
export const TOAST_MARGIN = SPACE.sm;

/** The height that a toast takes with its margins. Whatever scrolls keeps this much free at its end. */
export function useToastRoom(): number {
  const scale = useTextScale({ isChrome: true });
  return TYPE.small.lineHeight * scale * TOAST_LINES + SPACE.md + TOAST_MARGIN * 2;
}
