import { useRef, useState } from 'react';

import { useServices } from '@/hooks/phone/useServices';
import { codeFrom, codeProblem } from '@/lib/locks/backupCode';

export interface CodeEntry {
  typed: string;
  error: string | undefined;
  type: (typed: string) => void;
  submit: () => Promise<void>;
}

interface CodeEntryOptions {
  isRight: (code: string) => boolean | Promise<boolean>;
  ifWrong: string;
  onRight: (code: string) => Promise<void>;
}

/** Unlike a form it keeps no draft, which would put the code among the records and into backups. */
export function useCodeEntry({ isRight, ifWrong, onRight }: CodeEntryOptions): CodeEntry {
  const { announce } = useServices();
  const [entry, setEntry] = useState<{ typed: string; error?: string }>({ typed: '' });
  const isBusy = useRef(false);

  return {
    typed: entry.typed,
    error: entry.error,
    type: (typed) => setEntry({ typed }),
    async submit() {
      if (isBusy.current) return;
      isBusy.current = true;
      const code = codeFrom(entry.typed);
      const error = codeProblem(code) ?? ((await isRight(code)) ? undefined : ifWrong);
      if (error) {
        setEntry(({ typed }) => ({ typed, error }));
        announce(error);
      } else await onRight(code);
      isBusy.current = false;
    },
  };
}
