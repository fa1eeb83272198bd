import type { ReactNode } from 'react';

import { MessageScreen } from '@/components/layout/MessageScreen';

export function NewerVersionScreen(): ReactNode {
  return (
    <MessageScreen
      glyph="warning"
      tone="warning"
      title="Update Doorbook"
      message="Your records were saved by a newer version of the app. They are untouched. Update Doorbook from your app store to open them."
    />
  );
}
