import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EmptyState, type EmptyStateProps } from '@/components/ui/EmptyState';
import { Column } from '@/components/ui/Stack';

import { Page } from './Page';
import { Screen } from './Screen';

/** A whole screen for one message, which needs neither the router nor the records. */
export function MessageScreen(props: EmptyStateProps): ReactNode {
  const paddingTop = useSafeAreaInsets().top;
  return (
    <Screen>
      <Column fill style={{ paddingTop }}>
        <Page>
          <EmptyState {...props} />
        </Page>
      </Column>
    </Screen>
  );
}
