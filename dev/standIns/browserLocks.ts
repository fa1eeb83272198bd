import { create } from 'zustand';

import { useSwitches } from '@/dev/switches';
import type { OwnerAnswer, OwnerCheck, SecretStore } from '@/lib/services/locks';

const keyOf = (name: string): string => `doorbook-secret-${name}`;

/** Not secret at all, but apart from the records, as on a phone. */
export const browserSecrets: SecretStore = {
  read: async (name) => localStorage.getItem(keyOf(name)) ?? undefined,
  async write(name, value) {
    if (useSwitches.getState().failWrites) throw new Error('Writes are switched to fail.');
    localStorage.setItem(keyOf(name), value);
  },
  remove: async (name) => localStorage.removeItem(keyOf(name)),
};

/** The question that the phone would have on screen. */
export const useOwnerPrompt = create<{ reason: string; answer: (answer: OwnerAnswer) => void } | null>(
  () => null,
);

export const askForOwner: OwnerCheck = async (reason) => {
  const { noPasscode, refuseOwner } = useSwitches.getState();
  if (noPasscode) return 'no_passcode';
  if (refuseOwner) return 'refused';
  const given = await new Promise<OwnerAnswer>((answer) => useOwnerPrompt.setState({ reason, answer }));
  useOwnerPrompt.setState(null);
  return given;
};
