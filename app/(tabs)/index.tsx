import type { ReactNode } from 'react';

import { HomeScreen } from '@/components/territories/HomeScreen';

export default function HomeRoute(): ReactNode {
  return <HomeScreen />;
}
