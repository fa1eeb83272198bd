import { clear } from 'idb-keyval';
import { create } from 'zustand';

import { browserStore } from '@/dev/standIns/browserStore';
import { useSwitches } from '@/dev/switches';

import { sampleRecords } from './sampleRecords';
import type { SampleShape } from './shapes';
import { storeRecords } from './storeRecords';

export const useSampleLoading = create<boolean>(() => false);

export async function loadSample(shape: SampleShape): Promise<void> {
  useSampleLoading.setState(true);
  useSwitches.setState({ failWrites: false });
  await clear();
  await storeRecords(browserStore, sampleRecords(shape, Date.now()), () => crypto.randomUUID());
  window.location.assign('/');
}
