import { useEffect, useMemo, type ReactNode } from 'react';
import { Appearance, useColorScheme } from 'react-native';

import { DARK, LIGHT } from '@/constants/theme';
import type { ThemeChoice } from '@/lib/records/preferences';

import { LookContext } from './useLook';

interface LookProviderProps {
  choice: ThemeChoice;
  fontScale: number;
  children: ReactNode;
}

export function LookProvider({ choice, fontScale, children }: LookProviderProps): ReactNode {
  const system = useColorScheme();
  const colors = (choice === 'system' ? system : choice) === 'dark' ? DARK : LIGHT;
  const look = useMemo(() => ({ colors, fontScale }), [colors, fontScale]);
  // Carries the choice to the phone's own pickers and bars. A browser has no such call.
  useEffect(() => Appearance.setColorScheme?.(choice === 'system' ? 'unspecified' : choice), [choice]);
  return <LookContext value={look}>{children}</LookContext>;
}
