import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';

import { Column } from '@/components/ui/Stack';
import { Doorbook } from '@/Doorbook';

import { Panel } from './panel/Panel';
import { OwnerPrompt, ReminderBanner, SharedTextDialog } from './panel/SystemSurfaces';
import { useSampleLoading } from './samples/loadSample';
import { standInServices } from './standIns/standInServices';

/** As on a phone, so that a long list beneath another screen keeps its place. */
const KEEP_SCREENS_LAID_OUT =
  '[aria-hidden="true"][style*="display: none"] { display: flex !important; visibility: hidden }';
/** A browser could otherwise reach what the lock hides, with the Tab key or its own search. */
const HIDE_BEHIND_LOCK = '[data-testid="behind-lock"][aria-hidden="true"] { visibility: hidden }';

function DevApp(): ReactNode {
  // The store has one writer at a time, so the app steps aside while a sample is written.
  const isLoadingSample = useSampleLoading();
  return (
    <Column fill>
      <style>{KEEP_SCREENS_LAID_OUT}</style>
      <style>{HIDE_BEHIND_LOCK}</style>
      <Panel />
      {isLoadingSample ? <p>Loading the sample…</p> : <Doorbook services={standInServices} />}
      <ReminderBanner />
      <SharedTextDialog />
      <OwnerPrompt />
    </Column>
  );
}

registerRootComponent(DevApp);
