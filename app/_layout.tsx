import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { ClockUpkeep } from '@/components/launch/ClockUpkeep';
import { Upkeep } from '@/components/launch/Upkeep';
import { useLook } from '@/lib/theme/useLook';

export default function RootLayout(): ReactNode {
  const backgroundColor = useLook().colors.background;
  return (
    <>
      <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor } }} />
      <Upkeep />
      <ClockUpkeep />
    </>
  );
}
