import type { ReactNode } from 'react';

import { LockedBackupScreen } from '@/components/backup/LockedBackupScreen';

export default function LockedBackupRoute(): ReactNode {
  return <LockedBackupScreen />;
}
