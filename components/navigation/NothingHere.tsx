import type { ReactNode } from 'react';

import { Page } from '@/components/layout/Page';
import { Screen } from '@/components/layout/Screen';
import { TopBar } from '@/components/layout/TopBar';
import { EmptyState } from '@/components/ui/EmptyState';
import { goHome } from '@/hooks/navigation/go';

/** For a link that leads nowhere. */
export function NothingHere({ title, message }: { title: string; message: string }): ReactNode {
  return (
    <Screen>
      <TopBar title="Doorbook" />
      <Page>
        <EmptyState
          glyph="search"
          title={title}
          message={message}
          actions={[{ label: 'Go to Territories', onPress: goHome }]}
        />
      </Page>
    </Screen>
  );
}
