import { useEffect, useEffectEvent } from 'react';

import { useImport } from '@/hooks/importing/useImport';
import { useServices } from '@/hooks/phone/useServices';
import type { IncomingFile } from '@/lib/services/files';
import { closeSheet, dismissDialog } from '@/lib/stores/overlay.store';

/** Shows the preview of a file that is opened from another app, over whichever screen the user was on. */
export function useOpenedFiles(): void {
  const { files } = useServices();
  const { openFile } = useImport();
  const preview = useEffectEvent((file: IncomingFile) => {
    closeSheet();
    dismissDialog();
    void openFile(file);
  });

  useEffect(() => files.onFileOpened((file) => preview(file)), [files]);
}
