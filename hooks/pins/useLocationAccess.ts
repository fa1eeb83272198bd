import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/hooks/phone/useServices';

/** Whether location is denied, read again on each return to the app, since that may be from Settings. */
export function useLocationAccess(): { isDenied: boolean; noteRefusal: () => void } {
  const { location } = useServices();
  const [isDenied, setIsDenied] = useState(false);

  useEffect(() => {
    const read = (): void =>
      void location
        .permission()
        // Android would ask again after one refusal, but that refusal still stands for this screen.
        .then((permission) => permission !== 'unasked' && setIsDenied(permission === 'denied'))
        .catch(() => undefined);
    read();
    const foreground = AppState.addEventListener('change', read);
    return () => foreground.remove();
  }, [location]);

  return { isDenied, noteRefusal: () => setIsDenied(true) };
}
