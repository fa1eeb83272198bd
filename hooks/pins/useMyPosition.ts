import { useRef, useState } from 'react';

import { useServices } from '@/hooks/phone/useServices';
import { PIN_FAILURES } from '@/lib/map/pinWords';
import type { Coordinates } from '@/lib/records/types';

export type PositionStatus = 'looking' | 'denied' | 'unavailable';

interface MyPosition {
  position?: Coordinates;
  status?: PositionStatus;
  locate: () => Promise<Coordinates | undefined>;
  forget: () => void;
}

/** Where the user is, read once each time that it is asked for, and never stored. */
export function useMyPosition(): MyPosition {
  const { location, announce } = useServices();
  const [state, setState] = useState<Pick<MyPosition, 'position' | 'status'>>({});
  const asks = useRef(0);

  return {
    ...state,
    locate: async () => {
      const ask = ++asks.current;
      setState(({ position }) => ({ position, status: 'looking' }));
      const result = await location.currentPosition();
      if (ask !== asks.current) return undefined;
      setState(typeof result === 'object' ? { position: result } : { status: result });
      if (typeof result === 'object') return result;
      announce(PIN_FAILURES[result]);
      return undefined;
    },
    forget: () => {
      asks.current++;
      setState({});
    },
  };
}
