import { createContext, useContext } from 'react';

import { LIGHT, type Palette } from '@/constants/theme';

export interface Look {
  colors: Palette;
  /** The system's text size, where 1 is normal. */
  fontScale: number;
}

export const LookContext = createContext<Look>({ colors: LIGHT, fontScale: 1 });

export function useLook(): Look {
  return useContext(LookContext);
}
