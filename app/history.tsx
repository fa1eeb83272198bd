import type { ReactNode } from 'react';

import { HistoryScreen } from '@/components/history/HistoryScreen';

export default function HistoryRoute(): ReactNode {
  return <HistoryScreen />;
}
