import { useRepository } from '@/hooks/records/useRepository';
import { useSave } from '@/hooks/records/useSave';
import { clearDoNotCall, setDoNotCall } from '@/lib/actions/doNotCall';
import { currentInstant } from '@/lib/basics/instants';
import { loggedMessage } from '@/lib/format/words';
import type { House } from '@/lib/records/types';
import { confirm } from '@/lib/stores/overlay.store';
import { clearingMessage } from '@/lib/visits/forecasts';

import { useFlagQuestions } from './useFlagQuestions';

/** Asks, and then marks the house or clears its mark. */
export function useDoNotCallSwitch({ id, doNotCall }: House, address: string): () => Promise<void> {
  const { records } = useRepository();
  const { beforeSetting } = useFlagQuestions();
  const save = useSave();

  const mark = async (): Promise<void> => {
    const choices = await beforeSetting(id);
    const done = loggedMessage(address, 'do_not_call');
    if (choices) await save(setDoNotCall(id, choices), { subject: done, done });
  };
  const clear = async (): Promise<void> => {
    const message = clearingMessage(records, id, clearDoNotCall(id), currentInstant());
    if (
      await confirm({ title: 'Clear do not call?', message, label: 'Clear do not call', destructive: true })
    )
      await save(clearDoNotCall(id), {
        subject: `Clearing do not call at ${address}`,
        done: `${address}: do not call cleared`,
      });
  };
  return doNotCall ? clear : mark;
}
