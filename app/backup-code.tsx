import type { ReactNode } from 'react';

import { BackupCodeScreen } from '@/components/backup/BackupCodeScreen';

export default function BackupCodeRoute(): ReactNode {
  return <BackupCodeScreen />;
}
