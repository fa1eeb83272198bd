import { useEffect, useRef, useState } from 'react';

import { useServices } from '@/hooks/phone/useServices';
import type { Coordinates } from '@/lib/records/types';

const MESSAGES = {
  looking: 'Looking… You can save without waiting.',
  not_found: 'Address not found or offline',
  unavailable: 'Your exact location could not be found. Look up the address or place the pin.',
  denied: 'Location is off for Doorbook. Look up the address or place the pin.',
};

type Result = Coordinates | keyof typeof MESSAGES;

interface PinFinder {
  message: string | undefined;
  isLocationDenied: boolean;
  locate: () => void;
  lookUp: (addressText: string) => void;
  /** Sets or removes the pin directly, and abandons any search. */
  place: (pin: Coordinates | undefined) => void;
  /** Places the pin somewhere that may be out of the map's view. */
  jumpTo: (pin: Coordinates) => void;
  /** Counts those jumps, after each of which the map should be framed again. */
  jumps: number;
}

export function usePinFinder(onChange: (pin: Coordinates | undefined) => void): PinFinder {
  const { location, lookup, announce } = useServices();
  const [message, setMessage] = useState<string>();
  const [isLocationDenied, setIsLocationDenied] = useState(false);
  const [jumps, setJumps] = useState(0);
  // A slow answer must not replace a later choice, or reach a form that has closed.
  const awaited = useRef<Promise<Result>>(undefined);

  useEffect(() => {
    location
      .permission()
      .then((permission) => setIsLocationDenied(permission === 'denied'))
      .catch(() => undefined);
    return () => {
      awaited.current = undefined;
    };
  }, [location]);

  const place: PinFinder['place'] = (pin) => {
    awaited.current = undefined;
    setMessage(undefined);
    onChange(pin);
  };

  const jumpTo = (pin: Coordinates): void => {
    place(pin);
    setJumps((count) => count + 1);
  };

  const follow = async (search: Promise<Result>): Promise<void> => {
    awaited.current = search;
    setMessage(MESSAGES.looking);
    const result = await search;
    if (awaited.current !== search) return;
    if (typeof result !== 'string') return jumpTo(result);
    setMessage(MESSAGES[result]);
    announce(MESSAGES[result]);
    if (result === 'denied') setIsLocationDenied(true);
  };

  return {
    message,
    isLocationDenied,
    place,
    jumpTo,
    jumps,
    locate: () => void follow(location.currentPosition()),
    lookUp: (addressText) => void follow(lookup(addressText).then((found) => found ?? 'not_found')),
  };
}
